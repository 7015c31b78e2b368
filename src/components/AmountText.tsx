import type { ReactNode } from 'react';
import { useFormatter } from '../state/FormatterProvider';
import { Text, type TextProps } from '../ui/Text';

interface MoneyTextProps extends Omit<TextProps, 'children'> {
  amountMinor: number;
}

/** The signed amount of a transaction: money in is green with a plus, money out is plain with a minus. */
export function AmountText({ amountMinor, isVoid, ...textProps }: MoneyTextProps & { isVoid?: boolean }): ReactNode {
  const { formatSignedMoney } = useFormatter();
  const color = amountMinor > 0 ? 'income' : 'text';
  return (
    <Text
      variant="bodyStrong"
      color={isVoid ? 'textSecondary' : color}
      isStruckThrough={isVoid}
      isTabular
      {...textProps}
    >
      {formatSignedMoney(amountMinor)}
    </Text>
  );
}

/** A balance, red if it is below zero. */
export function BalanceText({ amountMinor, color, ...textProps }: MoneyTextProps): ReactNode {
  const { formatMoney } = useFormatter();
  return (
    <Text variant="bodyStrong" color={amountMinor < 0 ? 'expense' : color} isTabular {...textProps}>
      {formatMoney(amountMinor)}
    </Text>
  );
}
