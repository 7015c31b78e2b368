import Delete from 'lucide-react-native/icons/delete';
import type { ReactNode } from 'react';
import { applyAmountKey, hasOperator, type AmountKey } from '../../domain/amountExpression';
import { useFormatter } from '../../state/FormatterProvider';
import { Box } from '../../ui/Box';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { MIN_TOUCH_SIZE } from '../../ui/theme/createTheme';
import { Touchable } from '../../ui/Touchable';
import { useIsHeightCompact } from '../../ui/useIsHeightCompact';
import { useTemplateForm } from './useTemplateForm';

const KEY_ROWS: AmountKey[][] = [
  ['1', '2', '3', '÷'],
  ['4', '5', '6', '×'],
  ['7', '8', '9', '−'],
  ['.', '0', 'backspace', '+'],
];
const KEY_LABELS: Partial<Record<AmountKey, string>> = {
  '÷': 'Divide',
  '×': 'Multiply',
  '−': 'Subtract',
  '+': 'Plus',
  '.': 'Decimal point',
  backspace: 'Backspace',
};
const KEY_HEIGHT = 50;

export function AmountKeypad(): ReactNode {
  const { notation } = useFormatter();
  const { getValues, typeAmount } = useTemplateForm();
  const keyHeight = useIsHeightCompact() ? MIN_TOUCH_SIZE : KEY_HEIGHT;

  function pressKey(key: AmountKey): void {
    const { amountExpression, amountSource } = getValues();
    const isContinuation = amountSource === 'typed' || key === 'backspace' || hasOperator(key);
    typeAmount(applyAmountKey(isContinuation ? amountExpression : '', key, notation.exponent));
  }

  return (
    <Box gap="xs">
      {KEY_ROWS.map((keys) => (
        <Box key={keys.join('')} flexDirection="row" gap="xs">
          {keys.map((key) => (
            <Touchable
              key={key}
              role="button"
              aria-label={KEY_LABELS[key] ?? key}
              onPress={() => pressKey(key)}
              onLongPress={key === 'backspace' ? () => typeAmount('') : undefined}
              flex={hasOperator(key) ? 3 : 4}
              height={keyHeight}
              alignItems="center"
              justifyContent="center"
              borderRadius="control"
              backgroundColor={hasOperator(key) ? 'fill' : 'surface'}
            >
              {key === 'backspace' ? (
                <Icon icon={Delete} size={24} />
              ) : (
                <Text variant="key" color={hasOperator(key) ? 'accent' : 'text'}>
                  {key.replace('.', notation.decimalSeparator)}
                </Text>
              )}
            </Touchable>
          ))}
        </Box>
      ))}
    </Box>
  );
}
