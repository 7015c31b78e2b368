import { z } from 'zod';
import type { Cryptography } from '../../platform/cryptography';
import { BackupError } from '../BackupError';
import type { BackupStore, ProgressListener, StoredBackup } from '../BackupStore';
import { assertWithinSizeLimit } from '../format/sizeLimit';
import type { DriveClient } from './DriveClient';
import { CHUNK_BYTE_COUNT } from './driveConfig';
import { parseBody } from './sendRequest';
import { uploadFile } from './uploadFile';

const FILES_PATH = '/drive/v3/files';

const pageSchema = z.object({
  nextPageToken: z.string().optional(),
  files: z.array(z.object({ id: z.string(), name: z.string(), createdTime: z.iso.datetime() })),
});
const metadataSchema = z.object({ size: z.coerce.number(), md5Checksum: z.string() });
type FileMetadata = z.infer<typeof metadataSchema>;

/** Keeps each backup as a JSON file in Google Drive's private app folder. */
export class GoogleDriveBackupStore implements BackupStore {
  constructor(
    private readonly client: DriveClient,
    private readonly cryptography: Cryptography,
  ) {}

  signIn(): Promise<void> {
    return this.client.signIn();
  }

  signOut(): Promise<void> {
    return this.client.signOut();
  }

  getAccountLabel(): Promise<string | null> {
    return this.client.getAccountLabel();
  }

  async upload(name: string, json: string, onProgress?: ProgressListener): Promise<void> {
    const bytes = new TextEncoder().encode(json);
    const id = await uploadFile(this.client, { name, bytes, onProgress });
    if (await this.matchesMetadata(bytes, await this.getMetadata(id))) return;
    await this.deleteBackup(id);
    throw new BackupError('checksum_mismatch', `size or md5Checksum of file ${id} differs from the uploaded bytes`);
  }

  async list(): Promise<StoredBackup[]> {
    const backups: StoredBackup[] = [];
    let pageToken: string | undefined;
    do {
      const url = this.client.buildUrl(FILES_PATH, {
        spaces: 'appDataFolder',
        orderBy: 'createdTime desc',
        pageSize: '1000',
        fields: 'nextPageToken,files(id,name,createdTime)',
        ...(pageToken !== undefined && { pageToken }),
      });
      const page = parseBody(await this.client.sendWithBackoff({ url }), pageSchema);
      backups.push(...page.files);
      pageToken = page.nextPageToken;
    } while (pageToken !== undefined);
    return backups;
  }

  async download(id: string, onProgress?: ProgressListener): Promise<string> {
    const metadata = await this.getMetadata(id);
    assertWithinSizeLimit(metadata.size, 'file_too_large');
    const url = this.buildFileUrl(id, { alt: 'media' });
    const bytes = new Uint8Array(metadata.size);
    for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTE_COUNT) {
      const endOffset = Math.min(offset + CHUNK_BYTE_COUNT, bytes.length);
      // The range of a compressed response would count compressed bytes.
      const headers = { Range: `bytes=${offset}-${endOffset - 1}`, 'Accept-Encoding': 'identity' };
      bytes.set((await this.client.sendWithBackoff({ url, headers })).body, offset);
      onProgress?.(endOffset / bytes.length);
    }
    if (await this.matchesMetadata(bytes, metadata)) return new TextDecoder().decode(bytes);
    throw new BackupError('checksum_mismatch', `md5Checksum of file ${id} differs from the downloaded bytes`);
  }

  async deleteBackup(id: string): Promise<void> {
    await this.client.sendWithBackoff({ url: this.buildFileUrl(id), method: 'DELETE' });
  }

  private buildFileUrl(id: string, parameters?: Record<string, string>): string {
    return this.client.buildUrl(`${FILES_PATH}/${encodeURIComponent(id)}`, parameters);
  }

  private async getMetadata(id: string): Promise<FileMetadata> {
    const url = this.buildFileUrl(id, { fields: 'size,md5Checksum' });
    return parseBody(await this.client.sendWithBackoff({ url }), metadataSchema);
  }

  private async matchesMetadata(bytes: Uint8Array<ArrayBuffer>, { size, md5Checksum }: FileMetadata): Promise<boolean> {
    return bytes.length === size && (await this.cryptography.computeDigest('MD5', bytes)) === md5Checksum;
  }
}
