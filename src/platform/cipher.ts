/** AES-256-GCM. Keys and ciphertexts are ASCII strings. */
export interface Cipher {
  generateKey(): Promise<string>;
  encrypt(plaintext: string, key: string): Promise<string>;
  /** Rejects when `ciphertext` is damaged or was made with another key. */
  decrypt(ciphertext: string, key: string): Promise<string>;
}
