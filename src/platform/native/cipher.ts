import { AESEncryptionKey, AESSealedData, aesDecryptAsync, aesEncryptAsync } from 'expo-crypto';

import type { Cipher } from '../cipher';

const TAG_BYTE_COUNT = 16;
/** The default nonce has 12 bytes, which fill 16 base64 characters exactly. */
const NONCE_BASE64_LENGTH = 16;

/** Uses the engine's built-ins, because Expo's TextDecoder is written in JavaScript. */
function decodeBase64Utf8(base64: string): string {
  return decodeURIComponent(escape(atob(base64)));
}

export function createCipher(): Cipher {
  return {
    generateKey: async () => (await AESEncryptionKey.generate()).encoded('hex'),
    encrypt: async (plaintext, key) => {
      const sealedData = await aesEncryptAsync(
        new TextEncoder().encode(plaintext),
        await AESEncryptionKey.import(key, 'hex'),
      );
      return sealedData.combined('base64');
    },
    decrypt: async (ciphertext, key) => {
      // Not `fromCombined`, which takes no base64 string on Android.
      const nonce = ciphertext.slice(0, NONCE_BASE64_LENGTH);
      const data = ciphertext.slice(NONCE_BASE64_LENGTH);
      const plaintext = await aesDecryptAsync(
        AESSealedData.fromParts(nonce, data, TAG_BYTE_COUNT),
        await AESEncryptionKey.import(key, 'hex'),
        { output: 'base64' },
      );
      return decodeBase64Utf8(plaintext);
    },
  };
}
