import {
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
  WHEN_UNLOCKED,
  WHEN_UNLOCKED_THIS_DEVICE_ONLY,
} from 'expo-secure-store';

export type SecureKey = 'pinRecord' | 'driveCredentials';

export interface SecureStorage {
  /** Resolves to null if there is no entry. Rejects if the keychain cannot be read. */
  getItem(key: SecureKey): Promise<string | null>;
  setItem(key: SecureKey, value: string): Promise<void>;
  deleteItem(key: SecureKey): Promise<void>;
  deleteAllItems(): Promise<void>;
}

/** The PIN moves to a new iPhone together with the database; the drive sign-in does not. */
const ACCESSIBILITY_BY_KEY: Record<SecureKey, number> = {
  pinRecord: WHEN_UNLOCKED,
  driveCredentials: WHEN_UNLOCKED_THIS_DEVICE_ONLY,
};

export const deviceSecureStorage: SecureStorage = {
  getItem: (key) => getItemAsync(key),
  setItem: (key, value) => setItemAsync(key, value, { keychainAccessible: ACCESSIBILITY_BY_KEY[key] }),
  deleteItem: (key) => deleteItemAsync(key),
  async deleteAllItems() {
    for (const key of Object.keys(ACCESSIBILITY_BY_KEY)) await deleteItemAsync(key);
  },
};
