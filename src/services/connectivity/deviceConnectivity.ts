import NetInfo from '@react-native-community/netinfo';
import type { AppLifecycle } from '../appLifecycle/AppLifecycle';
import type { Connectivity } from './Connectivity';

export function createDeviceConnectivity(appLifecycle: AppLifecycle): Connectivity {
  // By default NetInfo polls a third-party host. Without that request `isInternetReachable` is
  // always false on iOS, so only `isConnected` is used.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  // iOS delivers no network changes to a suspended app.
  appLifecycle.addForegroundListener(() => void NetInfo.refresh());

  return {
    addListener(listener) {
      let wasOnline: boolean | undefined;
      return NetInfo.addEventListener(({ isConnected }) => {
        // An unknown state counts as online, so that requests are attempted.
        const isOnline = isConnected !== false;
        if (isOnline === wasOnline) return;
        wasOnline = isOnline;
        listener(isOnline);
      });
    },
  };
}
