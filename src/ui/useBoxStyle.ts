import { boxRestyleFunctions, composeRestyleFunctions, type BaseTheme, type BoxProps } from '@shopify/restyle';
import { createStyleCache } from './theme/createStyleCache';
import type { Theme } from './theme/createTheme';
import { useTheme } from './theme/useTheme';

/** Each combination of values is cached. Pass a value that varies continuously in the style prop instead. */
export type BoxStyleProps = BoxProps<Theme>;

const { buildStyle, propertiesMap } = composeRestyleFunctions<BaseTheme, Record<string, unknown>>(boxRestyleFunctions);
const getCachedStyle = createStyleCache<object>();

/** Separates the style props from the others. Restyle's own Box builds a new style each time that one mounts. */
export function useBoxStyle(props: Record<string, unknown>): { boxStyle: object; otherProps: object } {
  const theme = useTheme();
  const styleProps: Record<string, unknown> = {};
  const otherProps: Record<string, unknown> = {};
  for (const name in props) {
    if (name in propertiesMap) styleProps[name] = props[name];
    else otherProps[name] = props[name];
  }
  const boxStyle = getCachedStyle(theme, JSON.stringify(styleProps), () =>
    buildStyle(styleProps, { theme, dimensions: null }),
  );
  return { boxStyle, otherProps };
}
