import { createMutex } from '@/services/concurrency';
import type { KeyValueStorage } from './KeyValueStorage';

/**
 * AsyncStorage binds one SQL variable per key in `getMany`, `setMany` and `removeMany`. SQLite
 * allows 999 variables before version 3.32 (Android 11 and earlier), and 32,766 since.
 */
export const MAX_BATCH_SIZE = 999;

/**
 * Splits each call into batches of at most `MAX_BATCH_SIZE` keys, and runs calls in order.
 * Each batch is atomic. A larger write is applied in key order and stops at the first failure.
 */
export function createBatchedStorage(storage: KeyValueStorage): KeyValueStorage {
  const enqueueOperation = createMutex();

  function enqueueBatches<Item, Result>(
    items: Item[],
    runBatch: (batch: Item[]) => Promise<Result>,
  ): Promise<Result[]> {
    return enqueueOperation(async () => {
      const results: Result[] = [];
      for (let index = 0; index < items.length; index += MAX_BATCH_SIZE) {
        results.push(await runBatch(items.slice(index, index + MAX_BATCH_SIZE)));
      }
      return results;
    });
  }

  return {
    getAllKeys: () => enqueueOperation(() => storage.getAllKeys()),
    async getMany(keys) {
      return Object.assign({}, ...(await enqueueBatches(keys, (batch) => storage.getMany(batch))));
    },
    async setMany(entries) {
      await enqueueBatches(Object.entries(entries), (batch) =>
        storage.setMany(Object.fromEntries(batch)),
      );
    },
    async removeMany(keys) {
      await enqueueBatches(keys, (batch) => storage.removeMany(batch));
    },
  };
}
