import type { PickedFile } from '../src/platform/filePicker';

/** A string content is encoded as UTF-8. */
export function createPickedFile(name: string, content: string | Uint8Array): PickedFile {
  const bytes = Uint8Array.from(Buffer.from(content));
  return { name, byteCount: bytes.length, readBytes: async () => bytes };
}
