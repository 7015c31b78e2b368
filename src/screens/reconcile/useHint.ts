import { useState } from 'react';
import { findHint, getHintKey, type Hint } from '../../domain/reconciliation/findHint';
import { getDifferenceMinor, type Worksheet } from '../../domain/reconciliation/worksheet';
import type { WorksheetRow } from '../../ledger/reconciliations/worksheetQueries';
import { useFormatter } from '../../state/FormatterProvider';

interface HintState {
  /** The first explanation of the difference that the user has not dismissed. */
  hint: Hint<WorksheetRow> | null;
  dismissHint: (hint: Hint<WorksheetRow>) => void;
}

export function useHint(worksheet: Worksheet<WorksheetRow>): HintState {
  const currencyExponent = useFormatter().currency.exponent;
  const [dismissedKeys, setDismissedKeys] = useState<string[]>([]);
  const differenceMinor = getDifferenceMinor(worksheet);
  return {
    hint: findHint(worksheet.rows, { differenceMinor, currencyExponent, dismissedKeys }),
    dismissHint: (hint) => setDismissedKeys([...dismissedKeys, getHintKey(hint)]),
  };
}
