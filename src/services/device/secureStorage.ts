/** Small secrets, such as the session token, kept in the keychain or keystore. */
export interface SecureStorage {
  /** `key` may hold only letters, digits, ".", "-" and "_". */
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}
