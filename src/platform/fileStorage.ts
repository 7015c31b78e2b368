import { Directory, File, Paths } from 'expo-file-system';

/** The files that the app keeps outside its database. */
export interface FileStorage {
  listSnapshotNames(): Promise<string[]>;
  readSnapshot(name: string): Promise<string>;
  /** The file is listed only once it is complete. */
  writeSnapshot(name: string, chunks: readonly string[]): Promise<void>;
  deleteSnapshot(name: string): Promise<void>;
  /** Deletes shared files, incomplete snapshots and the copies that the file picker makes. */
  deleteTemporaryFiles(): Promise<void>;
  /** Deletes the temporary files and the snapshots. */
  deleteAllFiles(): Promise<void>;
}

const getSnapshotDirectory = (): Directory => new Directory(Paths.document, 'snapshots');
const getTemporaryDirectory = (): Directory => new Directory(Paths.cache, 'temporary');
/** expo-document-picker copies each picked file here. */
const getPickerDirectory = (): Directory => new Directory(Paths.cache, 'DocumentPicker');

/** Runs a synchronous file operation so that an exception becomes a rejection. */
function runAsPromise<Result>(operation: () => Result): Promise<Result> {
  return new Promise((resolve) => resolve(operation()));
}

function deleteDirectories(...directories: Directory[]): void {
  for (const directory of directories) {
    if (directory.exists) directory.delete();
  }
}

/** Passes bytes to native code, because Android would copy a string to its size-limited Java heap as UTF-16. */
export async function writeTemporaryFile(name: string, chunks: readonly string[]): Promise<File> {
  const file = new File(getTemporaryDirectory(), name);
  file.create({ intermediates: true, overwrite: true });
  let byteCount = 0;
  for (const chunk of chunks) {
    const bytes = new TextEncoder().encode(chunk);
    await file.write(bytes, { append: true });
    byteCount += bytes.length;
  }
  // On Android, write resolves although a full disk accepted only part of the bytes.
  if (file.size !== byteCount) throw new Error(`size of ${name} must be ${byteCount}, received ${file.size}`);
  return file;
}

export const deviceFileStorage: FileStorage = {
  listSnapshotNames: () =>
    runAsPromise(() => {
      const directory = getSnapshotDirectory();
      return directory.exists ? directory.list().map((entry) => entry.name) : [];
    }),
  readSnapshot: async (name) => new TextDecoder().decode(await new File(getSnapshotDirectory(), name).bytes()),
  async writeSnapshot(name, chunks) {
    const file = await writeTemporaryFile(name, chunks);
    const directory = getSnapshotDirectory();
    directory.create({ idempotent: true });
    await file.move(directory);
  },
  deleteSnapshot: (name) => runAsPromise(() => new File(getSnapshotDirectory(), name).delete()),
  deleteTemporaryFiles: () => runAsPromise(() => deleteDirectories(getTemporaryDirectory(), getPickerDirectory())),
  deleteAllFiles: () =>
    runAsPromise(() => deleteDirectories(getTemporaryDirectory(), getPickerDirectory(), getSnapshotDirectory())),
};
