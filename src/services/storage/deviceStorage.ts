import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { createBatchedStorage } from './createBatchedStorage';
import type { KeyValueStorage } from './KeyValueStorage';

const DATABASE_NAME = 'longlist';

export function createDeviceStorage(): KeyValueStorage {
  return createBatchedStorage(createAsyncStorage(DATABASE_NAME));
}
