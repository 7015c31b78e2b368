import type { Theme } from './createTheme';

/** Returns a function that calls createStyle once per theme and key, so that equal components share one style. */
export function createStyleCache<Style>(): (theme: Theme, key: string, createStyle: () => Style) => Style {
  const stylesByTheme = new WeakMap<Theme, Record<string, Style>>();
  return (theme, key, createStyle) => {
    const stylesByKey = stylesByTheme.get(theme) ?? {};
    stylesByTheme.set(theme, stylesByKey);
    return (stylesByKey[key] ??= createStyle());
  };
}
