import type { Cipher } from '../../src/platform/cipher';

export function createCipher(): Cipher {
  return {};
}
