import { AppRegistry } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import { name as appName } from '../app.json';
import { App } from './App';
import type { Services } from './services/Services';
import { createRuntime } from './state/createRuntime';

function hideSplashScreen(): void {
  void BootSplash.hide({ fade: true });
}

/** Starts the app on a phone. The runtime starts at once, because a background launch renders nothing. */
export function registerApp(services: Services): void {
  const runtime = createRuntime(services);
  void runtime.start();
  AppRegistry.registerComponent(appName, () => () => (
    <App runtime={runtime} onReady={hideSplashScreen} />
  ));
}
