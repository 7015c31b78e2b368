import { useNavigation } from '@react-navigation/native';
import FileCheck from 'lucide-react-native/icons/file-check';
import type { ReactNode } from 'react';
import { getStatementLabels } from '../../components/statementLabels';
import type { AccountType } from '../../domain/account';
import { convertPrintedBalance } from '../../domain/balanceEntry';
import { preventSignBreak } from '../../domain/moneyFormatter';
import type { Reconciliation } from '../../ledger/reconciliations/reconciliationQueries';
import { useFormatter } from '../../state/FormatterProvider';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';

interface PastStatementRowProps {
  accountType: AccountType;
  reconciliation: Reconciliation;
}

export function PastStatementRow({ accountType, reconciliation }: PastStatementRowProps): ReactNode {
  const navigation = useNavigation();
  const { formatDate, formatMoney } = useFormatter();
  const balanceText = formatMoney(convertPrintedBalance(reconciliation.statementBalanceMinor, accountType));
  return (
    <ListRow
      title={formatDate(reconciliation.statementDate, 'monthDayYear')}
      subtitle={`${getStatementLabels(accountType).balance} ${preventSignBreak(balanceText)}`}
      leading={<IconTile icon={FileCheck} tone="accent" />}
      hasChevron
      onPress={() => navigation.navigate('PastStatement', { reconciliationId: reconciliation.id, accountType })}
    />
  );
}
