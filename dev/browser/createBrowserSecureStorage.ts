import type { SecureStorage } from '../../src/platform/secureStorage';

const KEY_PREFIX = 'secure:';

/** Keeps entries in localStorage, unencrypted. Failure modes: `secureStorage:read` and `secureStorage:write`. */
export function createBrowserSecureStorage(failures: readonly string[]): SecureStorage {
  function runOperation<Result>(mode: 'read' | 'write' | 'delete', operation: () => Result): Promise<Result> {
    if (failures.includes(`secureStorage:${mode}`)) {
      return Promise.reject(new Error(`simulated failure secureStorage:${mode}`));
    }
    return Promise.resolve(operation());
  }

  function deleteAllEntries(): void {
    for (const key of Object.keys(localStorage)) {
      if (key.startsWith(KEY_PREFIX)) localStorage.removeItem(key);
    }
  }

  return {
    getItem: (key) => runOperation('read', () => localStorage.getItem(KEY_PREFIX + key)),
    setItem: (key, value) => runOperation('write', () => localStorage.setItem(KEY_PREFIX + key, value)),
    deleteItem: (key) => runOperation('delete', () => localStorage.removeItem(KEY_PREFIX + key)),
    deleteAllItems: () => runOperation('delete', deleteAllEntries),
  };
}
