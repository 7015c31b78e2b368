import { z } from 'zod';
import { BackupError, getBackupErrorKind } from '../BackupError';
import type { ProgressListener } from '../BackupStore';
import type { DriveClient } from './DriveClient';
import { CHUNK_BYTE_COUNT } from './driveConfig';
import { retryWithBackoff, TransientError } from './retryWithBackoff';
import { parseBody, type HttpRequest } from './sendRequest';

const RESUME_INCOMPLETE_STATUS = 308;
const MAX_SESSION_COUNT = 2;

const createdFileSchema = z.object({ id: z.string() });

interface Upload {
  name: string;
  bytes: Uint8Array<ArrayBuffer>;
  onProgress?: ProgressListener;
}

interface SessionState {
  storedByteCount: number;
  /** Null until the upload is complete. */
  fileId: string | null;
}

/** Returns the session URL. */
async function startSession(client: DriveClient, { name, bytes }: Upload): Promise<string> {
  const response = await client.sendWithBackoff({
    url: client.buildUrl('/upload/drive/v3/files', { uploadType: 'resumable', fields: 'id' }),
    method: 'POST',
    headers: {
      'Content-Type': 'application/json; charset=UTF-8',
      'X-Upload-Content-Type': 'application/json',
      'X-Upload-Content-Length': String(bytes.length),
    },
    body: JSON.stringify({ name, parents: ['appDataFolder'] }),
  });
  const sessionUrl = response.headers.get('Location');
  if (sessionUrl === null) throw new BackupError('refused', 'resumable upload response has no Location header');
  return sessionUrl;
}

async function sendChunks(client: DriveClient, sessionUrl: string, { bytes, onProgress }: Upload): Promise<string> {
  async function putRange(range: string, body?: HttpRequest['body']): Promise<SessionState> {
    const headers = { 'Content-Range': `bytes ${range}/${bytes.length}` };
    const response = await client.sendWithoutBackoff({ url: sessionUrl, method: 'PUT', headers, body });
    if (response.status !== RESUME_INCOMPLETE_STATUS) {
      return { storedByteCount: bytes.length, fileId: parseBody(response, createdFileSchema).id };
    }
    const lastStoredIndex = response.headers.get('Range')?.match(/^bytes=0-(\d+)$/)?.[1];
    return { storedByteCount: lastStoredIndex === undefined ? 0 : Number(lastStoredIndex) + 1, fileId: null };
  }

  /** Drive can keep any part of a chunk that failed, so a retry first asks for the session's state. */
  async function sendNextChunk(knownState: SessionState, isRetry: boolean): Promise<SessionState> {
    const state = isRetry ? await putRange('*') : knownState;
    if (state.fileId !== null) return state;
    const offset = state.storedByteCount;
    const chunk = bytes.slice(offset, offset + CHUNK_BYTE_COUNT);
    const nextState = await putRange(`${offset}-${offset + chunk.length - 1}`, chunk);
    if (nextState.storedByteCount <= knownState.storedByteCount) {
      throw new TransientError('refused', `storedByteCount did not advance past ${knownState.storedByteCount}`);
    }
    return nextState;
  }

  let state: SessionState = { storedByteCount: 0, fileId: null };
  while (state.fileId === null) {
    state = await retryWithBackoff(
      (retryCount) => sendNextChunk(state, retryCount > 0),
      client.config.retryBaseDelayMs,
    );
    onProgress?.(state.storedByteCount / bytes.length);
  }
  return state.fileId;
}

/** Creates a file in the app folder with the resumable protocol, and returns its id. Restarts an expired session. */
export async function uploadFile(client: DriveClient, upload: Upload): Promise<string> {
  for (let sessionIndex = 0; sessionIndex < MAX_SESSION_COUNT; sessionIndex++) {
    try {
      return await sendChunks(client, await startSession(client, upload), upload);
    } catch (error) {
      if (getBackupErrorKind(error) !== 'not_found') throw error;
    }
  }
  throw new BackupError('refused', `${MAX_SESSION_COUNT} upload sessions for ${upload.name} expired`);
}
