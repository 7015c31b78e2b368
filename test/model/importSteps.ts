import { undoImport } from '../../src/import/commit/latestImport';
import { importContent, joinLines } from '../importFixtures';
import { removeRows } from './ledgerModel';

export const IMPORT_STEPS = {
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
      (await getRowPairs(accountId)).filter(
        ({ storedRow }) => storedRow.status === 'uncleared' && storedRow.checkNumber,
      ),
    );
    const lines = [`${added.date},,Imported,${(added.signedMinor / 100).toFixed(2)}`];
    if (match) {
      const { modelRow, storedRow } = match;
      lines.push(`${modelRow.date},${storedRow.checkNumber},Check,${(modelRow.signedMinor / 100).toFixed(2)}`);
    }

    await importContent(context, accountId, joinLines('Date,Check Number,Description,Amount', ...lines), {
      positiveDirection: 'inflow',
    });
    model.rows.push(added);
    if (match) match.modelRow.status = 'cleared';
    model.latestImport = { added, matched: match?.modelRow };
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
};
