import { readFile, stat } from 'node:fs/promises';
import { basename } from 'node:path';
import type { PickedFile } from '../src/platform/filePicker';

export async function openStatementFile(path: string): Promise<PickedFile> {
  return { name: basename(path), byteCount: (await stat(path)).size, readBytes: () => readFile(path) };
}
