// Usage: runWriter DATABASE_PATH BACKUP_PATH OPERATION. Repeats the operation until it is killed, or for 30 seconds.
// Prints a JSON array of the allowed states before each write, and again once the write has been acknowledged.
import { readFileSync, writeSync } from 'node:fs';
import { MemoryFileStorage } from '../../dev/MemoryFileStorage';
import { parseBackup } from '../../src/backup/format/parseBackup';
import { restoreBackup } from '../../src/backup/restore/restoreBackup';
import { createBlankTemplate } from '../../src/components/transaction-fields/templateFormValues';
import { sumAmounts } from '../../src/domain/money';
import { createSchedule } from '../../src/domain/schedule';
import { saveRule } from '../../src/ledger/rules/ruleCommands';
import { createNodeConnection } from '../createNodeConnection';
import { createTestContext } from '../createTestContext';
import { buildOfx, previewImport } from '../importFixtures';
import { insertTransfer } from '../ledgerFixtures';
import { getLedgerState } from './getLedgerState';

const TIMEOUT_MS = 30_000;
/** Reading process.stdout.fd would make the pipe non-blocking. */
const STDOUT_FD = 1;
const [databasePath, backupPath, operationName] = process.argv.slice(2);
const context = await createTestContext({ connection: createNodeConnection(databasePath) });

function addRows(state, rowCount, amountMinor) {
  return { ...state, rowCount: state.rowCount + rowCount, totalMinor: state.totalMinor + rowCount * amountMinor };
}

/** Each returns a write and the state that it must leave. */
const PLANNERS = {
  save: (state) => ({
    nextState: addRows(state, 2, 7),
    write: () => insertTransfer(context, { fromAccountId: 'checking', toAccountId: 'savings', amountMinor: 7 }),
  }),
  catchUp(state) {
    const template = { ...createBlankTemplate('checking'), payeeName: 'Daily', amountMinor: 3 };
    const rule = { ...template, ...createSchedule('daily', '2024-01-01'), id: context.generateId(), isActive: true };
    return {
      nextState: { ...addRows(state, 366, 3), ruleCount: state.ruleCount + 1 },
      write: () => saveRule(context, rule),
    };
  },
  async import(state) {
    const { commit } = await previewImport(
      context,
      'savings',
      buildOfx(Array(300).fill(`2020-06-01,Shop,-${state.rowCount}.00`)),
    );
    return { nextState: addRows(state, 300, state.rowCount * 100), write: commit };
  },
  restore(state) {
    const backup = parseBackup(readFileSync(backupPath, 'utf8'));
    // Consecutive restores must differ, or an uncommitted one could not be told from a committed one.
    if (state.rowCount === backup.transactions.length) backup.transactions.splice(-2);
    const amountsMinor = backup.transactions.map((row) => row.amountMinor);
    const backupContext = { ...context, appVersion: '1.0.0', fileStorage: new MemoryFileStorage() };
    return {
      nextState: { ...state, rowCount: amountsMinor.length, totalMinor: sumAmounts(amountsMinor), ruleCount: 0 },
      write: () => restoreBackup(backupContext, { backup, sourceKind: 'file' }),
    };
  },
};

let state = await getLedgerState(context.database);
while (performance.now() < TIMEOUT_MS) {
  const { nextState, write } = await PLANNERS[operationName](state);
  writeSync(STDOUT_FD, `${JSON.stringify([state, nextState])}\n`);
  await write();
  writeSync(STDOUT_FD, `${JSON.stringify([nextState])}\n`);
  state = nextState;
}
