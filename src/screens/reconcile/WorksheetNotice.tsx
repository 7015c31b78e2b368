import CircleCheck from 'lucide-react-native/icons/circle-check';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactNode } from 'react';
import type { StatementLabels } from '../../components/statementLabels';
import type { Hint } from '../../domain/reconciliation/findHint';
import { getDifferenceMinor, type Worksheet } from '../../domain/reconciliation/worksheet';
import type { WorksheetRow } from '../../ledger/reconciliations/worksheetQueries';
import { useFormatter } from '../../state/FormatterProvider';
import { Notice } from '../../ui/Notice';
import { describeHint } from './describeHint';
import { useApplyCorrection } from './useApplyCorrection';
import type { ToggleRows } from './useWorksheet';

interface WorksheetNoticeProps {
  labels: StatementLabels;
  worksheet: Worksheet<WorksheetRow>;
  hint: Hint<WorksheetRow> | null;
  onDismissHint: (hint: Hint<WorksheetRow>) => void;
  onToggleRows: ToggleRows;
  onShowHelp: () => void;
}

/** Always shows one notice, so that a hint never appears where the user is about to press a row. */
export function WorksheetNotice({
  labels,
  worksheet,
  hint,
  onDismissHint,
  onToggleRows,
  onShowHelp,
}: WorksheetNoticeProps): ReactNode {
  const formatter = useFormatter();
  const applyCorrection = useApplyCorrection(worksheet.statement);

  function applyHint(acceptedHint: Hint<WorksheetRow>): void {
    if ('correctedMinor' in acceptedHint) applyCorrection(acceptedHint);
    else onToggleRows(acceptedHint.rows);
  }

  if (getDifferenceMinor(worksheet) === 0) {
    return (
      <Notice
        icon={CircleCheck}
        tone="accent"
        title="You match the statement"
        message="Everything adds up. Tap Finish to mark the checked items as reconciled."
      />
    );
  }
  if (hint === null) {
    const hasUncheckedRows = worksheet.rows.some((row) => !row.isChecked && !row.isLater);
    return (
      <Notice
        icon={ListChecks}
        tone="slate"
        title="Not matching yet"
        message={
          hasUncheckedRows
            ? 'Check off each item that your statement lists.'
            : 'Look for an item that is missing, extra or mistyped.'
        }
        action={{ label: 'Help', onPress: onShowHelp }}
      />
    );
  }
  const { title, message } = describeHint(hint, labels, formatter);
  return (
    <Notice
      icon={Lightbulb}
      tone="warning"
      title={title}
      message={message}
      action={{ label: 'Yes', onPress: () => applyHint(hint) }}
      onDismiss={() => onDismissHint(hint)}
    />
  );
}
