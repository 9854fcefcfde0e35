import { URL } from 'whatwg-url-minimum';
import { isClubZoneId } from '@/domain/records/zoneIds';
import { waitForDelay } from '@/services/clock/waitForDelay';
import type { Clock } from '../../clock/Clock';
import { CloudError } from '../CloudError';
import type { CloudKitDependencies } from './CloudKitDependencies';
import { hasOnlyCloudKitCodes } from './cloudKitErrors';
import { AcceptanceStatus } from './cloudKitParticipants';
import type { CloudKitZones } from './CloudKitZones';

const ICLOUD_HOSTNAME_PATTERN = /(^|\.)icloud\.com(\.cn)?$/;
/** An accepted zone can appear in the shared database with a delay. */
const ZONE_RETRY_DELAYS_MS = [500, 1000, 2000, 4000];

function isICloudUrl(url: string): boolean {
  if (!URL.canParse(url)) return false;
  const { protocol, hostname } = new URL(url);
  return protocol === 'https:' && ICLOUD_HOSTNAME_PATTERN.test(hostname);
}

async function joinShare(
  { native }: CloudKitDependencies,
  zones: CloudKitZones,
  url: string,
): Promise<string> {
  const { zone, isOwner, status } = await native.fetchShareMetadata(url);
  const zoneId = zone.zoneName;
  if (!isClubZoneId(zoneId)) throw new CloudError('zoneNotFound', `Zone ${zoneId} is not a club.`);
  if (isOwner || status === AcceptanceStatus.accepted) return zoneId;
  if (status === AcceptanceStatus.removed) {
    throw new CloudError('permissionDenied', `The invitation to zone ${zoneId} was revoked.`);
  }
  const existingZone = (await zones.fetchZones()).get(zoneId);
  if (existingZone && existingZone.ownerName !== zone.ownerName) {
    throw new CloudError('permissionDenied', `Zone ${zoneId} exists with a different owner.`);
  }
  await native.acceptShare(url);
  return zoneId;
}

async function waitForZone(clock: Clock, zones: CloudKitZones, zoneId: string): Promise<void> {
  for (let attempt = 0; !(await zones.fetchZones()).has(zoneId); attempt++) {
    const delayMs = ZONE_RETRY_DELAYS_MS[attempt];
    if (delayMs === undefined) {
      throw new CloudError('unknown', `Accepted zone ${zoneId} is not in the shared database.`);
    }
    await waitForDelay(clock, delayMs);
  }
}

/** Resolves with the zone id when the zone is listed. */
export async function acceptInvitation(
  dependencies: CloudKitDependencies,
  zones: CloudKitZones,
  url: string,
): Promise<string> {
  if (!isICloudUrl(url)) throw new CloudError('zoneNotFound', 'url is not an iCloud HTTPS URL.');
  try {
    const zoneId = await joinShare(dependencies, zones, url);
    await waitForZone(dependencies.clock, zones, zoneId);
    return zoneId;
  } catch (error) {
    if (hasOnlyCloudKitCodes(error, 'participantMayNeedVerification')) {
      // The system verifies the invited address and then delivers a `shareReceived` event.
      await dependencies.openUrl(url);
      throw new CloudError('cancelled', 'The system must verify the invited address first.');
    }
    const isInvalid = hasOnlyCloudKitCodes(
      error,
      'unknownItem',
      'zoneNotFound',
      'userDeletedZone',
      'invalidArguments',
      'badContainer',
    );
    throw isInvalid ? new CloudError('zoneNotFound', 'url refers to no share of this app.') : error;
  }
}
