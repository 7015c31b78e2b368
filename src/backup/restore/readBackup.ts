import type { PickedFile } from '../../platform/filePicker';
import type { FileStorage } from '../../platform/fileStorage';
import type { BackupStore, ProgressListener } from '../BackupStore';
import type { Backup } from '../format/backupSchema';
import { parseBackup } from '../format/parseBackup';
import { assertWithinSizeLimit } from '../format/sizeLimit';

export type BackupSource =
  | { kind: 'drive'; store: BackupStore; id: string }
  | { kind: 'file'; file: PickedFile }
  | { kind: 'snapshot'; fileStorage: FileStorage; name: string };

async function readText(source: BackupSource, onProgress?: ProgressListener): Promise<string> {
  switch (source.kind) {
    case 'drive':
      return source.store.download(source.id, onProgress);
    case 'file':
      assertWithinSizeLimit(source.file.byteCount, 'file_too_large');
      return new TextDecoder().decode(await source.file.readBytes());
    case 'snapshot':
      return source.fileStorage.readSnapshot(source.name);
  }
}

/** Reads and validates the backup at source, and changes nothing. onProgress follows a download. */
export async function readBackup(source: BackupSource, onProgress?: ProgressListener): Promise<Backup> {
  return parseBackup(await readText(source, onProgress));
}
