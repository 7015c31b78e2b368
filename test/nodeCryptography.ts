import { createHash, randomUUID } from 'node:crypto';
import type { Cryptography } from '../src/platform/cryptography';

export const nodeCryptography: Cryptography = {
  generateId: () => randomUUID(),
  computeDigest: async (algorithm, content) => createHash(algorithm).update(content).digest('hex'),
};
