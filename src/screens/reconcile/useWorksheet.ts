import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import type { Statement, Worksheet } from '../../domain/reconciliation/worksheet';
import { saveChecks, type RowCheck } from '../../ledger/reconciliations/worksheetCommands';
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

function applyChecks(worksheet: Worksheet<WorksheetRow>, checks: readonly RowCheck[]): Worksheet<WorksheetRow> {
  const checksById = new Map(checks.map((check) => [check.id, check]));
  const rows = worksheet.rows.map((row) => (checksById.has(row.id) ? { ...row, ...checksById.get(row.id) } : row));
  return { ...worksheet, rows };
}

/** Returns a stable function. A worksheet can have thousands of rows, so it is patched instead of read again. */
export function useToggleRows(statement: Statement): ToggleRows {
  const queryClient = useQueryClient();
  const { haptics } = useServices();
  return useLedgerMutation(
    async (context, rows: readonly WorksheetRow[]) => {
      const checks = rows.map((row) => ({ id: row.id, isChecked: !row.isChecked }));
      await saveChecks(context, { statement, checks });
      return checks;
    },
    {
      skippedQueryNames: [...SESSION_QUERY_NAMES, QUERY_NAME],
      // A check is shown only after its commit, so every check that the user has seen survives a kill.
      onSuccess(checks) {
        haptics.playSelection();
        patchQueries<Worksheet<WorksheetRow>>(queryClient, QUERY_NAME, (worksheet) => applyChecks(worksheet, checks));
      },
    },
  ).mutate;
}
