import { readValue } from '@/services/storage/readValue';
import { CloudError } from '../CloudError';
import type { NativeAccountState } from '../specs/NativeCloudKitIOS';
import type { CloudKitDependencies } from './CloudKitDependencies';

/** Raw values of `CKAccountStatus`. */
export const AccountStatus = {
  couldNotDetermine: 0,
  available: 1,
  restricted: 2,
  noAccount: 3,
  temporarilyUnavailable: 4,
} as const;

export const USER_ID_TIMEOUT_MS = 2000;
const USER_ID_KEY = 'device/cloudKit/userId';

/**
 * The signed-in user id. Fetching it can require the network, so `getUserId` falls back to the
 * stored id. That id is unverified, and `runAsUser` never sends a request on its behalf.
 */
export class CloudKitAccount {
  /** `undefined` until it is loaded from storage. */
  private storedUserId: string | null | undefined;
  /** The latest non-null result of `getUserId`: the account that the caller assumes. */
  private reportedUserId: string | null = null;
  private verified: { changeCount: number; userId: string } | null = null;
  private firstAttempt: { changeCount: number; completion: Promise<void> } | null = null;

  constructor(
    private readonly dependencies: CloudKitDependencies,
    private readonly onUserIdChanged: () => void,
  ) {}

  async getUserId(): Promise<string | null> {
    const userId = await this.resolveUserId();
    this.reportedUserId = userId ?? this.reportedUserId;
    return userId;
  }

  /** Rejects unless the reported account is signed in both before and after `operation`. */
  async runAsUser<Result>(operation: (userId: string) => Promise<Result>): Promise<Result> {
    const userId = await this.requireUserId(this.reportedUserId);
    try {
      return await operation(userId);
    } finally {
      await this.requireUserId(userId);
    }
  }

  private async resolveUserId(): Promise<string | null> {
    const state = await this.getState();
    if (state.status === AccountStatus.noAccount || state.status === AccountStatus.restricted) {
      this.verified = null;
      await this.storeUserId(null);
      return null;
    }
    if (this.verified?.changeCount === state.changeCount) return this.verified.userId;
    if (state.status === AccountStatus.available && (await this.loadUserId()) !== null) {
      await this.waitForFirstAttempt(state.changeCount);
    }
    return (await this.loadUserId()) ?? this.verifyUserId();
  }

  private getState(): Promise<NativeAccountState> {
    return this.dependencies.native
      .getAccountState()
      .catch(() => ({ status: AccountStatus.couldNotDetermine, changeCount: -1 }));
  }

  /** Verifies the id once per `changeCount`, so that later offline calls return immediately. */
  private waitForFirstAttempt(changeCount: number): Promise<void> {
    if (this.firstAttempt?.changeCount !== changeCount) {
      const completion = new Promise<void>((resolve) => {
        const cancelTimer = this.dependencies.clock.startTimer(resolve, USER_ID_TIMEOUT_MS);
        const complete = (): void => {
          cancelTimer();
          resolve();
        };
        this.verifyUserId().then(complete, complete);
      });
      this.firstAttempt = { changeCount, completion };
    }
    return this.firstAttempt.completion;
  }

  private async requireUserId(expectedUserId: string | null): Promise<string> {
    const userId = await this.verifyUserId();
    if (expectedUserId !== null && userId !== expectedUserId) {
      throw new CloudError('notAuthenticated', `userId is ${userId}, expected ${expectedUserId}.`);
    }
    return userId;
  }

  private async verifyUserId(): Promise<string> {
    const { status, changeCount } = await this.getState();
    if (status !== AccountStatus.available) {
      const code = status === AccountStatus.couldNotDetermine ? 'offline' : 'notAuthenticated';
      throw new CloudError(code, `CKAccountStatus is ${status}.`);
    }
    if (this.verified?.changeCount === changeCount) return this.verified.userId;

    const userId = await this.dependencies.native.fetchUserId();
    if ((await this.getState()).changeCount !== changeCount) return this.verifyUserId();
    this.verified = { changeCount, userId };
    if (this.reportedUserId !== null && this.reportedUserId !== userId) this.onUserIdChanged();
    await this.storeUserId(userId);
    return userId;
  }

  private async loadUserId(): Promise<string | null> {
    if (this.storedUserId !== undefined) return this.storedUserId;
    const userId = await readValue(this.dependencies.storage, USER_ID_KEY);
    // `storeUserId` may have run during the read.
    if (this.storedUserId === undefined) this.storedUserId = userId;
    return this.storedUserId;
  }

  private async storeUserId(userId: string | null): Promise<void> {
    if (this.storedUserId === userId) return;
    this.storedUserId = userId;
    const { storage } = this.dependencies;
    if (userId === null) await storage.removeMany([USER_ID_KEY]);
    else await storage.setMany({ [USER_ID_KEY]: userId });
  }
}
