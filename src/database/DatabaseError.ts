export type DatabaseErrorKind = 'disk_full' | 'corrupt' | 'newer_version' | 'unknown';

export class DatabaseError extends Error {
  override readonly name = 'DatabaseError';

  constructor(
    readonly kind: DatabaseErrorKind,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}

/** expo-sqlite exposes no result code, so the kind comes from the fixed text of sqlite3_errstr. */
const KINDS_BY_RESULT_TEXT: [string, DatabaseErrorKind][] = [
  ['database or disk is full', 'disk_full'],
  ['database disk image is malformed', 'corrupt'],
  ['malformed database schema', 'corrupt'],
  ['file is not a database', 'corrupt'],
];

export function toDatabaseError(cause: unknown): DatabaseError {
  if (cause instanceof DatabaseError) return cause;
  const message = String(cause);
  const kind = KINDS_BY_RESULT_TEXT.find(([resultText]) => message.includes(resultText))?.[1] ?? 'unknown';
  return new DatabaseError(kind, message, { cause });
}
