import { useCallback, useState, type ReactElement } from 'react';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { BookCheckIcon, CalendarDaysIcon, PlusIcon, TrophyIcon } from '@/components/icons';
import { ListScreen } from '@/components/screen/ListScreen';
import { SegmentedControl } from '@/components/SegmentedControl';
import { useIsOwner } from '@/features/clubs/useIsOwner';
import { useTabFrame } from '@/features/clubs/useTabFrame';
import { HistoryRow } from '@/features/history/HistoryRow';
import { HistoryTotals } from '@/features/history/HistoryTotals';
import {
  useHistoryItems,
  type HistoryItem,
  type HistoryView,
} from '@/features/history/useHistoryItems';
import { useAppNavigation, type TabProps } from '@/navigation/types';

const VIEW_OPTIONS: { value: HistoryView; label: string }[] = [
  { value: 'books', label: 'Books' },
  { value: 'meetings', label: 'Meetings' },
  { value: 'polls', label: 'Polls' },
];

const EMPTY_STATES = {
  books: {
    icon: BookCheckIcon,
    title: 'No finished books yet',
    message: 'Each book the club finishes is kept here, with its ratings and notes.',
  },
  meetings: {
    icon: CalendarDaysIcon,
    title: 'No past meetings',
    message: 'A meeting is kept here once it has ended.',
  },
  polls: {
    icon: TrophyIcon,
    title: 'No past polls',
    message: "Each poll's result is kept here, round by round.",
  },
};

export function HistoryScreen({
  route,
  navigation: tabNavigation,
}: TabProps<'History'>): ReactElement {
  const { clubId } = route.params;
  const navigation = useAppNavigation();
  const isOwner = useIsOwner(clubId);
  const [view, setView] = useState<HistoryView>('books');
  const items = useHistoryItems(clubId, view);
  const addAction = {
    label: 'Add a past read',
    onPress: () => navigation.navigate('BookForm', { clubId, isPastRead: true }),
  };
  const offersAddInEmptyState = isOwner && view === 'books' && items.length === 0;
  const frame = useTabFrame(clubId, { addAction: isOwner && !offersAddInEmptyState && addAction });
  const renderItem = useCallback(
    ({ item }: { item: HistoryItem }) => <HistoryRow clubId={clubId} item={item} />,
    [clubId],
  );
  const relatedTab = view === 'meetings' ? 'Meetings' : 'Proposals';

  return (
    <ListScreen {...frame} title="History" items={items} renderItem={renderItem}>
      <HistoryTotals clubId={clubId} />
      <SegmentedControl label="History of" options={VIEW_OPTIONS} value={view} onChange={setView} />
      {items.length === 0 && (
        <EmptyState {...EMPTY_STATES[view]}>
          {offersAddInEmptyState ? (
            <Button {...addAction} variant="secondary" icon={PlusIcon} />
          ) : (
            <Button
              label={`See ${relatedTab.toLowerCase()}`}
              variant="secondary"
              onPress={() => tabNavigation.navigate(relatedTab, { clubId })}
            />
          )}
        </EmptyState>
      )}
    </ListScreen>
  );
}
