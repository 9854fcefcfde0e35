import { toMeetingInput } from '@/domain/meetings/meetingInput';
import { UserFacingError } from '@/domain/UserFacingError';
import { buildBookInput, TestClub } from '../../support/TestClub';
import { DAY, START_TIME, type TestDevice } from '../../support/TestDevice';

const ROLES = ['owner', 'author', 'host', 'member'] as const;

/** Tom is the author of every record. Priya hosts the meeting that he scheduled. */
async function createFixture() {
  const club = await TestClub.create('Tom', 'Priya', 'Sam');
  const { id, owner } = club;
  const [author, host, member] = club.members;
  const proposeBook = (title: string) => club.proposeBook(title, {}, author);
  const [finishedId, currentId, proposalId, withdrawnId] = [
    await proposeBook('Beloved'),
    await proposeBook('Circe'),
    await proposeBook('Dune'),
    await proposeBook('Emma'),
  ];
  await owner.actions.chooseBook(id, finishedId);
  await owner.actions.chooseBook(id, currentId, { finishCurrent: true });
  await author.actions.withdrawBook(id, withdrawnId);
  await author.actions.createNote(id, currentId, 'note', { text: 'Note', isPrivate: false });
  await author.actions.createPrompt(id, currentId, 'prompt', 'Why?');
  const meetingId = await club.scheduleMeeting({ hostId: 'priya' }, author);
  const candidateIds = await club.proposeBooks('Kindred', 'Piranesi');
  return {
    club,
    id,
    finishedId,
    currentId,
    proposalId,
    withdrawnId,
    meetingId,
    candidateIds,
    devices: { owner, author, host, member },
    noteRef: { bookId: currentId, id: 'note', isPrivate: false },
    meetingInput: toMeetingInput(owner.getRecords(id).meeting.get(meetingId)),
  };
}

type Fixture = Awaited<ReturnType<typeof createFixture>>;
type Requests = Record<
  string,
  (actions: TestDevice['actions'], fixture: Fixture) => Promise<unknown>
>;

const startPoll = ({ club, candidateIds }: Fixture) => club.startPoll(candidateIds);
const bookInput = buildBookInput('Middlemarch');

const ownerRequests: Requests = {
  updateClub: (actions, { id }) => actions.updateClub(id, { name: 'Readers', description: '' }),
  deleteClub: (actions, { id }) => actions.deleteClub(id, 'Tuesday Readers'),
  inviteMember: (actions, { id }) => actions.inviteMember(id),
  removeMember: (actions, { id }) => actions.removeMember(id, 'sam'),
  chooseBook: (actions, { id, proposalId }) => actions.chooseBook(id, proposalId),
  finishBook: (actions, { id, currentId }) => actions.finishBook(id, currentId),
  undoFinishBook: (actions, { id, finishedId }) => actions.undoFinishBook(id, finishedId),
  returnBookToProposals: (actions, { id, currentId }) =>
    actions.returnBookToProposals(id, currentId),
  setFinishDate: (actions, { id, finishedId }) =>
    actions.setFinishDate(id, finishedId, START_TIME - DAY),
  addPastBook: (actions, { id }) => actions.addPastBook(id, 'past', bookInput, START_TIME),
  'deleteBook on the current read': (actions, { id, currentId }) =>
    actions.deleteBook(id, currentId),
  'deleteBook on a finished book': (actions, { id, finishedId }) =>
    actions.deleteBook(id, finishedId),
  startPoll: (actions, { id, candidateIds }) => actions.startPoll(id, 'poll', candidateIds, null),
  setPollClosingTime: async (actions, fixture) =>
    actions.setPollClosingTime(fixture.id, await startPoll(fixture), START_TIME + DAY),
  closePoll: async (actions, fixture) => actions.closePoll(fixture.id, await startPoll(fixture)),
  cancelPoll: async (actions, fixture) => actions.cancelPoll(fixture.id, await startPoll(fixture)),
};

