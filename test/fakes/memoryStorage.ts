import type { KeyValueStorage } from '@/services/storage';

export interface MemoryStorage extends KeyValueStorage {
  items: Map<string, string>;
  /** Every operation on one of these keys rejects. */
  failingKeys: Set<string>;
}

export function createMemoryStorage(initialItems: Record<string, string> = {}): MemoryStorage {
  const items = new Map(Object.entries(initialItems));
  const failingKeys = new Set<string>();

  function assertAvailable(key: string): void {
    if (failingKeys.has(key)) throw new Error(`Storage operation failed for key "${key}"`);
  }

  return {
    items,
    failingKeys,
    async getItem(key) {
      assertAvailable(key);
      return items.get(key) ?? null;
    },
    async setItem(key, value) {
      assertAvailable(key);
      items.set(key, value);
    },
    async removeItem(key) {
      assertAvailable(key);
      items.delete(key);
    },
  };
}
