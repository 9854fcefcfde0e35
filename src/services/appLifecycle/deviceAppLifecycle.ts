import { AppState } from 'react-native';
import type { AppLifecycle } from './AppLifecycle';

export const deviceAppLifecycle: AppLifecycle = {
  // iOS reports `inactive` during launch and under system prompts, while the app is visible.
  isForeground: () => AppState.currentState !== 'background',
  addForegroundListener(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') listener();
    });
    return () => subscription.remove();
  },
};
