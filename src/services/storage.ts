/** Persistent text storage. Any method can reject. */
export interface KeyValueStorage {
  /** Resolves to null when `key` has never been written. */
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}
