import { CryptoDigestAlgorithm, digest, randomUUID } from 'expo-crypto';

export interface Cryptography {
  /** Returns a version 4 UUID from a cryptographically secure source. */
  generateId: () => string;
  /** Returns the digest of content as lowercase hexadecimal. A string is encoded as UTF-8. */
  computeDigest: (algorithm: 'SHA256' | 'MD5', content: string | Uint8Array<ArrayBuffer>) => Promise<string>;
}

export const deviceCryptography: Cryptography = {
  generateId: randomUUID,
  async computeDigest(algorithm, content) {
    const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
    const digestBytes = new Uint8Array(await digest(CryptoDigestAlgorithm[algorithm], bytes));
    return Array.from(digestBytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
  },
};
