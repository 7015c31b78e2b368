import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import type { Statement, Worksheet } from '../../domain/reconciliation/worksheet';
import { saveChecks, type RowChange } from '../../ledger/reconciliations/worksheetCommands';
import { getWorksheet, type WorksheetRow } from '../../ledger/reconciliations/worksheetQueries';
import { patchQueries } from '../../state/patchQueries';
import { useServices } from '../../state/ServicesContext';
import { SESSION_QUERY_NAMES, useLedgerMutation } from '../../state/useLedgerMutation';
import { useLedgerQuery } from '../../state/useLedgerQuery';

const QUERY_NAME = 'worksheet';

/** Checks each of rows that is unchecked, and unchecks the others. */
export type ToggleRows = (rows: readonly WorksheetRow[], callbacks?: { onSuccess: () => void }) => void;

export function useWorksheet(statement: Statement): UseQueryResult<Worksheet<WorksheetRow>> {
  return useLedgerQuery([QUERY_NAME, statement], (database) => getWorksheet(database, statement));
}

function applyRowChanges(worksheet: Worksheet<WorksheetRow>, changes: readonly RowChange[]): Worksheet<WorksheetRow> {
  const changesById = new Map(changes.map((change) => [change.id, change]));
  const rows = worksheet.rows.map((row) => (changesById.has(row.id) ? { ...row, ...changesById.get(row.id) } : row));
  return { ...worksheet, rows };
}

/** Returns a stable function. A worksheet can have thousands of rows, so it is patched instead of read again. */
export function useToggleRows(statement: Statement): ToggleRows {
  const queryClient = useQueryClient();
  const { haptics } = useServices();
  return useLedgerMutation(
    (context, rows: readonly WorksheetRow[]) =>
      saveChecks(context, { statement, checks: rows.map((row) => ({ id: row.id, isChecked: !row.isChecked })) }),
    {
      skippedQueryNames: [...SESSION_QUERY_NAMES, QUERY_NAME],
      onSuccess(changes) {
        haptics.playSelection();
        patchQueries<Worksheet<WorksheetRow>>(queryClient, QUERY_NAME, (worksheet) =>
          applyRowChanges(worksheet, changes),
        );
      },
    },
  ).mutate;
}
