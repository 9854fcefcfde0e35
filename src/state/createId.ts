import { v4 as createRandomUuid, v7 as createTimeOrderedUuid } from 'uuid';
import { getClubZoneId } from '@/domain/records/zoneIds';

// A form creates its id when it opens, so that submitting twice addresses one record.

/** Time-ordered, so that records load in about the order in which selectors sort them. */
export function createId(): string {
  return createTimeOrderedUuid();
}

export function createClubId(): string {
  return getClubZoneId(createRandomUuid());
}
