import type { ReactNode } from 'react';
import { useFormatter } from '../state/FormatterProvider';
import { Text, type TextProps } from '../ui/Text';
import { useFittedFontSize } from '../ui/useFittedFontSize';

/** The screen margins and card padding on both sides. */
const HORIZONTAL_MARGIN = 72;
const FRACTION_SCALE = 0.62;

interface LargeAmountProps extends Pick<TextProps, 'color' | 'textAlign'> {
  amountMinor: number;
}

/** The one large figure of a screen. It shrinks to fit, and by default is red below zero. */
export function LargeAmount({ amountMinor, color, textAlign }: LargeAmountProps): ReactNode {
  const { formatMoney, currency, symbolSuffix } = useFormatter();
  const text = formatMoney(amountMinor);
  const fontSize = useFittedFontSize(text, 'balance', HORIZONTAL_MARGIN);
  const wholeColor = color ?? (amountMinor < 0 ? 'expense' : 'text');
  const fractionLength = currency.exponent > 0 ? currency.exponent + 1 : 0;
  const wholeLength = text.length - symbolSuffix.length - fractionLength;
  return (
    <Text variant="balance" color={wholeColor} textAlign={textAlign} style={{ fontSize }}>
      {text.slice(0, wholeLength)}
      <Text
        variant="balance"
        color={wholeColor === 'text' ? 'textSecondary' : wholeColor}
        style={{ fontSize: fontSize * FRACTION_SCALE, letterSpacing: 0 }}
      >
        {text.slice(wholeLength)}
      </Text>
    </Text>
  );
}
