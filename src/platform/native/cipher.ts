import { AESEncryptionKey, AESSealedData, aesDecryptAsync, aesEncryptAsync } from 'expo-crypto';

import type { Cipher } from '../cipher';

const TAG_BYTE_COUNT = 16;

/** Uses the engine's built-ins, because Expo's TextDecoder is written in JavaScript. */
function decodeBase64Utf8(base64: string): string {
  return decodeURIComponent(escape(atob(base64)));
}

/** A ciphertext is `<nonce>.<data and tag>` in base64: Android's `fromCombined` takes no string. */
export function createCipher(): Cipher {
  return {
    generateKey: async () => (await AESEncryptionKey.generate()).encoded('hex'),
    encrypt: async (plaintext, key) => {
      const sealedData = await aesEncryptAsync(
        new TextEncoder().encode(plaintext),
        await AESEncryptionKey.import(key, 'hex'),
      );
      const nonce = await sealedData.iv('base64');
      return `${nonce}.${await sealedData.ciphertext({ includeTag: true, encoding: 'base64' })}`;
    },
    decrypt: async (ciphertext, key) => {
      const [nonce = '', data = ''] = ciphertext.split('.');
      const plaintext = await aesDecryptAsync(
        AESSealedData.fromParts(nonce, data, TAG_BYTE_COUNT),
        await AESEncryptionKey.import(key, 'hex'),
        { output: 'base64' },
      );
      return decodeBase64Utf8(plaintext);
    },
  };
}
