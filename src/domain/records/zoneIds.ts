const CLUB_ZONE_PREFIX = 'club-';

/** A club's id is also the id of its zone. */
export function getClubZoneId(uuid: string): string {
  return CLUB_ZONE_PREFIX + uuid;
}

export function isClubZoneId(zoneId: string): boolean {
  return zoneId.startsWith(CLUB_ZONE_PREFIX);
}

/** The zone that holds an account's private notes. It is never shared. */
export function getPrivateZoneId(userId: string): string {
  return `private-${userId}`;
}
