import { finishReconciliation, undoReconciliation } from '../../src/ledger/reconciliations/reconciliationCommands';
import { saveDraft } from '../../src/ledger/reconciliations/reconciliationDrafts';
import { saveChecks } from '../../src/ledger/reconciliations/worksheetCommands';
import { removeRows, sumEffects } from './ledgerModel';

export const RECONCILIATION_STEPS = {
  async reconcileAccount({ context, model, getRowPairs, pickItem, pickDate }) {
    const { id: accountId, openingBalanceMinor } = pickItem(model.accounts);
    const pairs = await getRowPairs(accountId);
    const checks = pairs
      .filter(({ modelRow }) => modelRow.status === 'uncleared' || modelRow.status === 'cleared')
      .map(({ modelRow, storedRow }) => ({ modelRow, id: storedRow.id, isChecked: pickItem([true, false]) }));
    const rows = checks.filter((check) => check.isChecked).map((check) => check.modelRow);
    const [statementDate, adjustmentMinor] = [pickDate(), pickItem([0, 0, -3])];
    if (adjustmentMinor !== 0) {
      const adjustment = {
        accountId,
        kind: 'expense',
        date: statementDate,
        signedMinor: adjustmentMinor,
        isAdjustment: true,
      };
      model.rows.push(adjustment);
      rows.push(adjustment);
    }
    const reconciledRows = pairs.map(({ modelRow }) => modelRow).filter((row) => row.status === 'reconciled');
    const statement = {
      accountId,
      statementDate,
      statementBalanceMinor: openingBalanceMinor + sumEffects([...reconciledRows, ...rows]),
    };

    await saveDraft(context, statement);
    await saveChecks(context, { statement, checks });
    const { id } = await finishReconciliation(context, { statement, adjustmentMinor });
    for (const { modelRow } of checks) {
      if (modelRow.date <= statementDate) modelRow.status = 'uncleared';
    }
    for (const row of rows) Object.assign(row, { status: 'reconciled', reconciliationId: id });
    model.reconciliations.push({ id, accountId });
  },

  async undoReconciliation({ context, model, pickItem }) {
    const account = pickItem(model.accounts);
    const latest = model.reconciliations.findLast(({ accountId }) => accountId === account.id);
    if (!latest) return;
    await undoReconciliation(context, latest.id);
    const rows = model.rows.filter((row) => row.status === 'reconciled' && row.reconciliationId === latest.id);
    for (const row of rows) row.status = 'cleared';
    removeRows(
      model,
      rows.filter((row) => row.isAdjustment),
    );
    model.reconciliations = model.reconciliations.filter((reconciliation) => reconciliation !== latest);
  },
};
