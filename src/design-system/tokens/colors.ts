export type Tint = 'blue' | 'pink' | 'green' | 'purple' | 'orange' | 'gray' | 'red';

export interface TintColors {
  fill: string;
  text: string;
}

const lightTints: Record<Tint, TintColors> = {
  blue: { fill: '#DDEFFC', text: '#0B5A8F' },
  pink: { fill: '#FFE3EE', text: '#A3295B' },
  green: { fill: '#DFF2E0', text: '#256B2B' },
  purple: { fill: '#F0E6FA', text: '#6B3FA0' },
  orange: { fill: '#FFEBD1', text: '#8A4B00' },
  gray: { fill: '#EBEBEB', text: '#555555' },
  red: { fill: '#FEECEC', text: '#C81E1E' },
};

const darkTints: Record<Tint, TintColors> = {
  blue: { fill: '#16303F', text: '#4CB8FF' },
  pink: { fill: '#3B2228', text: '#FF8FA3' },
  green: { fill: '#1F3321', text: '#7DCE82' },
  purple: { fill: '#31233D', text: '#D09BFF' },
  orange: { fill: '#3B2D17', text: '#FFB84D' },
  gray: { fill: '#2A2A2A', text: '#CCCCCC' },
  red: { fill: '#3A1A1A', text: '#FF7A7A' },
};

type GradientStops = [string, string, ...string[]];

export const lightColors = {
  page: '#FFFFFF',
  surface: '#F5F5F5',
  raised: '#FFFFFF',
  text: '#1A1A1A',
  textSecondary: '#666666',
  border: '#E0E0E0',
  dividerCenter: '#D0D0D0',
  dividerEdge: '#D0D0D000',
  fill: 'rgba(0, 0, 0, 0.03)',
  fillBorder: 'rgba(0, 0, 0, 0.08)',
  selectedFill: 'rgba(0, 0, 0, 0.07)',
  selectedBorder: 'rgba(0, 0, 0, 0.13)',
  primary: '#E6F3FF',
  primaryBorder: '#B9DBFA',
  onPrimary: '#1A1A1A',
  accent: '#0066CC',
  onAccent: '#FFFFFF',
  aiFill: 'rgba(0, 102, 204, 0.06)',
  aiBorder: 'rgba(0, 102, 204, 0.2)',
  noteFill: '#FFF9E3',
  noteBorder: '#F3E2A0',
  noteIcon: '#7A5200',
  danger: lightTints.red.text,
  dangerFill: lightTints.red.fill,
  dangerBorder: '#F6C9C9',
  success: lightTints.green.text,
  successFill: '#E4F6EA',
  successBorder: '#A9DBB9',
  priorityHigh: '#E8590C',
  priorityNormal: '#87CEEB',
  controlOutline: '#8F8F8F',
  switchThumb: '#FFFFFF',
  backdrop: 'rgba(0, 0, 0, 0.5)',
  gradient: ['#FFFFFF', '#F2F8FF', '#E2F0FF', '#EAF4FF', '#F4FAFF'] as GradientStops,
  tints: lightTints,
};

export type Colors = typeof lightColors;

export const darkColors: Colors = {
  page: '#161616',
  surface: '#202020',
  raised: '#232323',
  text: '#FFFFFF',
  textSecondary: '#B3B3B3',
  border: '#333333',
  dividerCenter: '#505050',
  dividerEdge: '#50505000',
  fill: 'rgba(255, 255, 255, 0.05)',
  fillBorder: 'rgba(255, 255, 255, 0.1)',
  selectedFill: 'rgba(255, 255, 255, 0.12)',
  selectedBorder: 'rgba(255, 255, 255, 0.2)',
  primary: '#E6F3FF',
  primaryBorder: '#E6F3FF',
  onPrimary: '#1A1A1A',
  accent: '#4CB8FF',
  onAccent: '#161616',
  aiFill: 'rgba(76, 184, 255, 0.1)',
  aiBorder: 'rgba(76, 184, 255, 0.25)',
  noteFill: '#2B2614',
  noteBorder: '#4D431C',
  noteIcon: '#FFD23F',
  danger: darkTints.red.text,
  dangerFill: darkTints.red.fill,
  dangerBorder: '#632B2B',
  success: darkTints.green.text,
  successFill: '#1B4332',
  successBorder: '#2D6A4F',
  priorityHigh: '#FFA07A',
  priorityNormal: '#87CEEB',
  controlOutline: '#757575',
  switchThumb: '#FFFFFF',
  backdrop: 'rgba(0, 0, 0, 0.6)',
  gradient: ['#161616', '#161616'],
  tints: darkTints,
};

const TONE_COLOR_KEYS = {
  default: 'text',
  secondary: 'textSecondary',
  accent: 'accent',
  danger: 'danger',
  success: 'success',
  note: 'noteIcon',
  onPrimary: 'onPrimary',
  onAccent: 'onAccent',
} as const satisfies Record<string, keyof Colors>;

/** The foreground colour of text or an icon: a semantic role, or the text colour of a tint. */
export type Tone = keyof typeof TONE_COLOR_KEYS | Tint;

function isTint(tone: Tone): tone is Tint {
  return tone in lightTints;
}

export function getToneColor(colors: Colors, tone: Tone): string {
  return isTint(tone) ? colors.tints[tone].text : colors[TONE_COLOR_KEYS[tone]];
}

const ADDRESS_TINTS = ['blue', 'pink', 'green', 'purple', 'orange'] as const;

/** Hashes `address`, ignoring case, so that a person or mailbox has one tint on every screen. */
export function getAddressTint(address: string): Tint {
  let hash = 0;
  for (const character of address.toLowerCase()) {
    hash = (hash * 31 + character.charCodeAt(0)) % 65_521;
  }
  return ADDRESS_TINTS[hash % ADDRESS_TINTS.length] ?? 'blue';
}
