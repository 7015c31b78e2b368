import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { Box } from './Box';
import { ListRow, type ListRowProps } from './ListRow';
import { ANIMATION_DURATION_MS } from './theme/createTheme';
import { useTheme } from './theme/useTheme';

const THUMB_SIZE = 22;
const THUMB_OFFSET = 20;

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'titleColor' | 'subtitle' | 'leading' | 'isDisabled'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch. */
export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps): ReactNode {
  return (
    <ListRow
      {...rowProps}
      role="switch"
      isChecked={isOn}
      onPress={() => onChange(!isOn)}
      accessory={<SwitchIndicator isOn={isOn} />}
    />
  );
}

function SwitchIndicator({ isOn }: { isOn: boolean }): ReactNode {
  const { colors } = useTheme();
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_OFFSET : 0, { duration: ANIMATION_DURATION_MS }) }],
  }));
  return (
    <Box width={50} padding="xs" borderRadius="pill" backgroundColor={isOn ? 'accent' : 'fill'}>
      <Animated.View
        style={[styles.thumb, { backgroundColor: isOn ? colors.onAccent : colors.outline }, positionStyle]}
      />
    </Box>
  );
}

const styles = StyleSheet.create({ thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: THUMB_SIZE / 2 } });
