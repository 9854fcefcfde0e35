import type { AppLifecycle } from './appLifecycle/AppLifecycle';
import type { BookLookup } from './bookLookup/BookLookup';
import type { Clipboard } from './clipboard/Clipboard';
import type { Clock } from './clock/Clock';
import type { CloudSync } from './cloudSync/CloudSync';
import type { Connectivity } from './connectivity/Connectivity';
import type { DateTimePicker } from './dateTimePicker/DateTimePicker';
import type { ExternalApps } from './externalApps/ExternalApps';
import type { ImagePicker } from './imagePicker/ImagePicker';
import type { Reminders } from './reminders/Reminders';
import type { ShareSheet } from './shareSheet/ShareSheet';
import type { KeyValueStorage } from './storage/KeyValueStorage';

/** Every dependency on the device. Each entry point supplies its own implementations. */
export type Services = {
  appLifecycle: AppLifecycle;
  /** `null` when no catalog is configured. */
  bookLookup: BookLookup | null;
  clipboard: Clipboard;
  clock: Clock;
  cloudSync: CloudSync;
  connectivity: Connectivity;
  dateTimePicker: DateTimePicker;
  externalApps: ExternalApps;
  imagePicker: ImagePicker;
  reminders: Reminders;
  shareSheet: ShareSheet;
  storage: KeyValueStorage;
};
