import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Services } from '../src/services/Services';
import { FakeBookLookup } from '../test/fakes/FakeBookLookup';
import { FakeConnectivity } from '../test/fakes/FakeConnectivity';
import { CLOUD_MODES, FakeCloudSync } from './cloud/FakeCloudSync';
import { createHttpTransport, watchCloud } from './cloud/httpTransport';

/** The choices of the dev menu. The first value of each is its default. */
export const DEV_OPTIONS = {
  account: ['new-user', 'maya', 'tom', 'priya', 'jo', 'long-texts', 'none'],
  mode: CLOUD_MODES,
  lookup: ['succeed', 'slow', 'refuse'],
} as const;

export type DevSettings = {
  /** A test account's user id, or `none`. Any other id is a new user. */
  account: string;
  mode: (typeof DEV_OPTIONS.mode)[number];
  lookup: (typeof DEV_OPTIONS.lookup)[number];
};

export const DEFAULT_DEV_SETTINGS: DevSettings = {
  account: 'new-user',
  mode: 'succeed',
  lookup: 'succeed',
};

type NetworkFakes = {
  settings: StoreApi<DevSettings>;
  services: Pick<Services, 'bookLookup' | 'connectivity'> & { cloudSync: FakeCloudSync };
};

/** Creates the fakes that talk to the dev server at `serverUrl`, and the store that controls them. */
export function createNetworkFakes(
  serverUrl: string,
  cloudName: string,
  initialSettings: DevSettings,
  shareSheet: Services['shareSheet'],
): NetworkFakes {
  const cloudUrl = `${serverUrl}/api/cloud/${cloudName}`;
  const cloudSync = new FakeCloudSync(createHttpTransport(cloudUrl), null);
  const bookLookup = new FakeBookLookup(`${serverUrl}/covers`);
  const connectivity = new FakeConnectivity();
  const settings = createStore(() => initialSettings);

  function applySettings({ account, mode, lookup }: DevSettings): void {
    cloudSync.mode = mode;
    bookLookup.mode = lookup;
    connectivity.setOnline(mode !== 'offline');
    void cloudSync.switchAccount(account === 'none' ? null : account);
  }

  applySettings(initialSettings);
  settings.subscribe(applySettings);
  cloudSync.onInvitationCreated = (url) => void shareSheet.shareText(url);
  watchCloud(cloudUrl, () => void cloudSync.emitEvent({ type: 'zonesChanged' }));
  return { settings, services: { cloudSync, bookLookup, connectivity } };
}
