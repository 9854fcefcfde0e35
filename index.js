import 'react-native-get-random-values';
import { registerApp } from './src/registerApp';
import { createDeviceServices } from './src/services/createDeviceServices';

registerApp(createDeviceServices());
