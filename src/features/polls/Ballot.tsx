import type { ReactElement } from 'react';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { CircleCheckIcon, CloudUploadIcon, EllipsisIcon } from '@/components/icons';
import { DragListScreen } from '@/components/screen/DragListScreen';
import { Section } from '@/components/Section';
import { Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useAnnouncement } from '@/components/useAnnouncement';
import type { Book } from '@/domain/books/selectBooks';
import { formatDateTime } from '@/domain/formatDates';
import { isOwner } from '@/domain/permissions';
import { EMPTY_RANKING_MESSAGE } from '@/domain/polls/pollCommands';
import { findBallot, shuffleCandidates } from '@/domain/polls/selectBallots';
import type { Poll } from '@/domain/polls/selectPolls';
import { useAppNavigation } from '@/navigation/types';
import { useActions, useClubContext, useNow } from '@/state/RuntimeContext';
import { spacing } from '@/theme/dimensions';
import { reportErrors } from '../common/reportErrors';
import { SyncStatus } from '../common/SyncStatus';
import { useDiscardGuard } from '../common/useDiscardGuard';
import { RankedRow, UnrankedRow } from './BallotRows';
import { TurnoutSummary } from './TurnoutSummary';
import { BALLOT_UPLOAD_MESSAGES, useBallotUploadStatus } from './useBallotUploadStatus';
import { usePollControls } from './usePollControls';

const UPLOAD_BANNERS = {
  uploaded: { tone: 'success', icon: CircleCheckIcon },
  uploading: { tone: 'neutral', icon: CloudUploadIcon },
  delayed: { tone: 'warning', icon: CloudUploadIcon },
} as const;

type Props = {
  clubId: string;
  poll: Poll;
  /** The book ids of a ranking that differs from the submitted one, or `null`. */
  draft: string[] | null;
  onDraftChange: (draft: string[] | null) => void;
};

/** The screen of an open poll. */
export function Ballot({ clubId, poll, draft, onDraftChange }: Props): ReactElement {
  const navigation = useAppNavigation();
  const { submitBallot } = useActions();
  const context = useClubContext(clubId);
  const { records, userId } = context;
  const now = useNow();
  const controls = usePollControls(clubId, poll);
  const uploadStatus = useBallotUploadStatus(poll.id);
  useDiscardGuard(draft !== null);

  const findBooks = (bookIds: string[]): Book[] =>
    bookIds.flatMap((bookId) => records.book.get(bookId) ?? []);
  const savedIds = findBallot(records, poll.id, userId)?.submissions[0]?.ranking ?? [];
  const rankedIds = draft ?? savedIds;
  const ranking = findBooks(rankedIds);
  const unranked = findBooks(
    shuffleCandidates(poll, userId).filter((bookId) => !rankedIds.includes(bookId)),
  );
  const isSubmitted = draft === null && savedIds.length > 0;
  useAnnouncement(draft && ranking.map(({ title }, index) => `${index + 1}. ${title}`).join(', '));

  function changeRanking(books: Book[]): void {
    const bookIds = books.map(({ id }) => id);
    onDraftChange(bookIds.join() === savedIds.join() ? null : bookIds);
  }

  async function submitRanking(): Promise<void> {
    if (await reportErrors(submitBallot(clubId, poll.id, rankedIds))) onDraftChange(null);
  }

  const footer = isSubmitted ? (
    <>
      <Banner {...UPLOAD_BANNERS[uploadStatus]} message={BALLOT_UPLOAD_MESSAGES[uploadStatus]} />
      <Row wrap>
        {isOwner(context) && (
          <Button
            label="Close poll"
            variant="secondary"
            fill
            onPress={() => controls.confirmClose()}
          />
        )}
        <Button label="Done" fill onPress={() => navigation.goBack()} />
      </Row>
    </>
  ) : (
    <>
      {ranking.length === 0 && (
        <Text variant="caption" isCentered>
          {EMPTY_RANKING_MESSAGE}
        </Text>
      )}
      <Button
        label={savedIds.length > 0 ? 'Update ballot' : 'Submit ballot'}
        isDisabled={ranking.length === 0}
        onPress={submitRanking}
      />
    </>
  );

  return (
    <DragListScreen
      title="Rank the books"
      overline={
        poll.closesAt === null ? 'Open poll' : `Closes ${formatDateTime(poll.closesAt, now)}`
      }
      status={<SyncStatus />}
      actions={
        isOwner(context) && (
          <IconButton icon={EllipsisIcon} label="Poll options" onPress={controls.showMenu} />
        )
      }
      footer={footer}
      items={ranking}
      onReorder={changeRanking}
      renderItem={({ item, drag, isActive }) => (
        <RankedRow
          clubId={clubId}
          book={item}
          ranking={ranking}
          onChange={changeRanking}
          isActive={isActive}
          onDragStart={drag}
        />
      )}
      belowItems={
        <>
          {unranked.length > 0 && (
            <Section
              title={ranking.length > 0 ? 'Not ranked · tap to add' : 'Tap your first choice'}
            >
              {unranked.map((book) => (
                <UnrankedRow
                  key={book.id}
                  clubId={clubId}
                  book={book}
                  ranking={ranking}
                  onChange={changeRanking}
                />
              ))}
            </Section>
          )}
          <Text variant="caption" style={{ paddingTop: spacing.sm }}>
            If your first choice is out, your vote moves to your next. You can change your ballot
            until the poll closes, and other members aren't shown it.
          </Text>
        </>
      }
    >
      <TurnoutSummary clubId={clubId} pollId={poll.id} onRemind={controls.shareReminder} />
      {ranking.length > 0 && <Section title="Your ranking" />}
    </DragListScreen>
  );
}
