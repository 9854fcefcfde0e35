import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { PlusIcon, SearchXIcon } from '@/components/icons';
import { ListScreen } from '@/components/screen/ListScreen';
import { SectionToggle } from '@/components/Section';
import { listProposals, type ProposalFilter } from '@/domain/books/listProposals';
import { selectBooksByStatus, type Book } from '@/domain/books/selectBooks';
import { formatCount } from '@/domain/formatText';
import { useTabFrame } from '@/features/clubs/useTabFrame';
import { StartPollButton } from '@/features/polls/StartPollButton';
import { ProposalCard } from '@/features/proposals/ProposalCard';
import { ProposalFilters } from '@/features/proposals/ProposalFilters';
import { useAppNavigation, type TabProps } from '@/navigation/types';
import { useClubValue } from '@/state/RuntimeContext';

type Item =
  { type: 'book'; key: string; book: Book } | { type: 'toggle'; key: string; count: number };

const NO_FILTER: ProposalFilter = { sort: 'newest' };

export function ProposalsScreen({ route }: TabProps<'Proposals'>): ReactElement {
  const { clubId } = route.params;
  const navigation = useAppNavigation();
  const { proposed, withdrawn } = useClubValue(clubId, selectBooksByStatus);
  const [filter, setFilter] = useState(NO_FILTER);
  const [showsWithdrawn, setShowsWithdrawn] = useState(false);
  const addAction = {
    label: 'Propose a book',
    onPress: () => navigation.navigate('BookForm', { clubId }),
  };
  const frame = useTabFrame(clubId, {
    addAction: proposed.length > 0 && addAction,
    detail: proposed.length > 0 && formatCount(proposed.length, 'book'),
  });

  const items = useMemo((): Item[] => {
    const toItems = (books: Book[]): Item[] =>
      listProposals(books, proposed.length > 0 ? filter : NO_FILTER).map((book) => ({
        type: 'book',
        key: book.id,
        book,
      }));
    const withdrawnItems = toItems(withdrawn);
    if (withdrawnItems.length === 0) return toItems(proposed);
    return [
      ...toItems(proposed),
      { type: 'toggle', key: 'toggle', count: withdrawnItems.length },
      ...(showsWithdrawn ? withdrawnItems : []),
    ];
  }, [proposed, withdrawn, filter, showsWithdrawn]);

  const renderItem = useCallback(
    ({ item }: { item: Item }) =>
      item.type === 'book' ? (
        <ProposalCard clubId={clubId} book={item.book} />
      ) : (
        <SectionToggle
          title={`Withdrawn · ${item.count}`}
          isExpanded={showsWithdrawn}
          onToggle={() => setShowsWithdrawn(!showsWithdrawn)}
        />
      ),
    [clubId, showsWithdrawn],
  );

  return (
    <ListScreen {...frame} title="Proposals" items={items} renderItem={renderItem}>
      {proposed.length === 0 ? (
        <EmptyState
          title="No proposals — add the first book"
          message="Everyone adds the books they'd like to read, then the club ranks them."
        >
          <Button {...addAction} icon={PlusIcon} />
        </EmptyState>
      ) : (
        <>
          <ProposalFilters bookCount={proposed.length} filter={filter} onChange={setFilter} />
          <StartPollButton clubId={clubId} />
          {items[0]?.type !== 'book' && (
            <EmptyState
              icon={SearchXIcon}
              title="No matching proposals"
              message={
                filter.query
                  ? 'Try another title or author.'
                  : 'None of the open proposals is yours.'
              }
            >
              <Button
                label="Show all"
                variant="secondary"
                onPress={() => setFilter({ sort: filter.sort })}
              />
            </EmptyState>
          )}
        </>
      )}
    </ListScreen>
  );
}
