import type { Meeting } from '@/domain/meetings/selectMeetings';
import { useUserId } from '@/state/RuntimeContext';
import { usePerson } from '../members/usePerson';

export function useHostLabel(clubId: string, { hostId }: Meeting): string {
  const { name } = usePerson(clubId, hostId);
  return `Hosted by ${hostId === useUserId() ? 'you' : name}`;
}
