import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';

export interface Cryptography {
  /** Returns a version 4 UUID from a cryptographically secure source. */
  generateId: () => string;
  /** Returns the digest of the UTF-8 bytes of text as lowercase hexadecimal. */
  computeDigest: (algorithm: 'SHA256' | 'MD5', text: string) => Promise<string>;
}

export const deviceCryptography: Cryptography = {
  generateId: randomUUID,
  computeDigest: (algorithm, text) => digestStringAsync(CryptoDigestAlgorithm[algorithm], text),
};
