// The entry point for a simulator or emulator: the device's own services, on the dev server's cloud.
import 'react-native-get-random-values';
import { Alert, DevSettings } from 'react-native';
import { registerApp } from '../src/registerApp';
import { createDeviceServices } from '../src/services/createDeviceServices';
import { DEFAULT_CLOUD_NAME } from './cloud/httpTransport';
import { createNetworkFakes, DEFAULT_DEV_SETTINGS, DEV_OPTIONS } from './devSettings';

const deviceServices = createDeviceServices();
const { settings, services } = createNetworkFakes(
  'http://localhost:5173',
  DEFAULT_CLOUD_NAME,
  DEFAULT_DEV_SETTINGS,
  deviceServices.shareSheet,
);

for (const [name, values] of Object.entries(DEV_OPTIONS)) {
  DevSettings.addMenuItem(`Longlist: next ${name}`, () => {
    const value = values[(values.indexOf(settings.getState()[name]) + 1) % values.length];
    settings.setState({ [name]: value });
    Alert.alert(`${name}: ${value}`);
  });
}

registerApp({ ...deviceServices, ...services });
