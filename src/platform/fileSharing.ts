import { shareAsync } from 'expo-sharing';
import { writeTemporaryFile } from './fileStorage';

export interface SharedFile {
  name: string;
  format: 'csv' | 'json';
  text: string;
}

export interface FileSharing {
  /** Resolves when the share sheet closes. The system does not report whether the user cancelled. */
  shareFile(file: SharedFile): Promise<void>;
}

const TYPES_BY_FORMAT = {
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
  json: { mimeType: 'application/json', UTI: 'public.json' },
};

export const deviceFileSharing: FileSharing = {
  async shareFile({ name, format, text }) {
    // The receiving app can read the file after the sheet closes, so it stays until the next launch.
    const file = await writeTemporaryFile(name, [text]);
    await shareAsync(file.uri, { ...TYPES_BY_FORMAT[format], dialogTitle: name });
  },
};
