import { getMembershipStatus, selectClub } from '@/domain/clubs/selectClub';
import { EMPTY_ZONE_RECORDS, type ZoneRecords } from '@/domain/records/ZoneRecords';
import { getPrivateZoneId } from '@/domain/records/zoneIds';
import type { AppState } from './store';

export function selectZone(state: AppState, zoneId: string): ZoneRecords {
  return state.zones[zoneId] ?? EMPTY_ZONE_RECORDS;
}

export function selectPrivateZone(state: AppState): ZoneRecords {
  return selectZone(state, getPrivateZoneId(state.userId));
}

/** The ids of the clubs in which the user has `status`, sorted by club name. */
export function selectClubIds(state: AppState, status: 'member' | 'invited'): string[] {
  return Object.values(state.zones)
    .filter((records) => getMembershipStatus(records, state.userId) === status)
    .flatMap((records) => selectClub(records) ?? [])
    .sort((first, second) => first.name.localeCompare(second.name))
    .map((club) => club.id);
}

export function selectIsOffline(state: AppState): boolean {
  return !state.isOnline || state.syncOutcome === 'offline';
}
