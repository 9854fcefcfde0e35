import { createStore, type StoreApi } from 'zustand/vanilla';
import type { ZoneRecords } from '@/domain/records/ZoneRecords';
import type { SyncOutcome } from '@/sync/SyncEngine';

/** Everything that belongs to the signed-in account. It is reset when the account changes. */
export type AccountState = {
  accountStatus: 'loading' | 'signedOut' | 'ready' | 'failed';
  /** Empty unless `accountStatus` is `ready`. */
  userId: string;
  zones: Readonly<Record<string, ZoneRecords>>;
  queuedChangeCount: number;
  /** The polls whose latest own ballot has not uploaded. */
  queuedBallotPollIds: readonly string[];
  /** `null` until the first sync ends. */
  syncOutcome: SyncOutcome | null;
  /** A new object for each refusal to report. */
  refusal: { message: string } | null;
  /** Messages about zones that were removed from the device, by zone id. */
  removalNotices: Readonly<Record<string, string>>;
};

export type AppState = AccountState & {
  isOnline: boolean;
  /** The current time, rounded down to the minute. */
  now: number;
  areRemindersDenied: boolean;
  /** An invitation that was opened and not yet shown. */
  receivedInvitationUrl: string | null;
};

export type AppStore = StoreApi<AppState>;

export const INITIAL_ACCOUNT_STATE: AccountState = {
  accountStatus: 'loading',
  userId: '',
  zones: {},
  queuedChangeCount: 0,
  queuedBallotPollIds: [],
  syncOutcome: null,
  refusal: null,
  removalNotices: {},
};

export function createAppStore(): AppStore {
  return createStore<AppState>(() => ({
    ...INITIAL_ACCOUNT_STATE,
    isOnline: true,
    now: 0,
    areRemindersDenied: false,
    receivedInvitationUrl: null,
  }));
}
