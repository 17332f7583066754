export * from './useBackHandler';
export * from './useIsInSheet';
export * from './useLayoutHeight';
export * from './useTheme';
export * from './useThemedStyles';
export * from './useToast';
