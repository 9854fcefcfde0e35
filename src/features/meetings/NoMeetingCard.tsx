import type { ReactElement } from 'react';
import { CalendarPlusIcon, ChevronRightIcon } from '@/components/icons';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { useAppNavigation } from '@/navigation/types';

export function NoMeetingCard({ clubId }: { clubId: string }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <RowGroup>
      <ListRow
        icon={CalendarPlusIcon}
        title="Schedule a meeting"
        titleVariant="itemTitle"
        subtitle="Nothing is planned yet"
        trailingIcon={ChevronRightIcon}
        onPress={() => navigation.navigate('MeetingForm', { clubId })}
      />
    </RowGroup>
  );
}
