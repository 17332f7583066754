export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  xxxl: 32,
  gutter: 16,
} as const;

export const radii = { control: 8, row: 12, card: 16, sheet: 24, pill: 999 } as const;

export const sizes = { touchTarget: 44, compactControl: 36, border: 1 } as const;

export const shadows = {
  control: '0 1px 2px rgba(0, 0, 0, 0.06)',
  card: '0 6px 20px rgba(20, 60, 110, 0.1)',
  floating: '0 4px 14px rgba(0, 0, 0, 0.16)',
} as const;

export const opacities = { disabled: 0.45, inactive: 0.7 } as const;
