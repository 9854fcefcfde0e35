import { isOwner } from '@/domain/permissions';
import { useClubValue } from '@/state/RuntimeContext';

export function useIsOwner(clubId: string): boolean {
  return useClubValue(clubId, (records, userId) => isOwner({ records, userId }));
}
