import type { LucideIcon } from 'lucide-react-native';
import { useEffect, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { Box } from '../../ui/Box';
import { FieldMessage } from '../../ui/FieldMessage';
import { IconTile } from '../../ui/IconTile';
import { useSnackbar } from '../../ui/overlays/SnackbarProvider';
import { ScrollContent } from '../../ui/ScrollContent';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme/useTheme';
import { PinDots } from './PinDots';
import { PinKeypad, type ActionKey } from './PinKeypad';

/** Below this window height, the icon would push the keypad under a footer. */
const MIN_HEIGHT_FOR_ICON = 780;
/** Reserved, so that a message does not move the keys. */
const MESSAGE_LINE_COUNT = 2;

interface PinEntryProps {
  icon: LucideIcon;
  title: string;
  /** Shown while there is no errorMessage. */
  hint?: string;
  errorMessage?: string;
  pin: string;
  minLength: number;
  maxLength: number;
  isDisabled?: boolean;
  actionKey?: ActionKey;
  onChange: (pin: string) => void;
}

/** The body of a screen that takes a PIN: a prompt, a dot per digit and a keypad. */
export function PinEntry({
  icon,
  title,
  hint,
  errorMessage,
  pin,
  minLength,
  maxLength,
  isDisabled = false,
  actionKey,
  onChange,
}: PinEntryProps): ReactNode {
  const { isLargeText, textVariants } = useTheme();
  const hasIcon = useWindowDimensions().height >= MIN_HEIGHT_FOR_ICON && !isLargeText;
  const { hideSnackbar } = useSnackbar();
  // A snackbar would cover the bottom row of keys.
  useEffect(() => hideSnackbar(), [hideSnackbar]);

  function appendDigit(digit: string): void {
    if (pin.length < maxLength) onChange(pin + digit);
  }

  return (
    <ScrollContent>
      <Box flexGrow={1} alignItems="center" justifyContent="space-evenly">
        <Box alignSelf="stretch" alignItems="center" gap="m">
          {hasIcon && <IconTile icon={icon} tone="accent" size="large" />}
          <Text role="heading" variant="subtitle" textAlign="center" isTabular>
            {title}
          </Text>
          <PinDots dotCount={Math.max(minLength, pin.length)} filledCount={pin.length} errorMessage={errorMessage} />
          <Box minHeight={textVariants.detail.lineHeight * MESSAGE_LINE_COUNT}>
            <FieldMessage
              message={errorMessage ?? hint}
              color={errorMessage === undefined ? 'textSecondary' : 'expense'}
              textAlign="center"
            />
          </Box>
        </Box>
        <PinKeypad
          isDisabled={isDisabled}
          actionKey={actionKey}
          onDigit={appendDigit}
          onBackspace={() => onChange(pin.slice(0, -1))}
        />
      </Box>
    </ScrollContent>
  );
}