const authorRequests: Requests = {
  updateBook: (actions, { id, proposalId }) => actions.updateBook(id, proposalId, bookInput),
  withdrawBook: (actions, { id, proposalId }) => actions.withdrawBook(id, proposalId),
  restoreBook: (actions, { id, withdrawnId }) => actions.restoreBook(id, withdrawnId),
  deleteBook: (actions, { id, proposalId }) => actions.deleteBook(id, proposalId),
  updateNote: (actions, { id, noteRef }) =>
    actions.updateNote(id, noteRef, { text: 'Edited', isPrivate: false }),
  deleteNote: (actions, { id, noteRef }) => actions.deleteNote(id, noteRef),
  updatePrompt: (actions, { id, currentId }) =>
    actions.updatePrompt(id, currentId, 'prompt', 'How?'),
  deletePrompt: (actions, { id, currentId }) => actions.deletePrompt(id, currentId, 'prompt'),
};

const hostRequests: Requests = {
  updateMeeting: (actions, { id, meetingId, meetingInput }) =>
    actions.updateMeeting(id, meetingId, { ...meetingInput, location: 'Park' }),
  deleteMeeting: (actions, { id, meetingId }) => actions.deleteMeeting(id, meetingId),
};

const memberRequests: Requests = {
  setDisplayName: (actions, { id }) => actions.setDisplayName(id, 'Alex'),
  proposeBook: (actions, { id }) => actions.proposeBook(id, 'book', bookInput),
  rateBook: (actions, { id, finishedId }) => actions.rateBook(id, finishedId, 4),
  submitBallot: async (actions, fixture) =>
    actions.submitBallot(fixture.id, await startPoll(fixture), fixture.candidateIds),
  createMeeting: (actions, { id, meetingInput }) =>
    actions.createMeeting(id, 'meeting', meetingInput),
  answerMeeting: (actions, { id, meetingId }) => actions.answerMeeting(id, meetingId, 'going'),
  createNote: (actions, { id, finishedId }) =>
    actions.createNote(id, finishedId, 'new', { text: 'Note', isPrivate: false }),
  createPrompt: (actions, { id, currentId }) => actions.createPrompt(id, currentId, 'new', 'Who?'),
  reorderPrompts: (actions, { id, currentId }) => actions.reorderPrompts(id, currentId, ['prompt']),
};

/** Sends `request` once per role, each time to a new club. */
async function listAllowedRoles(request: Requests[string], refusal: RegExp) {
  const allowedRoles: string[] = [];
  for (const role of ROLES) {
    const fixture = await createFixture();
    try {
      await request(fixture.devices[role].actions, fixture);
      allowedRoles.push(role);
    } catch (error) {
      if (!(error instanceof UserFacingError && refusal.test(error.message))) throw error;
    }
  }
  return allowedRoles;
}

describe('permissions', () => {
  it.each(Object.entries(ownerRequests))('allow %s only to the owner', async (_name, request) => {
    expect(await listAllowedRoles(request, /club's owner|your own/)).toEqual(['owner']);
  });

  it.each(Object.entries(authorRequests))(
    'allow %s to the owner and the author',
    async (_name, request) => {
      expect(await listAllowedRoles(request, /your own/)).toEqual(['owner', 'author']);
    },
  );

  it.each(Object.entries(hostRequests))(
    'allow %s to the owner and the host',
    async (_name, request) => {
      expect(await listAllowedRoles(request, /Only the host/)).toEqual(['owner', 'host']);
    },
  );

  it.each(Object.entries(memberRequests))('allow %s to every member', async (_name, request) => {
    expect(await listAllowedRoles(request, /member/)).toEqual(ROLES);
  });

  it('allow only the author to make a note private', async () => {
    const request: Requests[string] = (actions, { id, noteRef }) =>
      actions.updateNote(id, noteRef, { text: 'Note', isPrivate: true });
    expect(await listAllowedRoles(request, /Only its author|your own/)).toEqual(['author']);
  });

  it('allow everyone except the owner to leave', async () => {
    expect(
      await listAllowedRoles((actions, { id }) => actions.leaveClub(id), /can't leave/),
    ).toEqual(['author', 'host', 'member']);
  });

  it.each(Object.entries(memberRequests))(
    'refuse %s to a removed member',
    async (_name, request) => {
      const fixture = await createFixture();
      await fixture.devices.owner.actions.removeMember(fixture.id, 'sam');
      await fixture.club.syncAll();
      await expect(request(fixture.devices.member.actions, fixture)).rejects.toThrow(
        'no longer a member',
      );
    },
  );
});
