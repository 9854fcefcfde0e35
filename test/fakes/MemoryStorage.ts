import type { KeyValueStorage } from '../../src/services/storage/KeyValueStorage';

export class MemoryStorage implements KeyValueStorage {
  readonly values = new Map<string, string>();
  writeCount = 0;
  /** The number of further writes that succeed. Later ones reject and change nothing. */
  remainingWriteCount = Infinity;

  async getAllKeys() {
    return [...this.values.keys()];
  }

  async getMany(keys: string[]) {
    const result: Record<string, string | null> = {};
    for (const key of keys) result[key] = this.values.get(key) ?? null;
    return result;
  }

  async setMany(entries: Record<string, string>) {
    this.beginWrite();
    for (const [key, value] of Object.entries(entries)) this.values.set(key, value);
  }

  async removeMany(keys: string[]) {
    this.beginWrite();
    for (const key of keys) this.values.delete(key);
  }

  private beginWrite() {
    if (this.remainingWriteCount <= 0) throw new Error('remainingWriteCount is 0.');
    this.remainingWriteCount--;
    this.writeCount++;
  }
}
