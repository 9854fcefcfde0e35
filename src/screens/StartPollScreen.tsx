import { useMemo, useState, type ReactElement } from 'react';
import { Button } from '@/components/Button';
import { RowGroupItem } from '@/components/RowGroup';
import { ListScreen } from '@/components/screen/ListScreen';
import { SearchField } from '@/components/SearchField';
import { Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { showToast } from '@/components/Toasts';
import { listProposals } from '@/domain/books/listProposals';
import { selectBooksByStatus } from '@/domain/books/selectBooks';
import {
  CANDIDATE_COUNT_MESSAGE,
  MAX_CANDIDATES,
  MIN_CANDIDATES,
} from '@/domain/polls/pollCommands';
import { CandidateRow } from '@/features/polls/CandidateRow';
import { ClosingTimeField } from '@/features/polls/ClosingTimeField';
import { reportErrors } from '@/features/common/reportErrors';
import { useDiscardGuard } from '@/features/common/useDiscardGuard';
import type { RouteProps } from '@/navigation/types';
import { createId } from '@/state/createId';
import { useActions, useClubValue } from '@/state/RuntimeContext';
import { spacing } from '@/theme/dimensions';

export function StartPollScreen({ route, navigation }: RouteProps<'StartPoll'>): ReactElement {
  const { clubId, bookId: preselectedId } = route.params;
  const { startPoll } = useActions();
  const { proposed } = useClubValue(clubId, selectBooksByStatus);
  const [pollId] = useState(createId);
  const [checkedIds, setCheckedIds] = useState(preselectedId ? [preselectedId] : []);
  const [closesAt, setClosesAt] = useState<number | null>(null);
  const [query, setQuery] = useState('');
  const markSaved = useDiscardGuard(
    closesAt !== null || checkedIds.some((id) => id !== preselectedId),
  );
  const items = useMemo(
    () =>
      listProposals(proposed, { sort: 'newest', query }).map((book) => ({
        type: 'book',
        key: book.id,
        book,
      })),
    [proposed, query],
  );
  // A checked book that someone withdraws meanwhile drops out of the selection.
  const selectedIds = checkedIds.filter((id) => proposed.some((book) => book.id === id));
  const areAllSelected = selectedIds.length === proposed.length;
  const canSelectAll = proposed.length <= MAX_CANDIDATES;
  const hasTooFew = selectedIds.length < MIN_CANDIDATES;

  function toggleBook(bookId: string): void {
    if (selectedIds.includes(bookId)) setCheckedIds(selectedIds.filter((id) => id !== bookId));
    else if (selectedIds.length < MAX_CANDIDATES) setCheckedIds([...selectedIds, bookId]);
    else showToast(`A poll has up to ${MAX_CANDIDATES} books`, { isError: true });
  }

  async function submitPoll(): Promise<void> {
    if (!(await reportErrors(startPoll(clubId, pollId, selectedIds, closesAt)))) return;
    markSaved();
    navigation.replace('Poll', { clubId, pollId });
  }

  return (
    <ListScreen
      title="Start ranked poll"
      titleMode="compact"
      backButton="close"
      items={items}
      renderItem={({ item: { book }, index }) => (
        <RowGroupItem isFirst={index === 0} isLast={index === items.length - 1}>
          <CandidateRow
            clubId={clubId}
            book={book}
            isSelected={selectedIds.includes(book.id)}
            onToggle={() => toggleBook(book.id)}
          />
        </RowGroupItem>
      )}
      footer={
        <>
          <Text variant="caption" isCentered>
            {selectedIds.length} selected · {CANDIDATE_COUNT_MESSAGE}
          </Text>
          <Button label="Start poll" isDisabled={hasTooFew} onPress={submitPoll} />
        </>
      }
    >
      <ClosingTimeField value={closesAt} onChange={setClosesAt} />
      <Row spread style={{ marginBottom: canSelectAll ? -spacing.md : 0 }}>
        <Text variant="overline" role="heading">
          Books in the poll
        </Text>
        {canSelectAll && (
          <Button
            label={areAllSelected ? 'Select none' : 'Select all'}
            variant="text"
            isCompact
            onPress={() => setCheckedIds(areAllSelected ? [] : proposed.map(({ id }) => id))}
          />
        )}
      </Row>
      {!canSelectAll && (
        <SearchField
          label="Filter proposals"
          placeholder="Filter by title or author"
          value={query}
          onChangeText={setQuery}
        />
      )}
      {items.length === 0 && <Text color="textSecondary">No matching proposals</Text>}
    </ListScreen>
  );
}
