import { sql } from 'kysely';
import { createBackupContext, restoreText, VERSION_1_TEXT } from '../../../test/backupFixtures';
import { createNodeConnection } from '../../../test/createNodeConnection';
import type { SqlConnection } from '../../database/SqlConnection';
import { getBackupErrorKind } from '../BackupError';
import { BACKUP_TABLE_NAMES } from './backupSchema';
import { parseBackup } from './parseBackup';

const BOUNDARY_VALUES = ['', '\0', 'x'.repeat(41), -1, 32, 10 ** 13];

/** Returns the fixture with one value replaced. rowIndex does not count the column names. */
function replaceValue(table: string, rowIndex: number, column: string, value: unknown) {
  const file = JSON.parse(VERSION_1_TEXT);
  const [columnNames, ...rows] = file[table];
  rows[rowIndex][columnNames.indexOf(column)] = value;
  return JSON.stringify(file);
}

function replaceProperties(properties: Record<string, unknown>) {
  return JSON.stringify({ ...JSON.parse(VERSION_1_TEXT), ...properties });
}

/** Returns null if parseBackup accepts text. */
function getRejectionKind(text: string) {
  try {
    parseBackup(text);
    return null;
  } catch (error) {
    return getBackupErrorKind(error);
  }
}

/** For each column: BOUNDARY_VALUES in the first row, and null, 0 and the column's values in the first three. */
function listCandidateChanges(table: string) {
  const [columnNames, ...rows] = JSON.parse(VERSION_1_TEXT)[table];
  return columnNames.flatMap((column, columnIndex) => {
    const values = [...new Set([null, 0, ...rows.map((row) => row[columnIndex])])];
    return [
      ...BOUNDARY_VALUES.map((value) => ({ rowIndex: 0, column, value })),
      ...values.flatMap((value) => rows.slice(0, 3).map((_, rowIndex) => ({ rowIndex, column, value }))),
    ];
  });
}

/** Returns the changes that a constraint of table rejects. Each change is rolled back. */
async function findConstraintViolations(connection: SqlConnection, table: string, changes) {
  const [columnNames, ...rows] = JSON.parse(VERSION_1_TEXT)[table];
  const violations = [];
  for (const change of changes) {
    const statement = `UPDATE ${table} SET ${change.column} = ? WHERE (${columnNames.slice(0, 2)}) = (?, ?)`;
    await connection.executeScript('BEGIN; PRAGMA defer_foreign_keys = ON');
    await connection
      .executeQuery(statement, [change.value, ...rows[change.rowIndex].slice(0, 2)])
      .catch(() => violations.push(change));
    await connection.executeScript('ROLLBACK');
  }
  return violations;
}

test.each([
  ['an empty file', '', 'not_a_backup'],
  ['a CSV file', 'Date,Amount\r\n', 'not_a_backup'],
  ['other JSON', '{"accounts":[]}', 'not_a_backup'],
  ['JSON null', 'null', 'not_a_backup'],
  ['a truncated file', VERSION_1_TEXT.slice(0, -20), 'malformed_json'],
  ['a newer schemaVersion of any shape', '{"schemaVersion":2}', 'newer_version'],
  ['a missing table', replaceProperties({ splits: undefined }), 'invalid_record'],
  ['a row that is not an array', replaceProperties({ splits: [['memo'], null] }), 'invalid_record'],
  ['settings without a row', replaceProperties({ settings: [['currencyCode']] }), 'invalid_record'],
  ['an invalid createdAt', replaceProperties({ createdAt: 'yesterday' }), 'invalid_record'],
])('parseBackup rejects %s', (_, text, expectedKind) => {
  expect(getRejectionKind(text)).toBe(expectedKind);
});

test.each([
  ['settings', 0, 'currencyCode', 'euro', 'invalid_record'],
  ['categories', 0, 'icon', 'unknown', 'invalid_record'],
  ['categories', 2, 'parentId', 'groceries', 'invalid_record'],
  ['reconciliationDrafts', 0, 'laterChecksJson', '{', 'invalid_record'],
  ['reconciliationDrafts', 0, 'laterChecksJson', '[1]', 'invalid_record'],
  ['transactions', 0, 'amountMinor', 10.5, 'invalid_record'],
  ['transactions', 0, 'date', '2026-02-29', 'invalid_record'],
  ['transactions', 0, 'direction', 'outflow', 'invalid_record'],
  ['transactions', 1, 'id', 'salary', 'duplicate_record'],
  ['payees', 0, 'name', 'CAFÉ NOËL', 'duplicate_record'],
  ['splits', 0, 'amountMinor', 69_99, 'unbalanced_split'],
  ['ruleSplits', 1, 'amountMinor', 500_00, 'unbalanced_split'],
  ['transactions', 2, 'amountMinor', 1, 'mismatched_transfer'],
  ['transactions', 2, 'date', '2026-02-03', 'mismatched_transfer'],
  ['transactions', 2, 'direction', 'inflow', 'mismatched_transfer'],
  ['transactions', 2, 'accountId', 'card', 'mismatched_transfer'],
  ['transactions', 2, 'transferPeerId', null, 'mismatched_transfer'],
])('parseBackup rejects %s[%i].%s = %p with kind %s', (table, rowIndex, column, value, expectedKind) => {
  expect(getRejectionKind(replaceValue(table, rowIndex, column, value))).toBe(expectedKind);
});

test('parseBackup finds columns by name', () => {
  const settings = [
    ['isFillAmountEnabled', 'unknownColumn', 'currencyExponent', 'currencyCode'],
    [0, 'ignored', 3, 'KWD'],
  ];

  expect(parseBackup(replaceProperties({ settings })).settings).toEqual([
    { currencyCode: 'KWD', currencyExponent: 3, isFillAmountEnabled: 0 },
  ]);
});

test('parseBackup checks every foreign key of the database', async () => {
  const { database } = await createBackupContext();
  const { rows: foreignKeys } = await sql<{ table: string; column: string }>`
    SELECT value AS "table", "from" AS "column"
    FROM json_each(${JSON.stringify(BACKUP_TABLE_NAMES)}), pragma_foreign_key_list(value)
    WHERE "from" <> 'lastAccountId'
  `.execute(database);

  const checkedKeys = foreignKeys.filter(
    ({ table, column }) => getRejectionKind(replaceValue(table, 0, column, 'missing')) === 'dangling_reference',
  );

  expect(foreignKeys).not.toEqual([]);
  expect(checkedKeys).toEqual(foreignKeys);
});

test.each(BACKUP_TABLE_NAMES)('parseBackup rejects each change to %s that a constraint rejects', async (table) => {
  const connection = createNodeConnection();
  await restoreText(await createBackupContext({ connection }), VERSION_1_TEXT);

  const violations = await findConstraintViolations(connection, table, listCandidateChanges(table));

  const acceptedViolations = violations.filter(
    ({ rowIndex, column, value }) => getRejectionKind(replaceValue(table, rowIndex, column, value)) === null,
  );
  expect(violations).not.toEqual([]);
  expect(acceptedViolations).toEqual([]);
});
