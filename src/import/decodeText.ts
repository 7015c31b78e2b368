import { ensureString } from 'ensure-string';

/** Decodes bytes as UTF-16 after its byte order mark, as UTF-8 if they are valid UTF-8, and otherwise as Windows-1252. */
export function decodeText(bytes: Uint8Array): string {
  return ensureString(bytes);
}
