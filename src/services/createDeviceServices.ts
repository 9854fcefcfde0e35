import { BOOK_CATALOG_URL } from '../config';
import { deviceAppLifecycle } from './appLifecycle/deviceAppLifecycle';
import { createOpdsBookLookup } from './bookLookup/deviceBookLookup';
import { deviceClipboard } from './clipboard/deviceClipboard';
import { systemClock } from './clock/systemClock';
import { createDeviceCloudSync } from './cloudSync/deviceCloudSync';
import { createDeviceConnectivity } from './connectivity/deviceConnectivity';
import { DeviceDateTimePicker } from './dateTimePicker/deviceDateTimePicker';
import { deviceExternalApps } from './externalApps/deviceExternalApps';
import { deviceImagePicker } from './imagePicker/deviceImagePicker';
import { createDeviceReminders } from './reminders/deviceReminders';
import type { Services } from './Services';
import { deviceShareSheet } from './shareSheet/deviceShareSheet';
import { createDeviceStorage } from './storage/deviceStorage';

/** Call once, at the top level of the entry point: it registers handlers for background events. */
export function createDeviceServices(): Services {
  const storage = createDeviceStorage();
  return {
    appLifecycle: deviceAppLifecycle,
    bookLookup: BOOK_CATALOG_URL ? createOpdsBookLookup(BOOK_CATALOG_URL) : null,
    clipboard: deviceClipboard,
    clock: systemClock,
    cloudSync: createDeviceCloudSync(storage),
    connectivity: createDeviceConnectivity(deviceAppLifecycle),
    dateTimePicker: DeviceDateTimePicker,
    externalApps: deviceExternalApps,
    imagePicker: deviceImagePicker,
    reminders: createDeviceReminders(),
    shareSheet: deviceShareSheet,
    storage,
  };
}
