import { assertRule } from '@/domain/UserFacingError';
import type { Services } from '@/services/Services';
import { coalesceCalls, createMutex } from '@/services/concurrency';
import { readValue } from '@/services/storage/readValue';
import { NO_ACCOUNT_MESSAGE } from './errorMessages';
import { openSession, type Session } from './Session';
import { INITIAL_ACCOUNT_STATE, type AppStore } from './store';

const LAST_USER_ID_KEY = 'device/lastUserId';

/** Keeps exactly one session open: that of the device's current cloud account. */
export class SessionManager {
  private readonly mutex = createMutex();
  /** Follows the device's account. Never rejects; a storage failure sets `accountStatus`. */
  readonly refreshAccount = coalesceCalls(async () => {
    if (this.isClosed) return;
    try {
      await this.switchAccount(await this.findUserId());
    } catch {
      this.store.setState({ ...INITIAL_ACCOUNT_STATE, accountStatus: 'failed' });
    }
  }, this.mutex);
  private readonly services: Services;
  private readonly store: AppStore;
  private session: Session | null = null;
  private isClosed = false;

  constructor(services: Services, store: AppStore) {
    this.services = services;
    this.store = store;
  }

  getSession(): Session {
    assertRule(this.session, NO_ACCOUNT_MESSAGE);
    return this.session;
  }

  /** Checks the account, then syncs it if the device is online. Never rejects. */
  async sync(): Promise<void> {
    await this.refreshAccount();
    if (this.store.getState().isOnline) await this.session?.engine.requestSync();
  }

  open(): Promise<void> {
    this.isClosed = false;
    return this.refreshAccount();
  }

  /** No session opens again before `open`, even if an action that is in progress requests a sync. */
  close(): Promise<void> {
    this.isClosed = true;
    return this.mutex(() => this.closeSession());
  }

  /** A failed lookup is not a sign-out: the last known account stays in use. */
  private async findUserId(): Promise<string | null> {
    try {
      return (await this.services.cloudSync.getAccount())?.userId ?? null;
    } catch {
      return this.session?.replica.userId ?? this.readLastUserId();
    }
  }

  private async readLastUserId(): Promise<string | null> {
    return (await readValue(this.services.storage, LAST_USER_ID_KEY)) || null;
  }

  private async closeSession(): Promise<void> {
    const closing = this.session?.close();
    this.session = null;
    this.store.setState(INITIAL_ACCOUNT_STATE);
    await closing;
  }

  private async switchAccount(userId: string | null): Promise<void> {
    const isUnchanged =
      userId === null
        ? this.store.getState().accountStatus === 'signedOut'
        : userId === this.session?.replica.userId;
    if (isUnchanged) return;
    await this.closeSession();
    if (userId !== (await this.readLastUserId())) {
      await this.services.storage.setMany({ [LAST_USER_ID_KEY]: userId ?? '' });
    }
    if (userId === null) this.store.setState({ accountStatus: 'signedOut' });
    else this.session = await openSession(this.services, this.store, userId);
  }
}
