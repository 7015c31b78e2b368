import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { AmountText } from '../../components/AmountText';
import { getStatementLabels } from '../../components/statementLabels';
import type { Account } from '../../domain/account';
import { convertPrintedBalance } from '../../domain/balanceEntry';
import type { ReconciliationSummary } from '../../ledger/reconciliations/reconciliationQueries';
import { useFormatter } from '../../state/FormatterProvider';
import { Box } from '../../ui/Box';
import { Button } from '../../ui/Button';
import { Footer } from '../../ui/Footer';
import { ListRow } from '../../ui/ListRow';
import { RowGroup } from '../../ui/RowGroup';
import { Screen } from '../../ui/Screen';
import { ScrollContent } from '../../ui/ScrollContent';
import { Text } from '../../ui/Text';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { useIsHeightCompact } from '../../ui/useIsHeightCompact';
import { SuccessBadge } from './SuccessBadge';

const TITLE = 'You agree with the bank';

export function FinishedStep({ account, summary }: { account: Account; summary: ReconciliationSummary }): ReactNode {
  const navigation = useNavigation();
  const { formatDate, formatInteger, formatMoney } = useFormatter();
  const isHeightCompact = useIsHeightCompact();
  const labels = getStatementLabels(account.type);
  const adjustmentText = `Includes an adjustment of ${formatMoney(Math.abs(summary.adjustmentMinor))}`;
  useAnnouncement(TITLE);
  return (
    <Screen>
      <ScrollContent>
        <Box flexGrow={1} justifyContent="center" gap="l" paddingTop="s">
          <Box alignItems="center" gap="s" paddingHorizontal="s" paddingBottom="s">
            <SuccessBadge />
            <Text role="heading" variant={isHeightCompact ? 'subtitle' : 'title'} textAlign="center">
              {TITLE}
            </Text>
            <Text variant="paragraph" color="textSecondary" textAlign="center">
              {account.name}
              {'\n'}Reconciled through {formatDate(summary.statementDate, 'monthDayYear')}
            </Text>
          </Box>
          <RowGroup>
            {summary.totals.map(({ direction, rowCount, totalMinor }) => (
              <ListRow
                key={direction}
                title={`${labels.headings[direction]} · ${formatInteger(rowCount)}`}
                titleColor="textSecondary"
                subtitle={Math.sign(summary.adjustmentMinor) === Math.sign(totalMinor) && adjustmentText}
                trailing={<AmountText variant="body" amountMinor={totalMinor} />}
              />
            ))}
            <ListRow
              title={labels.balance}
              trailing={
                <Text variant="headline" isTabular>
                  {formatMoney(convertPrintedBalance(summary.statementBalanceMinor, account.type))}
                </Text>
              }
            />
          </RowGroup>
          <Button
            label="Past statements"
            variant="plain"
            onPress={() =>
              navigation.dispatch(StackActions.replace('ReconciliationHistory', { accountId: account.id }))
            }
          />
        </Box>
      </ScrollContent>
      <Footer>
        <Button label="Done" onPress={() => navigation.goBack()} />
      </Footer>
    </Screen>
  );
}
