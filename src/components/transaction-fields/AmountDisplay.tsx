import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { evaluateAmountExpression, hasOperator } from '../../domain/amountExpression';
import { useFormatter, type Formatter } from '../../state/FormatterProvider';
import { Box } from '../../ui/Box';
import { FieldMessage } from '../../ui/FieldMessage';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { useFittedFontSize } from '../../ui/useFittedFontSize';
import { useTemplateForm } from './useTemplateForm';

const HORIZONTAL_MARGIN = 44;
const SYMBOL_SCALE = 0.6;

/** Groups the digits of each operand and keeps its fraction as typed. */
function formatExpression(expression: string, { formatInteger, notation }: Formatter): string {
  return expression.replace(
    /(\d+)(\.\d*)?/g,
    (_, whole: string, fraction?: string) =>
      formatInteger(Number(whole)) + (fraction ?? '').replace('.', notation.decimalSeparator),
  );
}

export function AmountDisplay({ isActive, onPress }: { isActive: boolean; onPress: () => void }): ReactNode {
  const formatter = useFormatter();
  const { symbolPrefix, symbolSuffix, currency, formatMoney } = formatter;
  const { control } = useTemplateForm();
  const { field, fieldState } = useController({ control, name: 'amountExpression' });
  const expression = field.value;
  const amountMinor = evaluateAmountExpression(expression, currency.exponent);
  const resultText = amountMinor !== null && Number.isSafeInteger(amountMinor) ? formatMoney(amountMinor) : '?';
  const text = formatExpression(expression || '0', formatter);
  const fontSize = useFittedFontSize(symbolPrefix + text + symbolSuffix, 'amountEntry', HORIZONTAL_MARGIN);
  const symbolStyle = { fontSize: fontSize * SYMBOL_SCALE, letterSpacing: 0 };
  return (
    <Box alignItems="center" paddingHorizontal="l">
      <Touchable
        role="button"
        aria-label={`Amount, ${expression === '' ? 'empty' : resultText}`}
        onPress={onPress}
        flexDirection="row"
        alignItems="center"
        justifyContent="center"
        alignSelf="stretch"
        gap="xs"
      >
        <Text variant="amountEntry" color={expression === '' ? 'textSecondary' : 'text'} style={{ fontSize }}>
          <Text variant="amountEntry" color="textSecondary" style={symbolStyle}>
            {symbolPrefix}
          </Text>
          {text}
          <Text variant="amountEntry" color="textSecondary" style={symbolStyle}>
            {symbolSuffix}
          </Text>
        </Text>
        <Box width={3} height={42} borderRadius="pill" backgroundColor="accent" opacity={isActive ? 1 : 0} />
      </Touchable>
      {hasOperator(expression) && (
        <Text variant="headline" color="accent">
          = {resultText}
        </Text>
      )}
      <FieldMessage message={fieldState.error?.message} textAlign="center" />
    </Box>
  );
}
