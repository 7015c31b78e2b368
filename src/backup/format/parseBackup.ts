import { z } from 'zod';
import { BackupError } from '../BackupError';
import { assertConsistentTables } from './assertConsistentTables';
import { BACKUP_SCHEMA_VERSION, METADATA_SCHEMA, ROW_SCHEMAS, type Backup } from './backupSchema';

const FILE_START_PATTERN = /^\s*\{\s*"schemaVersion"/;

const fileSchema = z.looseObject({ schemaVersion: z.int().positive() });
/** The column names, then the values of each row. Unlike z.array, z.custom does not copy a row. */
const tableSchema = z.tuple([z.array(z.string())], z.custom<unknown[]>(Array.isArray));

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (cause) {
    const kind = FILE_START_PATTERN.test(text) ? 'malformed_json' : 'not_a_backup';
    throw new BackupError(kind, `text of length ${text.length} is not valid JSON`, { cause });
  }
}

function parseValue<Value>(schema: z.ZodType<Value>, value: unknown): Value {
  const result = schema.safeParse(value);
  if (!result.success) throw new BackupError('invalid_record', z.prettifyError(result.error));
  return result.data;
}

function parseTable<Row>(rowSchema: z.ZodType<Row>, table: unknown): Row[] {
  const [columnNames, ...rows] = parseValue(tableSchema, table);
  const compiledSchema = z.compile(rowSchema);
  return rows.map((values) => {
    const row: Record<string, unknown> = {};
    columnNames.forEach((columnName, index) => (row[columnName] = values[index]));
    return parseValue(compiledSchema, row);
  });
}

/** Validates the whole text of a backup file. Throws a BackupError whose kind names the first defect. */
export function parseBackup(text: string): Backup {
  const { data: file } = fileSchema.safeParse(parseJson(text));
  if (file === undefined) throw new BackupError('not_a_backup', 'schemaVersion must be a positive integer');
  if (file.schemaVersion > BACKUP_SCHEMA_VERSION) {
    const message = `schemaVersion must be at most ${BACKUP_SCHEMA_VERSION}, received ${file.schemaVersion}`;
    throw new BackupError('newer_version', message);
  }
  const backup: Backup = {
    ...parseValue(METADATA_SCHEMA, file),
    settings: parseTable(ROW_SCHEMAS.settings, file.settings),
    accounts: parseTable(ROW_SCHEMAS.accounts, file.accounts),
    categories: parseTable(ROW_SCHEMAS.categories, file.categories),
    payees: parseTable(ROW_SCHEMAS.payees, file.payees),
    recurringRules: parseTable(ROW_SCHEMAS.recurringRules, file.recurringRules),
    ruleSplits: parseTable(ROW_SCHEMAS.ruleSplits, file.ruleSplits),
    reconciliations: parseTable(ROW_SCHEMAS.reconciliations, file.reconciliations),
    reconciliationDrafts: parseTable(ROW_SCHEMAS.reconciliationDrafts, file.reconciliationDrafts),
    transactions: parseTable(ROW_SCHEMAS.transactions, file.transactions),
    splits: parseTable(ROW_SCHEMAS.splits, file.splits),
  };
  assertConsistentTables(backup);
  return backup;
}
