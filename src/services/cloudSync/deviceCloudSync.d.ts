import type { KeyValueStorage } from '../storage/KeyValueStorage';
import type { CloudSync } from './CloudSync';

/** Implemented by `deviceCloudSync.android.ts` and `deviceCloudSync.ios.ts`. */
export function createDeviceCloudSync(storage: KeyValueStorage): CloudSync;
