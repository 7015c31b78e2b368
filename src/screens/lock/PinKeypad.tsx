import type { LucideIcon } from 'lucide-react-native';
import Delete from 'lucide-react-native/icons/delete';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { Box } from '../../ui/Box';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';

const DIGIT_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
];
const MIN_KEY_SIZE = 58;
const MAX_KEY_SIZE = 80;
const KEY_TO_WINDOW_HEIGHT_RATIO = 0.09;

export interface ActionKey {
  label: string;
  icon: LucideIcon;
  onPress: () => void;
}

interface PinKeypadProps {
  isDisabled: boolean;
  /** Occupies the position before 0. */
  actionKey?: ActionKey;
  onDigit: (digit: string) => void;
  onBackspace: () => void;
}

export function PinKeypad({ isDisabled, actionKey, onDigit, onBackspace }: PinKeypadProps): ReactNode {
  const preferredSize = Math.round(useWindowDimensions().height * KEY_TO_WINDOW_HEIGHT_RATIO);
  const size = Math.min(Math.max(preferredSize, MIN_KEY_SIZE), MAX_KEY_SIZE);

  function renderDigit(digit: string): ReactNode {
    return <PinKey key={digit} label={digit} size={size} isDisabled={isDisabled} onPress={() => onDigit(digit)} />;
  }

  return (
    <Box gap="m" opacity={isDisabled ? 0.4 : 1}>
      {DIGIT_ROWS.map((digits) => (
        <Box key={digits.join('')} flexDirection="row" gap="xl">
          {digits.map(renderDigit)}
        </Box>
      ))}
      <Box flexDirection="row" justifyContent="flex-end" gap="xl">
        {actionKey && <PinKey {...actionKey} size={size} isDisabled={isDisabled} />}
        {renderDigit('0')}
        <PinKey label="Backspace" icon={Delete} size={size} isDisabled={isDisabled} onPress={onBackspace} />
      </Box>
    </Box>
  );
}

interface PinKeyProps {
  label: string;
  /** Drawn instead of label. */
  icon?: LucideIcon;
  size: number;
  isDisabled: boolean;
  onPress: () => void;
}

function PinKey({ label, icon, size, isDisabled, onPress }: PinKeyProps): ReactNode {
  return (
    <Touchable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      width={size}
      height={size}
      alignItems="center"
      justifyContent="center"
      borderRadius="pill"
      backgroundColor={icon ? 'transparent' : 'surface'}
    >
      {icon ? <Icon icon={icon} size={26} strokeWidth={1.75} /> : <Text variant="key">{label}</Text>}
    </Touchable>
  );
}
