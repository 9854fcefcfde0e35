import { selectIsOffline } from '@/state/selectors';
import { TestClub } from '../../support/TestClub';
import { HOUR, type TestDevice } from '../../support/TestDevice';
import {
  createCloudError,
  failCalls,
  flushPromises,
  interceptNextCall,
  listTitles,
  recordCalls,
  saveProposal,
} from './syncHelpers';

describe('sync triggers', () => {
  const triggers: Record<string, (device: TestDevice, clubId: string) => unknown> = {
    'at launch': (device) => device.launch(),
    'on foreground': (device) => device.appLifecycle.enterForeground(),
    'on reconnection': ({ connectivity }) =>
      [false, true].forEach((isOnline) => connectivity.setOnline(isOnline)),
    'after an edit': (device, clubId) => device.actions.setDisplayName(clubId, 'Thomas'),
    'on a cloud event': (device) => device.cloudSync.emitEvent({ type: 'zonesChanged' }),
    'on pull-to-refresh': (device) => device.actions.sync(),
  };

  it.each(Object.entries(triggers))('syncs %s', async (_name, runTrigger) => {
    const club = await TestClub.create('Tom');
    const tom = club.members[0]!;
    await saveProposal(club.owner, club.id, 'Dune');
    await flushPromises();
    expect(listTitles(tom, club.id)).toEqual([]);

    await runTrigger(tom, club.id);
    await flushPromises();

    expect(listTitles(tom, club.id)).toEqual(['Dune']);
  });

  it('shares one pass between simultaneous triggers', async () => {
    const { owner } = await TestClub.create();
    const listings = recordCalls(owner, 'listZones');

    await Promise.all([owner.sync(), owner.sync(), owner.sync()]);

    expect(listings).toHaveLength(1);
  });

  it('makes no request after the runtime has stopped', async () => {
    const { owner } = await TestClub.create();
    const listings = recordCalls(owner, 'listZones');
    await owner.runtime.stop();

    await owner.sync();

    expect(listings).toEqual([]);
  });

  it('reports offline while the network is up and the cloud is unreachable', async () => {
    const { owner } = await TestClub.create();
    owner.cloudSync.mode = 'offline';

    await owner.sync();

    expect(selectIsOffline(owner.state)).toBe(true);
    expect(owner.state.refusal).toBeNull();
  });
});

describe('retries', () => {
  afterEach(() => jest.restoreAllMocks());

  /** Advances the clock in steps of 500 ms until the device has retried `retryCount` times. */
  async function measureRetryDelays(device: TestDevice, retryCount: number) {
    const listings = recordCalls(device, 'listZones');
    const delaysMs: number[] = [];
    let elapsedMs = 0;
    while (delaysMs.length < retryCount && elapsedMs < HOUR) {
      device.clock.advance(500);
      elapsedMs += 500;
      await flushPromises();
      if (listings.length === delaysMs.length) continue;
      delaysMs.push(elapsedMs);
      elapsedMs = 0;
    }
    return delaysMs;
  }

  async function createFailingDevice(randomValue: number) {
    jest.spyOn(Math, 'random').mockReturnValue(randomValue);
    const { owner } = await TestClub.create();
    const restore = failCalls(owner, 'pullChanges', 'unknown');
    await owner.sync();
    return { device: owner, restore };
  }

  it('doubles the delay from 2 seconds up to 5 minutes', async () => {
    const { device } = await createFailingDevice(0.999999);

    const delaysMs = await measureRetryDelays(device, 10);

    expect(delaysMs.map((delayMs) => delayMs / 1000)).toEqual([
      2, 4, 8, 16, 32, 64, 128, 256, 300, 300,
    ]);
  });

  it('shortens each delay by a jitter of up to half', async () => {
    const { device } = await createFailingDevice(0);

    expect(await measureRetryDelays(device, 3)).toEqual([1000, 2000, 4000]);
  });

  it('returns to the first delay after a success', async () => {
    const { device, restore } = await createFailingDevice(0);
    await measureRetryDelays(device, 3);
    restore();
    await device.sync();

    failCalls(device, 'pullChanges', 'unknown');
    await device.sync();

    expect(await measureRetryDelays(device, 1)).toEqual([1000]);
  });

  it('makes no request before the delay that the cloud asked for', async () => {
    const { owner, clock } = await TestClub.create();
    interceptNextCall(owner, 'listZones', () =>
      Promise.reject(createCloudError('rateLimited', 30_000)),
    );
    await owner.sync();
    const listings = recordCalls(owner, 'listZones');

    clock.advance(29_999);
    await owner.sync();
    expect(listings).toHaveLength(0);

    clock.advance(1);
    await flushPromises();
    expect(listings).toHaveLength(1);
  });
});
