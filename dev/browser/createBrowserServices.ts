import { createStore, type StoreApi } from 'zustand/vanilla';
import { systemClock } from '../../src/services/clock/systemClock';
import type { Services } from '../../src/services/Services';
import type { KeyValueStorage } from '../../src/services/storage/KeyValueStorage';
import { FakeAppLifecycle } from '../../test/fakes/FakeAppLifecycle';
import { FakeReminders } from '../../test/fakes/FakeReminders';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { browserImagePicker } from './browserImagePicker';

const tabStorage: KeyValueStorage = {
  getAllKeys: async () => Object.keys(sessionStorage),
  getMany: async (keys) =>
    Object.fromEntries(keys.map((key) => [key, sessionStorage.getItem(key)])),
  setMany: async (entries) =>
    Object.entries(entries).forEach(([key, value]) => sessionStorage.setItem(key, value)),
  removeMany: async (keys) => keys.forEach((key) => sessionStorage.removeItem(key)),
};

type BrowserServices = {
  services: Omit<Services, 'cloudSync' | 'bookLookup' | 'connectivity'>;
  /** The text that the app last gave to the share sheet. */
  lastSharedText: StoreApi<string>;
};

export function createBrowserServices(allowsNotifications: boolean): BrowserServices {
  const lastSharedText = createStore(() => '');
  const appLifecycle = new FakeAppLifecycle();
  document.addEventListener('visibilitychange', () =>
    document.hidden ? appLifecycle.enterBackground() : appLifecycle.enterForeground(),
  );
  const reminders = Object.assign(new FakeReminders(), {
    isGranted: allowsNotifications,
    grantsPermission: allowsNotifications,
  });

  return {
    lastSharedText,
    services: {
      appLifecycle,
      reminders,
      clock: systemClock,
      storage: tabStorage,
      dateTimePicker: BrowserDateTimePicker,
      imagePicker: browserImagePicker,
      shareSheet: { shareText: async (text) => lastSharedText.setState(text, true) },
      clipboard: {
        getText: () => navigator.clipboard.readText(),
        setText: (text) => void navigator.clipboard.writeText(text),
      },
      externalApps: {
        openUrl: async (url) => void open(url, '_blank', 'noopener'),
        openSettings: async () => alert('On a phone, this opens the system settings.'),
      },
    },
  };
}
