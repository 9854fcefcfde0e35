import type { ReactElement } from 'react';
import { Banner } from '@/components/Banner';
import { CloudOffIcon } from '@/components/icons';
import { SearchField } from '@/components/SearchField';
import type { BookFormSearch } from './useBookFormSearch';

export function BookSearchField({
  isOnline,
  showsResults,
  query,
  search,
  changeQuery,
  retrySearch,
}: BookFormSearch): ReactElement {
  return (
    <>
      <SearchField
        label="Search for a book"
        placeholder="Search by title, author or ISBN"
        autoFocus={showsResults}
        readOnly={!isOnline}
        aria-disabled={!isOnline}
        hint={isOnline ? undefined : 'Lookup needs a connection; enter details manually'}
        value={query}
        onChangeText={changeQuery}
      />
      {search.status === 'failed' && (
        <Banner
          tone="warning"
          icon={CloudOffIcon}
          message="Couldn't reach book search"
          action={{ label: 'Try again', onPress: retrySearch }}
        />
      )}
    </>
  );
}
