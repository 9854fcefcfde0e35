import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { Avatar } from '@/components/Avatar';
import { Chip } from '@/components/Chip';
import { Field } from '@/components/Field';
import { BookOpenIcon, CircleMinusIcon, UserIcon } from '@/components/icons';
import { SelectField } from '@/components/SelectField';
import { useSheet } from '@/components/sheet/SheetContext';
import { Row } from '@/components/Stack';
import { findBook, selectBooksByStatus } from '@/domain/books/selectBooks';
import { selectFinishedBooks } from '@/domain/books/selectHistory';
import { selectMembers, toPerson } from '@/domain/clubs/selectClub';
import { REMINDER_OPTIONS, type MeetingInput } from '@/domain/meetings/meetingInput';
import { findUpNext } from '@/domain/polls/selectPolls';
import { useClubContext } from '@/state/RuntimeContext';
import { ClubBookCover } from '../books/ClubBookCover';

const RECENT_BOOK_COUNT = 12;

export function HostField({ clubId }: { clubId: string }): ReactElement {
  const sheet = useSheet();
  const { records } = useClubContext(clubId);
  const { field } = useController<MeetingInput, 'hostId'>({ name: 'hostId' });
  const showOptions = (): void =>
    sheet.show({
      title: 'Host',
      options: selectMembers(records).map((member) => ({
        key: member.id,
        label: toPerson(member).name,
        leading: <Avatar person={toPerson(member)} size={32} />,
        isSelected: member.id === field.value,
        onPress: () => field.onChange(member.id),
      })),
    });
  return (
    <SelectField
      label="Host"
      icon={UserIcon}
      valueLabel={toPerson(records.member.get(field.value)).name}
      onPress={showOptions}
    />
  );
}

/** Offers the current read, the next one and the latest finished books. */
export function BookField({ clubId }: { clubId: string }): ReactElement {
  const sheet = useSheet();
  const { records } = useClubContext(clubId);
  const { field } = useController<MeetingInput, 'bookId'>({ name: 'bookId' });
  const selectedBook = findBook(records, field.value);

  function showOptions(): void {
    const recentBooks = selectFinishedBooks(records)
      .slice(0, RECENT_BOOK_COUNT)
      .map(({ book }) => book);
    const books = new Set([
      ...selectBooksByStatus(records).current,
      findUpNext(records)?.book,
      ...recentBooks,
      selectedBook,
    ]);
    sheet.show({
      title: 'Book',
      message:
        'The current read, the next one and recently finished books can be linked to a meeting.',
      options: [
        ...Array.from(books, (book) =>
          book === undefined
            ? false
            : {
                key: book.id,
                label: book.title,
                leading: <ClubBookCover clubId={clubId} book={book} size="tiny" />,
                isSelected: book === selectedBook,
                onPress: () => field.onChange(book.id),
              },
        ),
        {
          label: 'No book',
          icon: CircleMinusIcon,
          isSelected: !selectedBook,
          onPress: () => field.onChange(null),
        },
      ],
    });
  }

  return (
    <SelectField
      label="Book"
      isOptional
      icon={BookOpenIcon}
      valueLabel={selectedBook?.title ?? 'No book'}
      isEmpty={!selectedBook}
      onPress={showOptions}
    />
  );
}

export function RemindersField(): ReactElement {
  const { field } = useController<MeetingInput, 'reminderOffsetsMin'>({
    name: 'reminderOffsetsMin',
  });
  return (
    <Field label="Remind everyone before it starts">
      <Row wrap gap="xs">
        {REMINDER_OPTIONS.map(({ offsetMin, label }) => {
          const otherOffsets = field.value.filter((offset) => offset !== offsetMin);
          const isSelected = otherOffsets.length < field.value.length;
          return (
            <Chip
              key={offsetMin}
              role="checkbox"
              label={label}
              isSelected={isSelected}
              onPress={() =>
                field.onChange(isSelected ? otherOffsets : [...otherOffsets, offsetMin])
              }
            />
          );
        })}
      </Row>
    </Field>
  );
}
