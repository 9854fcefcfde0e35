import type { CloudEvent } from '@/services/cloudSync/CloudSync';
import { DriveCloudSync } from '@/services/cloudSync/drive/DriveCloudSync';
import { POLL_INTERVAL_MS } from '@/services/cloudSync/drive/startForegroundPolling';
import type { FakeDriveServer } from './FakeDriveServer';
import { FakeGoogleAccount } from './FakeGoogleAccount';

type Timer = { callback: () => void; delayMs: number };

/** A `DriveCloudSync` with fakes for the rest of the device. */
export class FakeAndroidDevice {
  readonly googleAccount: FakeGoogleAccount;
  readonly storedValues = new Map<string, string>();
  readonly sharedMessages: string[] = [];
  /** Poll timers and timeouts, which only `fireTimers` runs. Retry delays elapse immediately. */
  readonly timers = new Set<Timer>();
  cloudSync: DriveCloudSync;
  isOnline = true;
  private isForeground = true;
  private readonly foregroundListeners = new Set<() => void>();
  private linkListener: (event: { url: string }) => void = () => {};

  constructor(
    private readonly server: FakeDriveServer,
    userId: string,
  ) {
    this.googleAccount = new FakeGoogleAccount(server, userId);
    this.cloudSync = this.createCloudSync(null);
  }

  restartApp(initialUrl: string | null = null) {
    this.cloudSync = this.createCloudSync(initialUrl);
  }

  openLink(url: string) {
    this.linkListener({ url });
  }

  setForeground(isForeground: boolean) {
    this.isForeground = isForeground;
    if (isForeground) this.foregroundListeners.forEach((listener) => listener());
  }

  fireTimers() {
    const timers = [...this.timers];
    this.timers.clear();
    timers.forEach(({ callback }) => callback());
  }

  /** Adds a listener and returns the array that receives its events. */
  recordEvents() {
    const events: CloudEvent[] = [];
    this.cloudSync.addListener(async (event) => void events.push(event));
    return events;
  }

  private startTimer(callback: () => void, delayMs: number) {
    if (delayMs < POLL_INTERVAL_MS) {
      const immediate = setImmediate(callback);
      return () => clearImmediate(immediate);
    }
    const timer = { callback, delayMs };
    this.timers.add(timer);
    return () => void this.timers.delete(timer);
  }

  private createCloudSync(initialUrl: string | null) {
    const values = this.storedValues;
    return new DriveCloudSync({
      appLifecycle: {
        isForeground: () => this.isForeground,
        addForegroundListener: (listener) => {
          this.foregroundListeners.add(listener);
          return () => this.foregroundListeners.delete(listener);
        },
      },
      baseUrl: this.server.baseUrl,
      clock: { now: Date.now, startTimer: this.startTimer.bind(this) },
      fetch: (url, init) =>
        this.isOnline ? fetch(url, init) : Promise.reject(new TypeError('Network request failed')),
      googleAccount: this.googleAccount,
      linking: {
        getInitialURL: async () => initialUrl,
        addEventListener: (_type, listener) => (this.linkListener = listener),
      },
      shareSheet: { shareText: async (text) => void this.sharedMessages.push(text) },
      storage: {
        getAllKeys: async () => [...values.keys()],
        getMany: async (keys) =>
          Object.fromEntries(keys.map((key) => [key, values.get(key) ?? null])),
        setMany: async (entries) =>
          Object.entries(entries).forEach(([key, value]) => values.set(key, value)),
        removeMany: async (keys) => keys.forEach((key) => values.delete(key)),
      },
    });
  }
}
