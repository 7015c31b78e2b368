export interface StoredBackup {
  id: string;
  /** Not unique. */
  name: string;
  /** ISO 8601 UTC timestamp. */
  createdTime: string;
}

/** Receives the completed fraction of an operation, from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

/** The user's cloud drive. An expected failure rejects with a BackupError. */
export interface BackupStore {
  /** Resolves without signing in if the user cancels. */
  signIn(): Promise<void>;
  /** Deletes this device's credentials and keeps the stored backups. Needs no network. */
  signOut(): Promise<void>;
  /** Resolves to null while signed out. Needs no network. */
  getAccountLabel(): Promise<string | null>;
  /** Resolves only after the size and checksum of the stored file match json. */
  upload(name: string, json: string, onProgress?: ProgressListener): Promise<void>;
  /** Returns every backup, newest first. */
  list(): Promise<StoredBackup[]>;
  download(id: string, onProgress?: ProgressListener): Promise<string>;
  deleteBackup(id: string): Promise<void>;
}
