import { createBackupFile } from '../../src/backup/createBackupFile';
import { parseBackup } from '../../src/backup/format/parseBackup';
import { restoreBackup } from '../../src/backup/restore/restoreBackup';
import { undoImport } from '../../src/import/commit/latestImport';
import { finishReconciliation, undoReconciliation } from '../../src/ledger/reconciliations/reconciliationCommands';
import { saveDraft } from '../../src/ledger/reconciliations/reconciliationDrafts';
import { saveChecks } from '../../src/ledger/reconciliations/worksheetCommands';
import { importContent, joinLines } from '../importFixtures';
import { removeRows, sumEffects } from './ledgerModel';

/** Reconciling, importing and restoring. */
export const STATEMENT_STEPS = {
  async reconcileAccount({ context, model, getRowPairs, pickItem, pickDate }) {
    const { id: accountId, openingBalanceMinor } = pickItem(model.accounts);
    const pairs = await getRowPairs(accountId);
    const checks = pairs
      .filter(({ row }) => row.status === 'uncleared' || row.status === 'cleared')
      .map(({ row, stored }) => ({ row, id: stored.id, isChecked: pickItem([true, false]) }));
    const rows = checks.filter((check) => check.isChecked).map((check) => check.row);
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
    const reconciledRows = pairs.map(({ row }) => row).filter((row) => row.status === 'reconciled');
    const statement = {
      accountId,
      statementDate,
      statementBalanceMinor: openingBalanceMinor + sumEffects([...reconciledRows, ...rows]),
    };

    await saveDraft(context, statement);
    await saveChecks(context, { statement, checks });
    const { id } = await finishReconciliation(context, { statement, adjustmentMinor });
    for (const { row } of checks) {
      if (row.date <= statementDate) row.status = 'uncleared';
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

  /** Imports one row that matches nothing and, if the account has an uncleared check, one that matches it. */
  async importFile({ context, model, getRowPairs, pickItem, pickDate }) {
    const accountId = pickItem(model.accounts).id;
    const added = {
      accountId,
      kind: 'expense',
      date: pickDate(),
      signedMinor: -1000_00 - Number(context.generateId()),
      status: 'cleared',
    };
    const match = pickItem(
      (await getRowPairs(accountId)).filter(({ stored }) => stored.status === 'uncleared' && stored.checkNumber),
    );
    const lines = [`${added.date},,Imported,${(added.signedMinor / 100).toFixed(2)}`];
    if (match)
      lines.push(`${match.row.date},${match.stored.checkNumber},Check,${(match.row.signedMinor / 100).toFixed(2)}`);

    await importContent(context, accountId, joinLines('Date,Check Number,Description,Amount', ...lines), {
      positiveDirection: 'inflow',
    });
    model.rows.push(added);
    if (match) match.row.status = 'cleared';
    model.latestImport = { added, matched: match?.row };
  },

  async undoImport({ context, model }) {
    if (!model.latestImport) return;
    const { added, matched } = model.latestImport;
    if ([added, added.peer, matched].some((row) => model.rows.includes(row) && row.status === 'reconciled')) {
      await expect(undoImport(context)).rejects.toThrow('reconciliationId');
      return;
    }
    await undoImport(context);
    if (model.rows.includes(added)) removeRows(model, [added, added.peer]);
    if (matched?.status === 'cleared') matched.status = 'uncleared';
    model.latestImport = null;
  },

  async createBackup({ context, model, backups }) {
    backups.push({ json: (await createBackupFile(context)).json, model: structuredClone(model) });
  },

  async restoreBackup({ context, model, backups }) {
    const latest = backups.pop();
    if (!latest) return;
    await restoreBackup(context, { backup: parseBackup(latest.json), sourceKind: 'file' });
    Object.assign(model, latest.model, { latestImport: null });
  },
};
