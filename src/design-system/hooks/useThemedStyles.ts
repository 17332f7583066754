import { useTheme, type Theme } from './useTheme';

type StyleFactory<Styles> = (theme: Theme) => Styles;

const stylesByTheme = new WeakMap<Theme, Map<StyleFactory<unknown>, unknown>>();

function getStyles<Styles>(theme: Theme, createStyles: StyleFactory<Styles>): Styles {
  const stylesByFactory = stylesByTheme.get(theme) ?? new Map<StyleFactory<unknown>, unknown>();
  if (!stylesByFactory.has(createStyles)) {
    stylesByFactory.set(createStyles, createStyles(theme));
    stylesByTheme.set(theme, stylesByFactory);
  }
  return stylesByFactory.get(createStyles) as Styles;
}

/** `createStyles` must be declared at module level: it runs once per theme for all its callers. */
export function useThemedStyles<Styles>(createStyles: StyleFactory<Styles>): Styles {
  return getStyles(useTheme(), createStyles);
}
