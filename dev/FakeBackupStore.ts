import { BackupError } from '../src/backup/BackupError';
import type { BackupStore, ProgressListener, StoredBackup } from '../src/backup/BackupStore';
import type { Clock } from '../src/domain/Clock';

/** `cancelled` closes the sign-in page, and `stalled` stops a transfer halfway. The others are BackupError kinds. */
export const DRIVE_FAILURES = [
  'cancelled',
  'stalled',
  'sign_in_failed',
  'unauthorized',
  'refused',
  'unreachable',
  'drive_full',
  'checksum_mismatch',
] as const;
export type DriveFailure = (typeof DRIVE_FAILURES)[number];

/** Keeps backups and the sign-in in memory. */
export class FakeBackupStore implements BackupStore {
  failure: DriveFailure | null = null;
  private isSignedIn = false;
  private uploadCount = 0;
  private files: (StoredBackup & { json: string })[] = [];

  constructor(
    private readonly clock: Clock,
    private readonly latencyMs = 0,
  ) {}

  async signIn(): Promise<void> {
    await this.simulateLatency();
    this.throwIfFailing('sign_in_failed');
    if (this.failure !== 'cancelled') this.isSignedIn = true;
  }

  signOut(): Promise<void> {
    this.isSignedIn = false;
    return Promise.resolve();
  }

  getAccountLabel(): Promise<string | null> {
    return Promise.resolve(this.isSignedIn ? 'Simulated drive (not Google)' : null);
  }

  async upload(name: string, json: string, onProgress?: ProgressListener): Promise<void> {
    await this.simulateTransfer(onProgress);
    this.throwIfFailing('drive_full');
    this.files.unshift({ id: `backup-${++this.uploadCount}`, name, createdTime: this.clock.getTimestamp(), json });
  }

  async list(): Promise<StoredBackup[]> {
    await this.simulateRequest();
    return this.files.map(({ json, ...backup }) => backup);
  }

  async download(id: string, onProgress?: ProgressListener): Promise<string> {
    await this.simulateTransfer(onProgress);
    return this.getFile(id).json;
  }

  async deleteBackup(id: string): Promise<void> {
    await this.simulateRequest();
    const deletedFile = this.getFile(id);
    this.files = this.files.filter((file) => file !== deletedFile);
  }

  private getFile(id: string): StoredBackup & { json: string } {
    const file = this.files.find((candidate) => candidate.id === id);
    if (file === undefined) throw new BackupError('not_found', `backup id ${id} does not exist`);
    return file;
  }

  private throwIfFailing(kind: Exclude<DriveFailure, 'cancelled' | 'stalled'>): void {
    if (this.failure === kind) throw new BackupError(kind, `simulated failure drive:${kind}`);
  }

  private async simulateLatency(): Promise<void> {
    if (this.latencyMs > 0) await new Promise((resolve) => setTimeout(resolve, this.latencyMs));
  }

  private async simulateRequest(): Promise<void> {
    await this.simulateLatency();
    if (this.failure === 'unauthorized') this.isSignedIn = false;
    if (!this.isSignedIn) throw new BackupError('unauthorized', 'the simulated drive is signed out');
    this.throwIfFailing('refused');
    this.throwIfFailing('unreachable');
  }

  private async simulateTransfer(onProgress?: ProgressListener): Promise<void> {
    await this.simulateRequest();
    onProgress?.(0.5);
    if (this.failure === 'stalled') await new Promise(() => undefined);
    await this.simulateRequest();
    onProgress?.(1);
    this.throwIfFailing('checksum_mismatch');
  }
}
