import { toBookInput } from '../../src/domain/books/bookInput';
import { selectBooksByStatus, type BookStatus } from '../../src/domain/books/selectBooks';
import { getNewMeetingInput } from '../../src/domain/meetings/meetingInput';
import { listNotes } from '../../src/domain/notes/selectNotes';
import { selectPolls } from '../../src/domain/polls/selectPolls';
import { listValues } from '../../src/domain/records/ZoneRecords';
import { selectPrivateZone } from '../../src/state/selectors';
import { HOUR, type TestDevice } from '../support/TestDevice';
import { PRIVATE_TEXT_PREFIX } from './Oracle';
import type { Random } from './Random';

/** `run` returns `undefined` when the device has nothing to apply the step to. */
export type Step = { name: string; weight: number; run: () => Promise<unknown> | undefined };

/** The edits that the user of `app` can attempt, with arguments drawn from what that device shows. */
export function listUserActions(app: TestDevice, clubId: string, random: Random): Step[] {
  const { actions, state } = app;
  const { userId } = state;
  const records = app.getRecords(clubId);
  const now = app.clock.now();
  const createId = () => random.nextId();
  const createText = () => `text ${random.nextInteger(1e6)}`;
  const listBookIds = (status: BookStatus) =>
    selectBooksByStatus(records)[status].map(({ id }) => id);
  const pickBookId = (status: BookStatus) => random.pickItem(listBookIds(status)) ?? '';
  const createClosingTime = () =>
    random.nextBoolean() ? now + random.nextInteger(2 * HOUR) : null;
  const createBookInput = () => ({
    ...toBookInput({ title: createText(), pitch: createText() }),
    ...(random.nextBoolean(0.3) && {
      coverPhoto: { imageId: createId(), dataUri: `data:image/jpeg;base64,${createId()}` },
    }),
  });
  const createMeetingInput = () => ({
    ...getNewMeetingInput({ records, userId }, now),
    startsAt: now + random.nextInteger(48 * HOUR),
    location: createText(),
  });
  const createNoteInput = () =>
    random.nextBoolean()
      ? { text: `${PRIVATE_TEXT_PREFIX}${userId} ${createText()}`, isPrivate: true }
      : { text: createText(), isPrivate: false };

  // Most edits address the first books, so that devices often write the same record.
  const bookId = random.pickItem([...records.book.keys()].sort().slice(0, 3)) ?? '';
  const meetingId = random.pickItem(records.meeting.keys()) ?? '';
  const { id: pollId = '', candidateBookIds = [] } = selectPolls(records)[0] ?? {};
  const promptIds = listValues(records.prompt.get(bookId)).map(({ id }) => id);
  const promptId = random.pickItem(promptIds) ?? '';
  const note = random.pickItem(
    listNotes(records.note.get(bookId), selectPrivateZone(state).privateNote.get(bookId)),
  );

  const memberActions: Record<string, [number, Step['run']]> = {
    setDisplayName: [1, () => actions.setDisplayName(clubId, createText())],
    proposeBook: [3, () => actions.proposeBook(clubId, createId(), createBookInput())],
    updateBook: [4, () => actions.updateBook(clubId, bookId, createBookInput())],
    withdrawBook: [1, () => actions.withdrawBook(clubId, pickBookId('proposed'))],
    restoreBook: [1, () => actions.restoreBook(clubId, pickBookId('withdrawn'))],
    deleteBook: [1, () => actions.deleteBook(clubId, pickBookId('proposed'))],
    rateBook: [3, () => actions.rateBook(clubId, bookId, random.nextInteger(6) || null)],
    submitBallot: [
      8,
      () =>
        actions.submitBallot(
          clubId,
          pollId,
          random.pickItems(candidateBookIds, 1 + random.nextInteger(3)),
        ),
    ],
    createMeeting: [1, () => actions.createMeeting(clubId, createId(), createMeetingInput())],
    updateMeeting: [2, () => actions.updateMeeting(clubId, meetingId, createMeetingInput())],
    deleteMeeting: [1, () => actions.deleteMeeting(clubId, meetingId)],
    answerMeeting: [
      3,
      () =>
        actions.answerMeeting(
          clubId,
          meetingId,
          random.pickItem(['going', 'maybe', 'no'] as const)!,
        ),
    ],
    createNote: [4, () => actions.createNote(clubId, bookId, createId(), createNoteInput())],
    updateNote: [4, () => note && actions.updateNote(clubId, note, createNoteInput())],
    deleteNote: [1, () => note && actions.deleteNote(clubId, note)],
    createPrompt: [2, () => actions.createPrompt(clubId, bookId, createId(), createText())],
    updatePrompt: [1, () => actions.updatePrompt(clubId, bookId, promptId, createText())],
    deletePrompt: [1, () => actions.deletePrompt(clubId, bookId, promptId)],
    reorderPrompts: [
      1,
      () => actions.reorderPrompts(clubId, bookId, random.pickItems(promptIds, Infinity)),
    ],
  };
  const ownerActions: typeof memberActions = {
    updateClub: [1, () => actions.updateClub(clubId, { name: createText(), description: '' })],
    startPoll: [
      10,
      () =>
        actions.startPoll(
          clubId,
          createId(),
          random.pickItems(listBookIds('proposed'), 3),
          createClosingTime(),
        ),
    ],
    setPollClosingTime: [2, () => actions.setPollClosingTime(clubId, pollId, createClosingTime())],
    closePoll: [4, () => actions.closePoll(clubId, pollId)],
    cancelPoll: [1, () => actions.cancelPoll(clubId, pollId)],
    chooseBook: [
      4,
      () =>
        actions.chooseBook(clubId, pickBookId('proposed'), {
          finishCurrent: random.nextBoolean(0.2),
        }),
    ],
    finishBook: [1, () => actions.finishBook(clubId, pickBookId('current'))],
    undoFinishBook: [1, () => actions.undoFinishBook(clubId, pickBookId('finished'))],
    returnBookToProposals: [1, () => actions.returnBookToProposals(clubId, pickBookId('current'))],
  };
  const isOwner = records.club.get(clubId)?.ownerId === userId;
  return Object.entries({ ...memberActions, ...(isOwner && ownerActions) }).map(
    ([name, [weight, run]]) => ({ name, weight, run }),
  );
}
