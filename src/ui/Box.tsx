import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';
import { useBoxStyle, type BoxStyleProps } from './useBoxStyle';

export type BoxProps = BoxStyleProps & ComponentProps<typeof View>;

/** A View that takes Restyle's style props. */
export function Box({ style, ...props }: BoxProps): ReactNode {
  const { boxStyle, otherProps } = useBoxStyle(props);
  return <View {...otherProps} style={[boxStyle, style]} />;
}
