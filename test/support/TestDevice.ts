import type { FakeCloud } from '../../dev/cloud/FakeCloud';
import { createInProcessTransport, FakeCloudSync } from '../../dev/cloud/FakeCloudSync';
import type { DateTimePicker } from '../../src/services/dateTimePicker/DateTimePicker';
import type { ImagePickerResult } from '../../src/services/imagePicker/ImagePicker';
import type { Services } from '../../src/services/Services';
import { createRuntime, type Runtime } from '../../src/state/createRuntime';
import { selectZone } from '../../src/state/selectors';
import { FakeAppLifecycle } from '../fakes/FakeAppLifecycle';
import { FakeBookLookup } from '../fakes/FakeBookLookup';
import { FakeConnectivity } from '../fakes/FakeConnectivity';
import { FakeReminders } from '../fakes/FakeReminders';
import { ManualClock } from '../fakes/ManualClock';
import { MemoryStorage } from '../fakes/MemoryStorage';

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;
/** Monday 11 January 2027, noon in New York. */
export const START_TIME = Date.UTC(2027, 0, 11, 17);

/** One phone: the real runtime on fake services. It syncs only on its own triggers or on `sync()`. */
export class TestDevice {
  readonly storage = new MemoryStorage();
  readonly reminders = new FakeReminders();
  readonly connectivity = new FakeConnectivity();
  readonly appLifecycle = new FakeAppLifecycle();
  readonly sharedTexts: string[] = [];
  readonly openedUrls: string[] = [];
  readonly cloudSync: FakeCloudSync;
  readonly clock: ManualClock;
  bookLookup: FakeBookLookup | null = new FakeBookLookup();
  dateTimePicker: DateTimePicker = () => null;
  imagePickerResult: ImagePickerResult = { status: 'cancelled' };
  clipboardText = '';
  settingsOpenCount = 0;
  runtime!: Runtime;

  constructor(cloud: FakeCloud, userId: string | null, clock = new ManualClock(START_TIME)) {
    this.cloudSync = new FakeCloudSync(createInProcessTransport(cloud), userId);
    this.clock = clock;
  }

  get actions() {
    return this.runtime.actions;
  }

  get state() {
    return this.runtime.store.getState();
  }

  getRecords(zoneId: string) {
    return selectZone(this.state, zoneId);
  }

  /** Starts the app on the device's storage, stopping it first if it is running. */
  async launch() {
    await this.runtime?.stop();
    this.runtime = createRuntime(this.createServices());
    await this.runtime.start();
    return this;
  }

  sync() {
    return this.actions.sync();
  }

  async goOffline() {
    await this.sync();
    this.cloudSync.mode = 'offline';
    this.connectivity.setOnline(false);
  }

  async goOnline() {
    this.cloudSync.mode = 'succeed';
    this.connectivity.setOnline(true);
    await this.sync();
  }

  createServices(): Services {
    return {
      appLifecycle: this.appLifecycle,
      bookLookup: this.bookLookup,
      clock: this.clock,
      cloudSync: this.cloudSync,
      connectivity: this.connectivity,
      dateTimePicker: this.dateTimePicker,
      reminders: this.reminders,
      storage: this.storage,
      clipboard: {
        getText: async () => this.clipboardText,
        setText: (text) => void (this.clipboardText = text),
      },
      externalApps: {
        openUrl: async (url) => void this.openedUrls.push(url),
        openSettings: async () => void this.settingsOpenCount++,
      },
      imagePicker: { pickCoverImage: async () => this.imagePickerResult },
      shareSheet: { shareText: async (text) => void this.sharedTexts.push(text) },
    };
  }
}
