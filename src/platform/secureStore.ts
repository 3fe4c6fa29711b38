export interface SecureStore {
  /** Rejects when the keystore cannot decrypt the value, as after an Android restore. */
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  deleteItem(key: string): Promise<void>;
}
