import { Linking } from 'react-native';
import type { ExternalApps } from './ExternalApps';

export const deviceExternalApps: ExternalApps = {
  openUrl: (url) => Linking.openURL(url),
  openSettings: () => Linking.openSettings(),
};
