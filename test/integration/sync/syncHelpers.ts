import type { FakeCloud } from '../../../dev/cloud/FakeCloud';
import type { CloudMethod } from '../../../dev/cloud/FakeCloudSync';
import { selectMembers } from '../../../src/domain/clubs/selectClub';
import { listValues } from '../../../src/domain/records/ZoneRecords';
import { CloudError, type CloudErrorCode } from '../../../src/services/cloudSync/CloudError';
import { createClubId, createId } from '../../../src/state/createId';
import { selectClubIds } from '../../../src/state/selectors';
import { getCloudId, type SyncRecord } from '../../../src/sync/SyncRecord';
import { buildBookInput, type TestClub } from '../../support/TestClub';
import type { TestDevice } from '../../support/TestDevice';

/** `args` starts with the user id and, for most methods, the zone id. */
type Interceptor = (send: () => Promise<unknown>, args: unknown[]) => Promise<unknown>;

/** Runs all pending promise callbacks, which completes any work on the in-process fakes. */
export function flushPromises() {
  return new Promise((resolve) => setImmediate(resolve));
}

/** Routes the device's `method` calls through `interceptor`. Returns the function that undoes it. */
export function interceptCalls(device: TestDevice, method: CloudMethod, interceptor: Interceptor) {
  const { transport } = device.cloudSync;
  device.cloudSync.transport = (calledMethod, args) => {
    const send = () => transport(calledMethod, args);
    return calledMethod === method ? interceptor(send, args) : send();
  };
  return () => void (device.cloudSync.transport = transport);
}

export function interceptNextCall(
  device: TestDevice,
  method: CloudMethod,
  interceptor: Interceptor,
) {
  const restore = interceptCalls(device, method, (send, args) => {
    restore();
    return interceptor(send, args);
  });
}

export function createCloudError(code: CloudErrorCode, retryAfterMs?: number) {
  return new CloudError(code, `Injected ${code} error.`, retryAfterMs);
}

export function failCalls(device: TestDevice, method: CloudMethod, code: CloudErrorCode) {
  return interceptCalls(device, method, () => Promise.reject(createCloudError(code)));
}

/** Returns the array that receives the arguments of each `method` call. */
export function recordCalls(device: TestDevice, method: CloudMethod) {
  const calls: unknown[][] = [];
  interceptCalls(device, method, (send, args) => {
    calls.push(args);
    return send();
  });
  return calls;
}

export function listCloudRecords(cloud: FakeCloud, zoneId: string): SyncRecord[] {
  return cloud.zones[zoneId]!.changeLog.flatMap((item) => (item ? JSON.parse(item.payload) : []));
}

export function findCloudRecord(club: TestClub, type: string, id: string) {
  return listCloudRecords(club.cloud, club.id).find(
    (record) => record.type === type && record.id === id,
  );
}

/** Writes `payload` into the club's zone as another client would. */
export function putCloudPayload(club: TestClub, id: string, payload: string) {
  const version = club.cloud.zones[club.id]!.versions[id]?.toString() ?? null;
  club.cloud.pushChanges('maya', club.id, [{ id, payload, version }]);
}

export function putCloudRecord(club: TestClub, record: SyncRecord) {
  putCloudPayload(club, getCloudId(record), JSON.stringify(record));
}

export function listClubIds(device: TestDevice) {
  return selectClubIds(device.state, 'member');
}

export function listMemberNames(device: TestDevice, clubId: string) {
  return selectMembers(device.getRecords(clubId)).map(({ displayName }) => displayName);
}

export function listTitles(device: TestDevice, clubId: string) {
  return listValues(device.getRecords(clubId).book)
    .map(({ title }) => title)
    .sort();
}

export function listStorageKeys(device: TestDevice, text: string) {
  return [...device.storage.values.keys()].filter((key) => key.includes(text));
}

/** Saves a proposal without syncing any other device. */
export async function saveProposal(device: TestDevice, clubId: string, title: string) {
  const bookId = createId();
  await device.actions.proposeBook(clubId, bookId, buildBookInput(title));
  return bookId;
}

export async function saveClub(device: TestDevice, name: string) {
  const clubId = createClubId();
  await device.actions.createClub(clubId, { name, description: '' });
  return clubId;
}
