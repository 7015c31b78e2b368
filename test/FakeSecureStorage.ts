import type { SecureKey, SecureStorage } from '../src/platform/secureStorage';

export class FakeSecureStorage implements SecureStorage {
  readonly items = new Map<SecureKey, string>();
  failure: 'read' | 'write' | null = null;

  async getItem(key: SecureKey) {
    if (this.failure === 'read') throw new Error(`simulated read failure for key ${key}`);
    return this.items.get(key) ?? null;
  }

  async setItem(key: SecureKey, value: string) {
    if (this.failure === 'write') throw new Error(`simulated write failure for key ${key}`);
    this.items.set(key, value);
  }

  async deleteItem(key: SecureKey) {
    this.items.delete(key);
  }

  async deleteAllItems() {
    this.items.clear();
  }
}
