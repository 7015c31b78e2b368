import { legacyHookDecode, normalizeEncoding } from '@exodus/bytes/encoding.js';
import { detect } from 'chardet';

const BLOCK_BYTE_COUNT = 16_384;

/** chardet takes seconds per megabyte on Hermes, so it gets two blocks, from the first one that is not all ASCII. */
function getSample(bytes: Uint8Array): Uint8Array {
  const byteIndex = Math.max(
    bytes.findIndex((byte) => byte > 0x7f),
    0,
  );
  const startIndex = byteIndex - (byteIndex % BLOCK_BYTE_COUNT);
  return bytes.subarray(startIndex, startIndex + 2 * BLOCK_BYTE_COUNT);
}

/** Returns null if bytes are in no encoding that the decoder supports. */
export function decodeText(bytes: Uint8Array): string | null {
  const encoding = normalizeEncoding(detect(getSample(bytes)) ?? '');
  return encoding === null ? null : legacyHookDecode(bytes, encoding);
}
