import { useMemo } from 'react';

import { useTheme, type Theme } from './useTheme';

/** `createStyles` must be declared at module level, so that it runs again only for a new theme. */
export function useThemedStyles<Styles>(createStyles: (theme: Theme) => Styles): Styles {
  const theme = useTheme();
  return useMemo(() => createStyles(theme), [createStyles, theme]);
}
