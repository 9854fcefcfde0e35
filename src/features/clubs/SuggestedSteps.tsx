import type { ReactElement } from 'react';
import { CalendarPlusIcon, ChevronRightIcon, UserPlusIcon } from '@/components/icons';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { useAppNavigation } from '@/navigation/types';

type Props = { clubId: string; needsMembers: boolean; needsMeeting: boolean };

/** What a club that has just started, or has nothing planned, can do next. */
export function SuggestedSteps({ clubId, needsMembers, needsMeeting }: Props): ReactElement | null {
  const navigation = useAppNavigation();

  if (!needsMembers && !needsMeeting) return null;
  const rowProps = { titleVariant: 'itemTitle', trailingIcon: ChevronRightIcon } as const;
  return (
    <RowGroup>
      {needsMembers && (
        <ListRow
          {...rowProps}
          icon={UserPlusIcon}
          title="Invite members"
          subtitle="It's just you so far"
          onPress={() => navigation.navigate('Members', { clubId })}
        />
      )}
      {needsMeeting && (
        <ListRow
          {...rowProps}
          icon={CalendarPlusIcon}
          title="Schedule a meeting"
          subtitle="Nothing is planned yet"
          onPress={() => navigation.navigate('MeetingForm', { clubId })}
        />
      )}
    </RowGroup>
  );
}
