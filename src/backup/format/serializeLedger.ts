import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../database/tables';
import { BACKUP_SCHEMA_VERSION, BACKUP_TABLE_NAMES, ROW_SCHEMAS, type BackupTableName } from './backupSchema';

/** Bounds the length of each string that crosses from native code. */
const BATCH_SIZE = 10_000;
const SEPARATOR = ',\n';

/** The tables that have no rowid. */
const SORT_KEYS_BY_TABLE: Partial<Record<BackupTableName, RawBuilder<unknown>>> = {
  ruleSplits: sql`ruleId, partIndex`,
  splits: sql`transactionId, partIndex`,
};

function getColumnNames(table: BackupTableName): string[] {
  return Object.keys(ROW_SCHEMAS[table].shape);
}

/** Returns an aggregate that writes one JSON array per row, or NULL for no rows. */
function buildRowAggregate(table: BackupTableName): RawBuilder<string | null> {
  const columns = getColumnNames(table).map((column) => sql.id(column));
  return sql`group_concat(json_array(${sql.join(columns)}), ${SEPARATOR})`;
}

async function serializeRows(database: Database, table: BackupTableName): Promise<string[]> {
  const { rows } = await sql<{ text: string | null }>`
    SELECT ${buildRowAggregate(table)} AS text
    FROM (SELECT * FROM ${sql.table(table)} ORDER BY ${SORT_KEYS_BY_TABLE[table] ?? sql`rowid`})
  `.execute(database);
  return rows.flatMap((row) => row.text ?? []);
}

async function serializeTransactions(database: Database, afterSequence = 0): Promise<string[]> {
  const batch = database
    .selectFrom('transactions')
    .selectAll()
    .where('sequence', '>', afterSequence)
    .orderBy('sequence')
    .limit(BATCH_SIZE);
  const { text, lastSequence } = await database
    .selectFrom(batch.as('batch'))
    .select([buildRowAggregate('transactions').as('text'), sql<number>`max(sequence)`.as('lastSequence')])
    .executeTakeFirstOrThrow();
  return text === null ? [] : [text, ...(await serializeTransactions(database, lastSequence))];
}

/**
 * Returns the text of a backup file as consecutive chunks, because joining them doubles the memory that they take.
 * The caller must keep writes out, with a transaction or a held connection.
 */
export async function serializeLedger(
  database: Database,
  { createdAt, appVersion }: { createdAt: string; appVersion: string },
): Promise<string[]> {
  const chunks = [
    `{"schemaVersion":${BACKUP_SCHEMA_VERSION}`,
    `,"createdAt":${JSON.stringify(createdAt)}`,
    `,"appVersion":${JSON.stringify(appVersion)}`,
  ];
  for (const table of BACKUP_TABLE_NAMES) {
    const batches = await (table === 'transactions' ? serializeTransactions(database) : serializeRows(database, table));
    chunks.push(SEPARATOR, `"${table}":[\n`, JSON.stringify(getColumnNames(table)));
    chunks.push(...batches.flatMap((batch) => [SEPARATOR, batch]), ']');
  }
  return [...chunks, '}\n'];
}
