import type { ReactElement } from 'react';
import { Chip } from '@/components/Chip';
import { SearchField } from '@/components/SearchField';
import { Column, Row } from '@/components/Stack';
import type { ProposalFilter, ProposalSort } from '@/domain/books/listProposals';
import { useUserId } from '@/state/RuntimeContext';

/** A list with more books than this gets a text filter. */
const LONG_LIST_LENGTH = 8;

const SORT_OPTIONS: { sort: ProposalSort; label: string }[] = [
  { sort: 'newest', label: 'Newest' },
  { sort: 'shortest', label: 'Shortest' },
  { sort: 'oldest', label: 'Oldest' },
];

type Props = {
  bookCount: number;
  filter: ProposalFilter;
  onChange: (filter: ProposalFilter) => void;
};

export function ProposalFilters({ bookCount, filter, onChange }: Props): ReactElement {
  const userId = useUserId();
  return (
    <Column gap="sm">
      {(bookCount > LONG_LIST_LENGTH || Boolean(filter.query)) && (
        <SearchField
          label="Filter proposals"
          placeholder="Filter by title or author"
          value={filter.query ?? ''}
          onChangeText={(query) => onChange({ ...filter, query })}
        />
      )}
      <Row wrap gap="xs">
        <Row wrap gap="xs" role="radiogroup" aria-label="Sort order" style={{ flexShrink: 1 }}>
          {SORT_OPTIONS.map(({ sort, label }) => (
            <Chip
              key={sort}
              role="radio"
              label={label}
              isSelected={filter.sort === sort}
              onPress={() => onChange({ ...filter, sort })}
            />
          ))}
        </Row>
        <Chip
          role="checkbox"
          label="Mine"
          isSelected={Boolean(filter.proposerId)}
          onPress={() => onChange({ ...filter, proposerId: filter.proposerId ? null : userId })}
        />
      </Row>
    </Column>
  );
}
