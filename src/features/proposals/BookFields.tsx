import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Banner } from '@/components/Banner';
import { FormTextField } from '@/components/FormTextField';
import { CircleAlertIcon } from '@/components/icons';
import { Column, Row } from '@/components/Stack';
import { BOOK_LIMITS, splitAuthors, type BookInput } from '@/domain/books/bookInput';
import { describeDuplicate } from '@/domain/books/describeDuplicate';
import { normalizeIsbn } from '@/domain/books/normalizeIsbn';
import { useClubContext } from '@/state/RuntimeContext';
import { CoverField } from './CoverField';

type Props = { clubId: string; bookId: string };

function DuplicateWarning({ clubId, bookId }: Props): ReactElement | null {
  const context = useClubContext(clubId);
  const [title, authors, isbn] = useWatch<BookInput, ['title', 'authors', 'isbn']>({
    name: ['title', 'authors', 'isbn'],
  });
  const warning = describeDuplicate(context, {
    id: bookId,
    title,
    authors: splitAuthors(authors),
    isbn: normalizeIsbn(isbn),
  });
  return warning ? <Banner tone="warning" icon={CircleAlertIcon} message={warning} /> : null;
}

export function BookFields({
  clubId,
  bookId,
  hasPitch,
}: Props & { hasPitch: boolean }): ReactElement {
  return (
    <>
      <CoverField clubId={clubId} bookId={bookId} />
      <FormTextField
        name="title"
        nextName="authors"
        label="Title"
        autoCapitalize="words"
        limit={BOOK_LIMITS.title}
      />
      <DuplicateWarning clubId={clubId} bookId={bookId} />
      <FormTextField
        name="authors"
        nextName={hasPitch ? 'pitch' : 'year'}
        label="Author"
        placeholder="Separate several with commas"
        isOptional
        autoCapitalize="words"
        autoCorrect={false}
        limit={BOOK_LIMITS.authors}
      />
      {hasPitch && (
        <FormTextField
          name="pitch"
          label="Pitch"
          placeholder="Why should the club read it?"
          isOptional
          minHeight={96}
          limit={BOOK_LIMITS.pitch}
        />
      )}
      <Row gap="md" align="flex-start">
        <Column fill>
          <FormTextField
            name="year"
            nextName="pageCount"
            label="Year"
            isOptional
            inputMode="numeric"
          />
        </Column>
        <Column fill>
          <FormTextField
            name="pageCount"
            nextName="isbn"
            label="Pages"
            isOptional
            inputMode="numeric"
          />
        </Column>
      </Row>
      <FormTextField
        name="isbn"
        label="ISBN"
        isOptional
        keyboardType="numbers-and-punctuation"
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
      />
    </>
  );
}
