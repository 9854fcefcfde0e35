import { getPrivateZoneId, isClubZoneId } from '@/domain/records/zoneIds';
import {
  CloudError,
  hasCloudErrorCode,
  type CloudErrorCode,
} from '@/services/cloudSync/CloudError';
import { coalesceCalls, createMutex } from '@/services/concurrency';
import type { SyncScope } from './SyncScope';
import { syncZone } from './syncZone';

/** `offline`: the cloud is unreachable. `failed`: it refused a request, or storage failed. */
export type SyncOutcome = 'synced' | 'offline' | 'failed';

export type SyncObserver = {
  onSyncEnd(outcome: SyncOutcome): void;
  /** Called once per refusal, until that zone syncs again. */
  onRefusal(zoneId: string, code: CloudErrorCode): void;
  /** Awaited after each successful sync of a zone, which proves that the account can access it. */
  onZoneSynced(zoneId: string): Promise<void>;
  /** Awaited before a zone that the account can no longer access is removed from the device. */
  onAccessLost(zoneId: string): Promise<void>;
};

const REFUSAL_CODES: CloudErrorCode[] = ['quotaExceeded', 'permissionDenied', 'tooLarge'];
/** Failures that would repeat for every other zone. */
const ACCOUNT_WIDE_CODES: CloudErrorCode[] = ['offline', 'notAuthenticated', 'rateLimited'];
const INITIAL_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 300_000;

/** Decides when one account's zones sync, and handles their failures. */
export class SyncEngine {
  /** Serializes all cloud work, so that a zone listing never races a creation, join or deletion. */
  readonly runExclusive = createMutex();
  /** Resolves, and never rejects, after a pass that started after the call. */
  readonly requestSync = coalesceCalls(() => this.runPass(), this.runExclusive);
  private readonly scope: SyncScope;
  private readonly observer: SyncObserver;
  private readonly reportedRefusals = new Map<string, CloudErrorCode>();
  private failureCount = 0;
  private isRateLimited = false;
  private isStopped = false;
  private cancelRetry = (): void => {};

  constructor(scope: SyncScope, observer: SyncObserver) {
    this.scope = scope;
    this.observer = observer;
  }

  stop(): void {
    this.isStopped = true;
    this.cancelRetry();
  }

  private async runPass(): Promise<void> {
    if (this.isStopped || this.isRateLimited) return;
    this.cancelRetry();
    const errors: unknown[] = [];
    const listedZoneIds = await this.listZoneIds().catch((error) => {
      errors.push(error);
      return null;
    });
    // The private zone goes first: a note made private is saved before its shared copy is erased.
    const zoneIds = [
      ...new Set([...this.scope.replica.listZoneIds(), ...(listedZoneIds ?? [])]),
    ].sort((first, second) => Number(isClubZoneId(first)) - Number(isClubZoneId(second)));
    for (const zoneId of zoneIds) {
      if (errors.some((error) => hasCloudErrorCode(error, ...ACCOUNT_WIDE_CODES))) break;
      await this.syncOrRemoveZone(zoneId, listedZoneIds).catch((error) => errors.push(error));
    }
    if (this.isStopped) return;

    this.scheduleRetry(errors);
    const isOffline = errors.some((error) => hasCloudErrorCode(error, 'offline'));
    const failureOutcome = isOffline ? 'offline' : 'failed';
    this.observer.onSyncEnd(errors.length === 0 ? 'synced' : failureOutcome);
  }

  private async listZoneIds(): Promise<string[]> {
    const { cloud, replica } = this.scope;
    const zones = await cloud.send((cloudSync) => cloudSync.listZones());
    const zoneIds = zones
      .filter(
        ({ zoneId, isOwner }) =>
          isClubZoneId(zoneId) || (isOwner && zoneId === getPrivateZoneId(replica.userId)),
      )
      .map(({ zoneId }) => zoneId);
    for (const zoneId of zoneIds) await replica.markUploaded(zoneId);
    return zoneIds;
  }

  private async syncOrRemoveZone(zoneId: string, listedZoneIds: string[] | null): Promise<void> {
    const { replica } = this.scope;
    const wasUploaded = replica.getZoneState(zoneId).isUploaded;
    try {
      await syncZone(this.scope, zoneId);
      this.reportedRefusals.delete(zoneId);
      if (!this.isStopped) await this.observer.onZoneSynced(zoneId);
    } catch (error) {
      // After `stop`, the observer belongs to another account.
      if (this.isStopped) throw error;
      // A listing can lag, so removal requires both a successful listing and the zone's own answer.
      if (
        hasCloudErrorCode(error, 'zoneNotFound') &&
        wasUploaded &&
        listedZoneIds?.includes(zoneId) === false
      ) {
        await this.observer.onAccessLost(zoneId);
        await replica.removeZone(zoneId);
        this.reportedRefusals.delete(zoneId);
        return;
      }
      if (
        error instanceof CloudError &&
        REFUSAL_CODES.includes(error.code) &&
        this.reportedRefusals.get(zoneId) !== error.code
      ) {
        this.reportedRefusals.set(zoneId, error.code);
        this.observer.onRefusal(zoneId, error.code);
      }
      throw error;
    }
  }

  /** Exponential backoff with jitter. A delay that the cloud requested also blocks earlier passes. */
  private scheduleRetry(errors: unknown[]): void {
    if (errors.every((error) => hasCloudErrorCode(error, 'permissionDenied', 'tooLarge'))) {
      this.failureCount = 0;
      return;
    }
    const backoffMs = Math.min(
      INITIAL_RETRY_DELAY_MS * 2 ** this.failureCount++,
      MAX_RETRY_DELAY_MS,
    );
    const retryAfterMs = Math.max(
      ...errors.map((error) => (error instanceof CloudError ? (error.retryAfterMs ?? 0) : 0)),
    );
    this.isRateLimited = retryAfterMs > 0;
    this.cancelRetry = this.scope.clock.startTimer(
      () => {
        this.isRateLimited = false;
        void this.requestSync();
      },
      Math.max(retryAfterMs, backoffMs * (0.5 + Math.random() / 2)),
    );
  }
}
