/** `record`: an `Entry`. `image`: a cover's data URI. `zone`: a `ZoneState`. */
export type KeyKind = 'record' | 'image' | 'zone';

export const KEY_KINDS: KeyKind[] = ['record', 'image', 'zone'];

export function getAccountKeyPrefix(kind: KeyKind, userId: string): string {
  return `${kind}/${userId}/`;
}

/** Without `cloudId`, the key of the zone's state and the prefix of its other keys. */
export function getStorageKey(kind: KeyKind, userId: string, zoneId: string, cloudId = ''): string {
  return `${kind}/${userId}/${zoneId}/${cloudId}`;
}
