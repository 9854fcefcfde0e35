import { v4 as createUuid } from 'uuid';
import { getClubZoneId } from '@/domain/records/zoneIds';

// A form creates its id when it opens, so that submitting twice addresses one record.

export function createId(): string {
  return createUuid();
}

export function createClubId(): string {
  return getClubZoneId(createUuid());
}
