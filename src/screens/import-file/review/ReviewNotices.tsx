import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactNode } from 'react';
import type { PreviewRow } from '../../../import/preview/importPreview';
import type { ImportSummary } from '../../../import/preview/summarizeImport';
import { useFormatter } from '../../../state/FormatterProvider';
import { Box } from '../../../ui/Box';
import { Notice } from '../../../ui/Notice';
import { BalanceNotice } from '../BalanceNotice';

interface ReviewNoticesProps {
  summary: ImportSummary;
  areAccountsNamed: boolean;
  onSkipRows: (rows: PreviewRow[]) => void;
}

export function ReviewNotices({ summary, areAccountsNamed, onSkipRows }: ReviewNoticesProps): ReactNode {
  const { formatCount } = useFormatter();
  const { balanceChecks, rowsBeforeOpening } = summary;
  if (balanceChecks.length === 0 && rowsBeforeOpening.length === 0) return null;
  return (
    <Box gap="s" paddingTop="l">
      {balanceChecks.map((check) => (
        <BalanceNotice key={check.account.id} check={check} isAccountNamed={areAccountsNamed} />
      ))}
      {rowsBeforeOpening.length > 0 && (
        <Notice
          icon={CalendarClock}
          tone="warning"
          title={`${formatCount(rowsBeforeOpening.length, 'transaction')} from before the opening date`}
          message={`Your opening balance may already include ${rowsBeforeOpening.length === 1 ? 'it' : 'them'}.`}
          action={{ label: 'Leave out', onPress: () => onSkipRows(rowsBeforeOpening) }}
        />
      )}
    </Box>
  );
}
