import { AccountStatus, USER_ID_TIMEOUT_MS } from '@/services/cloudSync/cloudKit/CloudKitAccount';
import { createRejection, createScriptedCloudKit } from './scriptedCloudKit';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** A new process on a device whose previous process was signed in as `_alice`. */
async function relaunchApp() {
  const { cloud, storage } = createScriptedCloudKit();
  await cloud.getAccount();
  return createScriptedCloudKit(storage);
}

describe('CloudKit account', () => {
  it('fetches the user id once', async () => {
    const { cloud, native } = createScriptedCloudKit();
    await cloud.getAccount();
    await cloud.listZones();
    expect(await cloud.getAccount()).toEqual({ userId: '_alice' });
    expect(native.fetchUserId).toHaveBeenCalledTimes(1);
  });

  it('stores the user id under a device key', async () => {
    const { storage } = await relaunchApp();
    expect(await storage.getAllKeys()).toEqual(['device/cloudKit/userId']);
  });

  it.each(['noAccount', 'restricted'] as const)('has no account with status %s', async (name) => {
    const { cloud, account, storage } = await relaunchApp();
    account.status = AccountStatus[name];
    expect(await cloud.getAccount()).toBeNull();
    expect(await storage.getAllKeys()).toEqual([]);
  });

  it.each([
    ['temporarilyUnavailable', 'notAuthenticated'],
    ['couldNotDetermine', 'offline'],
  ] as const)('keeps the account and sends no request with status %s', async (name, code) => {
    const { cloud, account, native } = await relaunchApp();
    account.status = AccountStatus[name];
    expect(await cloud.getAccount()).toEqual({ userId: '_alice' });
    await expect(cloud.listZones()).rejects.toMatchObject({ code });
    expect(native.fetchZones).not.toHaveBeenCalled();
  });

  it('keeps the account when the status query fails', async () => {
    const { cloud, native } = await relaunchApp();
    native.getAccountState.mockRejectedValue(createRejection({ code: 1 }));
    expect(await cloud.getAccount()).toEqual({ userId: '_alice' });
  });

  it('uses the stored id after one failed request in an offline launch', async () => {
    const { cloud, native } = await relaunchApp();
    native.fetchUserId.mockRejectedValue(createRejection('networkUnavailable'));
    await cloud.getAccount();
    expect(await cloud.getAccount()).toEqual({ userId: '_alice' });
    expect(native.fetchUserId).toHaveBeenCalledTimes(1);
  });

  it('uses the stored id when the request times out', async () => {
    const { cloud, native } = await relaunchApp();
    native.fetchUserId.mockReturnValue(new Promise(() => {}));
    const result = cloud.getAccount();
    await jest.advanceTimersByTimeAsync(USER_ID_TIMEOUT_MS);
    expect(await result).toEqual({ userId: '_alice' });
  });

  it('rejects instead of reporting no account in an offline first launch', async () => {
    const { cloud, native } = createScriptedCloudKit();
    native.fetchUserId.mockRejectedValue(createRejection('networkUnavailable'));
    await expect(cloud.getAccount()).rejects.toMatchObject({ code: 'offline' });
  });

  it('reports a switch before the native event arrives', async () => {
    const { cloud, switchAccount } = createScriptedCloudKit();
    await cloud.getAccount();
    switchAccount('_bob');
    expect(await cloud.getAccount()).toEqual({ userId: '_bob' });
  });

  it('reports a switch that happened between launches', async () => {
    const { cloud, account } = await relaunchApp();
    account.userId = '_bob';
    expect(await cloud.getAccount()).toEqual({ userId: '_bob' });
  });

  it('discards a user id that was fetched during a switch', async () => {
    const { cloud, native, switchAccount } = createScriptedCloudKit();
    native.fetchUserId.mockImplementationOnce(async () => {
      switchAccount('_bob');
      return '_alice';
    });
    expect(await cloud.getAccount()).toEqual({ userId: '_bob' });
  });

  it('writes nothing and emits accountChanged when the stored id proves outdated', async () => {
    const { cloud, native, account } = await relaunchApp();
    const listener = jest.fn().mockResolvedValue(undefined);
    cloud.addListener(listener);
    account.userId = '_bob';
    native.fetchUserId.mockRejectedValueOnce(createRejection('networkUnavailable'));
    await cloud.getAccount();

    await expect(cloud.createZone('private-_alice')).rejects.toMatchObject({
      code: 'notAuthenticated',
    });
    expect(native.saveZone).not.toHaveBeenCalled();
    expect(listener).toHaveBeenCalledWith({ type: 'accountChanged' });
  });

  it('rejects a result that was fetched during a switch', async () => {
    const { cloud, native, switchAccount } = createScriptedCloudKit();
    native.fetchZones.mockImplementationOnce(async () => {
      switchAccount('_bob');
      return [];
    });
    await expect(cloud.listZones()).rejects.toMatchObject({ code: 'notAuthenticated' });
  });
});
