import type { StaticScreenProps } from '@react-navigation/native';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Wallet from 'lucide-react-native/icons/wallet';
import { useState, type ReactNode } from 'react';
import { AccountFilterSheet } from '../../components/AccountSheet';
import { ScreenFallback } from '../../components/QueryFallback';
import { getMonthRange } from '../../domain/dates';
import { countExportRows } from '../../export/exportRows';
import { getCsvFileName } from '../../export/getCsvFileName';
import { useFormatter } from '../../state/FormatterProvider';
import { useToday } from '../../state/TodayProvider';
import { useAccount } from '../../state/useAccounts';
import { useLedgerQuery } from '../../state/useLedgerQuery';
import { Box } from '../../ui/Box';
import { Footer } from '../../ui/Footer';
import { PickerRow } from '../../ui/PickerRow';
import { RowGroup } from '../../ui/RowGroup';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { ScrollContent } from '../../ui/ScrollContent';
import { StatusHeader } from '../../ui/StatusHeader';
import { Text } from '../../ui/Text';
import { useDisclosure } from '../../ui/useDisclosure';
import { DateSelectionRows } from './DateSelectionRows';
import { getExportRange, type DateSelection } from './exportPeriod';
import { ShareCsvButton } from './ShareCsvButton';

const TITLE = 'Export CSV';

export function ExportCsvScreen({ route }: StaticScreenProps<{ accountId?: string }>): ReactNode {
  const today = useToday();
  const [accountId, setAccountId] = useState(route.params.accountId ?? null);
  const [dates, setDates] = useState<DateSelection>({
    period: 'all',
    customRange: { ...getMonthRange(today), to: today },
  });
  const accountSheet = useDisclosure();
  const accountName = useAccount(accountId)?.name ?? null;
  const filter = { accountId, range: getExportRange(dates, today) };
  const fileName = getCsvFileName({ accountName, range: filter.range, today });
  const query = useLedgerQuery(['exportRowCount', filter], (database) => countExportRows(database, filter), {
    shouldKeepPreviousData: true,
  });

  if (query.data === undefined) return <ScreenFallback title={TITLE} query={query} />;
  return (
    <Screen>
      <ScreenHeader title={TITLE} />
      <ScrollContent>
        <ExportSummary rowCount={query.data} fileName={fileName} />
        <RowGroup inset="icon">
          <PickerRow icon={Wallet} label="Account" value={accountName ?? 'All accounts'} onPress={accountSheet.open} />
          <DateSelectionRows value={dates} onChange={setDates} />
        </RowGroup>
        <Box paddingHorizontal="xs">
          <Text variant="detail" color="textSecondary">
            Opens in any spreadsheet. Each part of a split has its own row. To move to a new phone, make a backup
            instead.
          </Text>
        </Box>
      </ScrollContent>
      <Footer>
        <ShareCsvButton filter={filter} fileName={fileName} isDisabled={query.data === 0} />
      </Footer>
      {accountSheet.isOpen && (
        <AccountFilterSheet value={accountId} onChange={setAccountId} onClose={accountSheet.close} />
      )}
    </Screen>
  );
}

function ExportSummary({ rowCount, fileName }: { rowCount: number; fileName: string }): ReactNode {
  const { formatCount } = useFormatter();
  if (rowCount === 0) {
    const message = 'Choose another account or other dates.';
    return <StatusHeader icon={FileSpreadsheet} tone="slate" title="Nothing to export" message={message} />;
  }
  return <StatusHeader icon={FileSpreadsheet} tone="accent" title={formatCount(rowCount, 'row')} message={fileName} />;
}
