import type { FileStorage } from '../src/platform/fileStorage';

/** Keeps snapshots in memory, for the browser and for tests. */
export class MemoryFileStorage implements FileStorage {
  readonly snapshots = new Map<string, string>();

  constructor(public isFull = false) {}

  listSnapshotNames(): Promise<string[]> {
    return Promise.resolve([...this.snapshots.keys()]);
  }

  readSnapshot(name: string): Promise<string> {
    const text = this.snapshots.get(name);
    return text === undefined ? Promise.reject(new Error(`snapshot ${name} does not exist`)) : Promise.resolve(text);
  }

  writeSnapshot(name: string, chunks: readonly string[]): Promise<void> {
    if (this.isFull) return Promise.reject(new Error('simulated failure fileStorage:full'));
    this.snapshots.set(name, chunks.join(''));
    return Promise.resolve();
  }

  deleteSnapshot(name: string): Promise<void> {
    this.snapshots.delete(name);
    return Promise.resolve();
  }

  /** Neither the browser nor a test creates temporary files. */
  deleteTemporaryFiles(): Promise<void> {
    return Promise.resolve();
  }

  deleteAllFiles(): Promise<void> {
    this.snapshots.clear();
    return Promise.resolve();
  }
}
