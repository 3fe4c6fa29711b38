// expo-crypto runs on Web Crypto in the preview.
export { createCipher } from '../../src/platform/native/cipher';
