import { readFile, stat } from 'node:fs/promises';
import { basename } from 'node:path';
import type { StatementFile } from '../src/import/readStatement';

export async function openStatementFile(path: string): Promise<StatementFile> {
  return { name: basename(path), byteCount: (await stat(path)).size, readBytes: () => readFile(path) };
}
