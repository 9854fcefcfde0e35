import { Linking } from 'react-native';
import { systemClock } from '../clock/systemClock';
import type { KeyValueStorage } from '../storage/KeyValueStorage';
import { CloudKitSync } from './cloudKit/CloudKitSync';
import type { CloudSync } from './CloudSync';
import NativeCloudKitIOS from './specs/NativeCloudKitIOS';

export function createDeviceCloudSync(storage: KeyValueStorage): CloudSync {
  return new CloudKitSync({
    native: NativeCloudKitIOS,
    storage,
    clock: systemClock,
    openUrl: (url) => Linking.openURL(url),
  });
}
