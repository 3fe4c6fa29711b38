import type { Cipher } from '../cipher';

export function createCipher(): Cipher {
  return {};
}
