import { Linking } from 'react-native';
import { deviceAppLifecycle } from '../appLifecycle/deviceAppLifecycle';
import { systemClock } from '../clock/systemClock';
import { deviceShareSheet } from '../shareSheet/deviceShareSheet';
import type { KeyValueStorage } from '../storage/KeyValueStorage';
import type { CloudSync } from './CloudSync';
import { DriveCloudSync } from './drive/DriveCloudSync';
import NativeGoogleAccountAndroid from './specs/NativeGoogleAccountAndroid';

export function createDeviceCloudSync(storage: KeyValueStorage): CloudSync {
  return new DriveCloudSync({
    appLifecycle: deviceAppLifecycle,
    baseUrl: 'https://www.googleapis.com',
    clock: systemClock,
    fetch,
    googleAccount: NativeGoogleAccountAndroid,
    linking: Linking,
    shareSheet: deviceShareSheet,
    storage,
  });
}
