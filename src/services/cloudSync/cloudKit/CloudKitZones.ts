import { isClubZoneId } from '@/domain/records/zoneIds';
import { CloudError, hasCloudErrorCode } from '../CloudError';
import type { NativeZone, Spec } from '../specs/NativeCloudKitIOS';
import { toCloudError } from './cloudKitErrors';

/** `CKCurrentUserDefaultName`, which CloudKit substitutes for the signed-in user's id. */
export const CURRENT_USER_NAME = '__defaultOwner__';
const DEFAULT_ZONE_NAME = '_defaultZone';
const SCOPES = ['private', 'shared'];

export function isOwnZone(zone: NativeZone): boolean {
  return zone.ownerName === CURRENT_USER_NAME;
}

export function requireOwnZone(zone: NativeZone): void {
  if (!isOwnZone(zone)) {
    throw new CloudError('permissionDenied', `The account does not own zone ${zone.zoneName}.`);
  }
}

/** One account's zones. CloudKit identifies a zone by name and owner, and `zoneId` is the name. */
export class CloudKitZones {
  private zonesById = new Map<string, NativeZone>();
  private readonly subscribedScopes = new Set<string>();

  constructor(private readonly native: Spec) {}

  /** Rejects unless both databases respond, so a missing zone is never a partial result. */
  async fetchZones(): Promise<Map<string, NativeZone>> {
    const [privateZones, sharedZones] = await Promise.all([
      this.native.fetchZones('private'),
      this.native.fetchZones('shared'),
    ]);
    const zonesById = new Map<string, NativeZone>();
    for (const zone of sharedZones) {
      if (isClubZoneId(zone.zoneName)) zonesById.set(zone.zoneName, zone);
    }
    // An own zone replaces a shared zone of the same name.
    for (const { zoneName } of privateZones) {
      if (zoneName === DEFAULT_ZONE_NAME) continue;
      zonesById.set(zoneName, { zoneName, ownerName: CURRENT_USER_NAME });
    }
    this.zonesById = zonesById;
    this.saveMissingSubscriptions();
    return zonesById;
  }

  async createZone(zoneId: string): Promise<void> {
    // An own zone would hide the shared zone of the same name.
    const knownZone = this.zonesById.get(zoneId);
    if (knownZone && !isOwnZone(knownZone)) return;
    await this.native.saveZone(zoneId);
    this.zonesById.set(zoneId, { zoneName: zoneId, ownerName: CURRENT_USER_NAME });
  }

  evictZone(zoneId: string): void {
    this.zonesById.delete(zoneId);
  }

  /** Rejects with `zoneNotFound` only if a new, complete listing lacks `zoneId`. */
  async runInZone<Result>(
    zoneId: string,
    operation: (zone: NativeZone) => Promise<Result>,
  ): Promise<Result> {
    const zone = this.zonesById.get(zoneId) ?? (await this.fetchZone(zoneId));
    try {
      return await operation(zone);
    } catch (error) {
      // CloudKit reports a lost zone as zoneNotFound, userDeletedZone, unknownItem or a refusal.
      if (hasCloudErrorCode(toCloudError(error), 'unknown', 'permissionDenied')) {
        await this.fetchZone(zoneId);
      }
      throw error;
    }
  }

  private async fetchZone(zoneId: string): Promise<NativeZone> {
    const zone = (await this.fetchZones()).get(zoneId);
    if (!zone) throw new CloudError('zoneNotFound', `The account has no zone ${zoneId}.`);
    return zone;
  }

  /** Sync works without silent pushes, so a failure only schedules a retry at the next listing. */
  private saveMissingSubscriptions(): void {
    for (const scope of SCOPES) {
      if (this.subscribedScopes.has(scope)) continue;
      this.subscribedScopes.add(scope);
      this.native.saveSubscription(scope).catch(() => this.subscribedScopes.delete(scope));
    }
  }
}
