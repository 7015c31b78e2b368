import { sql } from 'kysely';
import { createTestContext } from '../../../test/createTestContext';
import { ROW_SCHEMAS } from './backupSchema';

const EXCLUDED_COLUMNS_BY_TABLE = {
  // Derived again by a restore.
  payees: ['nameKey', 'searchText'],
  transactions: ['payeeSearchText', 'detailSearchText', 'signedAmountMinor'],
  monthlyTotals: ['accountId', 'month', 'totalMinor', 'clearedMinor', 'reconciledMinor', 'unclearedCount'],
  categoryTotals: ['accountKey', 'kind', 'month', 'categoryKey', 'totalMinor', 'partCount'],
  searchIndex: ['accountId', 'date', 'isStale', 'texts', 'amounts'],
  // Specific to one device.
  latestImport: ['id', 'fileName', 'importedAt', 'undoJson'],
  settings: [
    'id',
    'themeId',
    'isReminderEnabled',
    'reminderTime',
    'lastAccountId',
    'reviewPromptedVersion',
    'formSaveVersion',
    'formSaveCount',
  ],
  backupState: [
    'id',
    'revision',
    'backedUpRevision',
    'firstPendingChangeAt',
    'lastBackupAt',
    'lastDriveBackupAt',
    'automaticBackupMode',
    'automaticBackupFailureKind',
    'noticeDismissedAt',
  ],
};

test('every database column is either backed up or explicitly excluded', async () => {
  const { database } = await createTestContext();
  const { rows } = await sql<{ name: string }>`
    SELECT tables.name || '.' || columns.name AS name
    FROM sqlite_schema AS tables, pragma_table_xinfo(tables.name) AS columns
    WHERE tables.type = 'table' AND tables.name NOT LIKE 'sqlite_%'
  `.execute(database);

  const backedUpNames = Object.entries(ROW_SCHEMAS).flatMap(([table, { shape }]) =>
    Object.keys(shape).map((column) => `${table}.${column}`),
  );
  const excludedNames = Object.entries(EXCLUDED_COLUMNS_BY_TABLE).flatMap(([table, columns]) =>
    columns.map((column) => `${table}.${column}`),
  );

  expect([...backedUpNames, ...excludedNames].sort()).toEqual(rows.map(({ name }) => name).sort());
});
