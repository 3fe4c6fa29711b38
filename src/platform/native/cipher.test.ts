import { createCipher } from './cipher';

// The library's own Web Crypto implementation stands in for its native module.
jest.mock('expo-crypto/build/aes/ExpoCryptoAES', () =>
  jest.requireActual('expo-crypto/build/aes/ExpoCryptoAES.web'),
);

const cipher = createCipher();

it('decrypts accents, emoji and percent signs unchanged', async () => {
  const key = await cipher.generateKey();

  const ciphertext = await cipher.encrypt('Conceição 🌻 100%20', key);

  expect(await cipher.decrypt(ciphertext, key)).toBe('Conceição 🌻 100%20');
});

it('uses a new nonce for each encryption', async () => {
  const key = await cipher.generateKey();

  expect(await cipher.encrypt('text', key)).not.toBe(await cipher.encrypt('text', key));
});

it('rejects a ciphertext of another key', async () => {
  const ciphertext = await cipher.encrypt('text', await cipher.generateKey());

  await expect(cipher.decrypt(ciphertext, await cipher.generateKey())).rejects.toBeDefined();
});
