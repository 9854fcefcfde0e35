import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { CalendarDaysIcon, PlusIcon } from '@/components/icons';
import { RowGroupItem } from '@/components/RowGroup';
import { ListScreen } from '@/components/screen/ListScreen';
import { SectionToggle } from '@/components/Section';
import { partitionMeetings, selectMeetings, type Meeting } from '@/domain/meetings/selectMeetings';
import { useTabFrame } from '@/features/clubs/useTabFrame';
import { MeetingCard } from '@/features/meetings/MeetingCard';
import { PastMeetingRow } from '@/features/meetings/PastMeetingRow';
import { useAppNavigation, type TabProps } from '@/navigation/types';
import { useClubValue, useNow } from '@/state/RuntimeContext';
import { spacing } from '@/theme/dimensions';

type Item = { key: string } & (
  { type: 'upcoming' | 'past'; meeting: Meeting } | { type: 'toggle' }
);

export function MeetingsScreen({ route }: TabProps<'Meetings'>): ReactElement {
  const { clubId } = route.params;
  const navigation = useAppNavigation();
  const now = useNow();
  const meetings = useClubValue(clubId, selectMeetings);
  const { upcoming, past } = useMemo(() => partitionMeetings(meetings, now), [meetings, now]);
  const [showsPast, setShowsPast] = useState(false);
  const addAction = {
    label: 'New meeting',
    onPress: () => navigation.navigate('MeetingForm', { clubId }),
  };
  const frame = useTabFrame(clubId, { addAction: upcoming.length > 0 && addAction });

  const items: Item[] = upcoming.map((meeting) => ({ type: 'upcoming', key: meeting.id, meeting }));
  if (past.length > 0) items.push({ type: 'toggle', key: 'toggle' });
  if (showsPast)
    items.push(...past.map((meeting): Item => ({ type: 'past', key: meeting.id, meeting })));

  const renderItem = useCallback(
    ({ item }: { item: Item }) => {
      if (item.type === 'toggle') {
        return (
          <SectionToggle
            title={`Past meetings · ${past.length}`}
            isExpanded={showsPast}
            onToggle={() => setShowsPast(!showsPast)}
          />
        );
      }
      return item.type === 'upcoming' ? (
        <View style={styles.card}>
          <MeetingCard clubId={clubId} meeting={item.meeting} />
        </View>
      ) : (
        <RowGroupItem isFirst={item.meeting === past[0]} isLast={item.meeting === past.at(-1)}>
          <PastMeetingRow clubId={clubId} meeting={item.meeting} />
        </RowGroupItem>
      );
    },
    [clubId, past, showsPast],
  );

  return (
    <ListScreen {...frame} title="Meetings" items={items} renderItem={renderItem}>
      {upcoming.length === 0 && (
        <EmptyState
          icon={CalendarDaysIcon}
          title="No meetings scheduled"
          message="Pick a time and a place, and everyone can RSVP."
        >
          <Button {...addAction} icon={PlusIcon} />
        </EmptyState>
      )}
    </ListScreen>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.md },
});
