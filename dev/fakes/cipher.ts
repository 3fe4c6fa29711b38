import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';

import type { Cipher } from '../../src/platform/cipher';

const ALGORITHM = 'aes-256-gcm';

export function createCipher(): Cipher {
  return {
    generateKey: async () => randomBytes(32).toString('hex'),
    encrypt: async (plaintext, key) => {
      const nonce = randomBytes(12);
      const cipher = createCipheriv(ALGORITHM, Buffer.from(key, 'hex'), nonce);
      const data = Buffer.concat([cipher.update(plaintext), cipher.final()]);
      return Buffer.concat([nonce, cipher.getAuthTag(), data]).toString('base64');
    },
    decrypt: async (ciphertext, key) => {
      const bytes = Buffer.from(ciphertext, 'base64');
      const decipher = createDecipheriv(ALGORITHM, Buffer.from(key, 'hex'), bytes.subarray(0, 12));
      decipher.setAuthTag(bytes.subarray(12, 28));
      return Buffer.concat([decipher.update(bytes.subarray(28)), decipher.final()]).toString();
    },
  };
}
