import type { ReactElement } from 'react';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import {
  ArchiveRestoreIcon,
  BookOpenIcon,
  InfoIcon,
  ListOrderedIcon,
  TrophyIcon,
} from '@/components/icons';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/screen/Screen';
import { Section } from '@/components/Section';
import { Row } from '@/components/Stack';
import type { Book } from '@/domain/books/selectBooks';
import { formatPastDay } from '@/domain/formatDates';
import { describePollRecord } from '@/domain/polls/describePolls';
import { useClubValue, useNow } from '@/state/RuntimeContext';
import { BookHeader, getBookFrame } from '../books/BookHeader';
import { BookPitch } from '../books/BookTexts';
import { useBookControls } from '../books/useBookControls';
import { Byline } from '../members/Byline';

/** The screen of a book that is proposed or withdrawn. */
export function ProposalDetail({ clubId, book }: { clubId: string; book: Book }): ReactElement {
  const now = useNow();
  const controls = useBookControls(clubId, book);
  const { status, isInPoll, isOwner, canEdit } = controls;
  const pollRecord = useClubValue(clubId, (records) => describePollRecord(records, book.id, now));
  const isWithdrawn = status === 'withdrawn';

  const footer = isWithdrawn
    ? canEdit && (
        <Button label="Restore proposal" icon={ArchiveRestoreIcon} onPress={controls.restoreBook} />
      )
    : isOwner && (
        <Row wrap>
          <Button label="Pick directly" variant="secondary" fill onPress={controls.pickDirectly} />
          {!isInPoll && <Button label="Start ranked poll" fill onPress={controls.startPoll} />}
        </Row>
      );

  return (
    <Screen {...getBookFrame(book, controls)} footer={footer}>
      <BookHeader
        clubId={clubId}
        book={book}
        badge={
          isWithdrawn
            ? { label: 'Withdrawn' }
            : { label: isInPoll ? 'In the poll' : 'Proposed', tone: 'accent' }
        }
      />
      <Card>
        <Byline
          clubId={clubId}
          memberId={book.proposerId}
          detail={formatPastDay(book.createdAt, now)}
        />
        <BookPitch book={book} selectable />
      </Card>
      <Section title="Details">
        <RowGroup>
          <ListRow
            icon={pollRecord ? TrophyIcon : ListOrderedIcon}
            title={pollRecord ?? (isInPoll ? 'In its first poll' : 'Not in a poll yet')}
          />
          {book.isbn && <ListRow icon={BookOpenIcon} title={`ISBN ${book.isbn}`} />}
        </RowGroup>
      </Section>
      {isInPoll && canEdit && (
        <Banner
          icon={InfoIcon}
          message="While it's in the open poll, this book can't be withdrawn or deleted."
        />
      )}
    </Screen>
  );
}
