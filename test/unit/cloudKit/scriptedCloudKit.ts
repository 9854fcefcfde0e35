import { AccountStatus } from '@/services/cloudSync/cloudKit/CloudKitAccount';
import { CloudKitCode } from '@/services/cloudSync/cloudKit/cloudKitErrors';
import { AcceptanceStatus } from '@/services/cloudSync/cloudKit/cloudKitParticipants';
import { CloudKitSync } from '@/services/cloudSync/cloudKit/CloudKitSync';
import { CURRENT_USER_NAME } from '@/services/cloudSync/cloudKit/CloudKitZones';
import type { NativeEvent, NativeZone, Spec } from '@/services/cloudSync/specs/NativeCloudKitIOS';
import type { KeyValueStorage } from '@/services/storage/KeyValueStorage';
import { systemClock } from '@/services/clock/systemClock';

export const OWN_ZONE = { zoneName: 'club-own', ownerName: CURRENT_USER_NAME };
export const SHARED_ZONE = { zoneName: 'club-shared', ownerName: '_bob' };
export const INVITED_ZONE = { zoneName: 'club-invited', ownerName: '_carol' };

export type CodeName = keyof typeof CloudKitCode;

/** The rejection that `CloudKitPromises.swift` produces. */
export function createRejection(
  ...codes: (CodeName | { code: number; retryAfterSeconds?: number })[]
) {
  const failures = codes.map((code) =>
    typeof code === 'string' ? { code: CloudKitCode[code], retryAfterSeconds: null } : code,
  );
  return Object.assign(new Error('Scripted failure'), { userInfo: { failures } });
}

export function createStorage(): KeyValueStorage {
  const values = new Map<string, string>();
  return {
    getAllKeys: async () => [...values.keys()],
    getMany: async (keys) => Object.fromEntries(keys.map((key) => [key, values.get(key) ?? null])),
    setMany: async (entries) => Object.entries(entries).forEach((entry) => values.set(...entry)),
    removeMany: async (keys) => keys.forEach((key) => values.delete(key)),
  };
}

/** An adapter over a native module whose calls succeed until a test scripts another response. */
export function createScriptedCloudKit(storage = createStorage()) {
  const account = { status: AccountStatus.available as number, changeCount: 0, userId: '_alice' };
  const zones: Record<'private' | 'shared', NativeZone[]> = {
    private: [{ zoneName: '_defaultZone', ownerName: CURRENT_USER_NAME }, OWN_ZONE],
    shared: [SHARED_ZONE],
  };
  const native = {
    getAccountState: jest.fn(async () => ({ ...account })),
    fetchUserId: jest.fn(async () => account.userId),
    fetchZones: jest.fn(async (scope) => [...zones[scope]]),
    saveZone: jest.fn().mockResolvedValue(undefined),
    deleteZone: jest.fn().mockResolvedValue(undefined),
    saveSubscription: jest.fn().mockResolvedValue(undefined),
    fetchRecordMetadata: jest.fn().mockResolvedValue([]),
    saveRecords: jest.fn(async (_zoneName, _ownerName, records) =>
      records.map((record) => ({ ...record, changeTag: 'saved' })),
    ),
    fetchChanges: jest.fn().mockResolvedValue({ records: [], token: 'next', moreComing: false }),
    presentShare: jest.fn().mockResolvedValue(undefined),
    fetchShareMetadata: jest
      .fn()
      .mockResolvedValue({ zone: INVITED_ZONE, isOwner: false, status: AcceptanceStatus.pending }),
    acceptShare: jest.fn(async () => void zones.shared.push(INVITED_ZONE)),
    fetchParticipants: jest.fn().mockResolvedValue([]),
    removeParticipant: jest.fn().mockResolvedValue(undefined),
    leaveShare: jest.fn().mockResolvedValue(undefined),
    startEvents: jest.fn(),
    completeEvent: jest.fn(),
    onEvent: jest.fn(),
  } satisfies Spec;
  const openUrl = jest.fn().mockResolvedValue(undefined);
  const cloud = new CloudKitSync({ native, storage, clock: systemClock, openUrl });

  function switchAccount(userId: string) {
    account.userId = userId;
    account.changeCount += 1;
  }

  function emitNativeEvent(event: Partial<NativeEvent>): Promise<void> {
    return native.onEvent.mock.calls[0][0]({ id: 'event-1', url: null, ...event });
  }

  return { cloud, native, account, zones, storage, openUrl, switchAccount, emitNativeEvent };
}
