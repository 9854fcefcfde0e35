import { AppState, Linking, Share } from 'react-native';
import { systemClock } from '../clock/systemClock';
import type { KeyValueStorage } from '../storage/KeyValueStorage';
import type { CloudSync } from './CloudSync';
import { DriveCloudSync } from './drive/DriveCloudSync';
import NativeGoogleAccountAndroid from './specs/NativeGoogleAccountAndroid';

export function createDeviceCloudSync(storage: KeyValueStorage): CloudSync {
  return new DriveCloudSync({
    appLifecycle: {
      isForeground: () => AppState.currentState === 'active',
      addForegroundListener(listener) {
        const subscription = AppState.addEventListener('change', (state) => {
          if (state === 'active') listener();
        });
        return () => subscription.remove();
      },
    },
    baseUrl: 'https://www.googleapis.com',
    clock: systemClock,
    fetch,
    googleAccount: NativeGoogleAccountAndroid,
    linking: Linking,
    shareSheet: {
      async shareText(message) {
        await Share.share({ message });
      },
    },
    storage,
  });
}
