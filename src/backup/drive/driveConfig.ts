export interface DriveConfig {
  apiOrigin: string;
  tokenUrl: string;
  /** Applies to each request, and so to each chunk of a transfer. */
  timeoutMs: number;
  retryBaseDelayMs: number;
}

export const GOOGLE_DRIVE_CONFIG: DriveConfig = {
  apiOrigin: 'https://www.googleapis.com',
  tokenUrl: 'https://oauth2.googleapis.com/token',
  timeoutMs: 30_000,
  retryBaseDelayMs: 1000,
};

/** Grants the app's private folder, and none of the user's other files. */
export const APP_DATA_SCOPE = 'https://www.googleapis.com/auth/drive.appdata';

/** Drive requires a multiple of 256 KiB. One chunk fits the timeout on a link of 140 kbit/s. */
export const CHUNK_BYTE_COUNT = 512 * 1024;
