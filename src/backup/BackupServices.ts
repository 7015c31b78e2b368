/** The services that backup, restore and export need. */
export interface BackupServices {
  fileStorage: { deleteAllFiles(): Promise<void> };
  /** Null in a build without Google client IDs. */
  backupStore: { signOut(): Promise<void> } | null;
}
