import type { ReactElement } from 'react';
import { Badge } from '@/components/Badge';
import { BookCover } from '@/components/BookCover';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { PencilIcon, SearchIcon, SearchXIcon } from '@/components/icons';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { SkeletonRows } from '@/components/SkeletonRows';
import { Column, Row } from '@/components/Stack';
import { useAnnouncement } from '@/components/useAnnouncement';
import { describeDuplicate } from '@/domain/books/describeDuplicate';
import { formatCount, joinDetails } from '@/domain/formatText';
import type { BookLookupResult } from '@/services/bookLookup/BookLookup';
import { useClubContext } from '@/state/RuntimeContext';
import type { BookSearch } from './useBookSearch';

type Props = {
  clubId: string;
  search: BookSearch;
  onSelect: (result: BookLookupResult) => void;
  onEnterManually: () => void;
};

export function SearchResults({ clubId, search, onSelect, onEnterManually }: Props): ReactElement {
  const context = useClubContext(clubId);
  const results = search.status === 'done' ? search.results : null;
  useAnnouncement(results && `${formatCount(results.length, 'book')} found`);

  return (
    <Column gap="md">
      {search.status === 'idle' && (
        <EmptyState
          icon={SearchIcon}
          title="Find the book"
          message="Search to fill in its cover and details."
        />
      )}
      {search.status === 'loading' && <SkeletonRows label="Searching" />}
      {results?.length === 0 && (
        <EmptyState
          icon={SearchXIcon}
          title="No books found"
          message="Check the spelling, or enter the details yourself."
        />
      )}
      {Boolean(results?.length) && (
        <RowGroup>
          {results?.map((result, index) => {
            const duplicateWarning = describeDuplicate(context, result);
            return (
              <ListRow
                key={index}
                title={result.title}
                titleVariant="itemTitle"
                subtitle={joinDetails(result.authors.join(', '), result.year)}
                leading={<BookCover title={result.title} uri={result.coverUrl} size="small" />}
                onPress={() => onSelect(result)}
              >
                {duplicateWarning && (
                  <Row>
                    <Badge label={duplicateWarning} tone="warning" />
                  </Row>
                )}
              </ListRow>
            );
          })}
        </RowGroup>
      )}
      <Button
        label="Enter manually"
        variant="secondary"
        icon={PencilIcon}
        onPress={onEnterManually}
      />
    </Column>
  );
}
