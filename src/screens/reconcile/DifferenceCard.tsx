import type { ReactNode } from 'react';
import { LargeAmount } from '../../components/LargeAmount';
import { isLiability, type AccountType } from '../../domain/account';
import { convertPrintedBalance } from '../../domain/balanceEntry';
import { getClearedTotalMinor, getDifferenceMinor, type Worksheet } from '../../domain/reconciliation/worksheet';
import { useFormatter } from '../../state/FormatterProvider';
import { Box } from '../../ui/Box';
import { Card } from '../../ui/Card';
import { Separator } from '../../ui/Separator';
import { Text } from '../../ui/Text';

interface DifferenceCardProps {
  accountType: AccountType;
  worksheet: Worksheet;
}

/** Shows the two balances as the statement prints them, and their unsigned difference. */
export function DifferenceCard({ accountType, worksheet }: DifferenceCardProps): ReactNode {
  const { formatDate, formatMoney } = useFormatter();
  const { statementDate, statementBalanceMinor } = worksheet.statement;
  const differenceMinor = Math.abs(getDifferenceMinor(worksheet));
  return (
    <Card gap="m" paddingHorizontal="l" paddingVertical="m">
      <Box accessible role="group" aria-label={`Difference ${formatMoney(differenceMinor)}`} alignItems="center">
        <Text variant="detail" color="textSecondary">
          Difference
        </Text>
        <LargeAmount amountMinor={differenceMinor} color={differenceMinor === 0 ? 'accent' : 'text'} />
      </Box>
      <Separator />
      <Box flexDirection="row" flexWrap="wrap" gap="s">
        <Balance
          label={`${isLiability(accountType) ? 'Owed' : 'Statement'}, ${formatDate(statementDate)}`}
          text={formatMoney(convertPrintedBalance(statementBalanceMinor, accountType))}
        />
        <Balance
          label="Cleared"
          text={formatMoney(convertPrintedBalance(getClearedTotalMinor(worksheet), accountType))}
        />
      </Box>
    </Card>
  );
}

function Balance({ label, text }: { label: string; text: string }): ReactNode {
  return (
    <Box
      accessible
      role="group"
      aria-label={`${label} ${text}`}
      flexGrow={1}
      minWidth="48%"
      maxWidth="100%"
      alignItems="center"
    >
      <Text variant="detail" color="textSecondary" textAlign="center">
        {label}
      </Text>
      <Text variant="headline" isTabular>
        {text}
      </Text>
    </Box>
  );
}
