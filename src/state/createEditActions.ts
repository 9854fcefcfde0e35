import {
  deleteBook,
  proposeBook,
  restoreBook,
  updateBook,
  withdrawBook,
} from '@/domain/books/bookCommands';
import { rateBook } from '@/domain/books/ratings';
import * as readingCommands from '@/domain/books/readingCommands';
import { createClub, joinClub, setDisplayName, updateClub } from '@/domain/clubs/clubCommands';
import type { ClubInput } from '@/domain/clubs/clubInput';
import { findKnownDisplayName, getMembershipStatus } from '@/domain/clubs/selectClub';
import type { CommandContext } from '@/domain/CommandContext';
import * as meetingCommands from '@/domain/meetings/meetingCommands';
import { createNote, deleteNote, updateNote } from '@/domain/notes/noteCommands';
import {
  createPrompt,
  deletePrompt,
  reorderPrompts,
  updatePrompt,
} from '@/domain/notes/promptCommands';
import { assertMember } from '@/domain/permissions';
import {
  cancelPoll,
  closePoll,
  setPollClosingTime,
  startPoll,
  submitBallot,
} from '@/domain/polls/pollCommands';
import type { Change } from '@/domain/records/Change';
import { assertRule, UserFacingError } from '@/domain/UserFacingError';
import { writeCommand } from '@/sync/SyncScope';
import { SAVE_FAILED_MESSAGE } from './errorMessages';
import type { SessionManager } from './SessionManager';
import type { AppStore } from './store';

/** The commands that require membership. Each becomes an action that takes `clubId` first. */
const memberCommands = {
  updateClub,
  setDisplayName,
  proposeBook,
  updateBook,
  withdrawBook,
  restoreBook,
  deleteBook,
  rateBook,
  ...readingCommands,
  startPoll,
  setPollClosingTime,
  closePoll,
  cancelPoll,
  submitBallot,
  ...meetingCommands,
  createNote,
  updateNote,
  deleteNote,
  createPrompt,
  updatePrompt,
  deletePrompt,
  reorderPrompts,
};

type MemberActions = {
  [Name in keyof typeof memberCommands]: (typeof memberCommands)[Name] extends (
    context: CommandContext,
    ...args: infer Args
  ) => Change[]
    ? (clubId: string, ...args: Args) => Promise<void>
    : never;
};

/** Actions that work offline. Each resolves once its changes are in local storage. */
export type EditActions = MemberActions & {
  createClub(clubId: string, input: ClubInput): Promise<void>;
  /** Joins a club whose zone the account can already access. */
  joinClub(clubId: string): Promise<void>;
};

export function createEditActions(sessions: SessionManager, store: AppStore): EditActions {
  async function runCommand(
    clubId: string,
    command: (context: CommandContext) => Change[],
  ): Promise<void> {
    try {
      await writeCommand(sessions.getSession(), clubId, command);
    } catch (error) {
      throw error instanceof UserFacingError
        ? error
        : new UserFacingError(SAVE_FAILED_MESSAGE, { cause: error });
    }
    void sessions.sync();
  }

  function getDisplayName({ userId }: CommandContext): string {
    return findKnownDisplayName(Object.values(store.getState().zones), userId);
  }

  const memberActions = Object.fromEntries(
    Object.entries(memberCommands).map(([name, command]) => [
      name,
      (clubId: string, ...args: unknown[]) =>
        runCommand(clubId, (context) => {
          assertMember(context);
          return Reflect.apply(command, undefined, [context, ...args]);
        }),
    ]),
  ) as MemberActions;

  return {
    ...memberActions,
    createClub: (clubId, input) =>
      runCommand(clubId, (context) => createClub(context, clubId, input, getDisplayName(context))),
    joinClub: (clubId) =>
      runCommand(clubId, (context) => {
        assertRule(
          getMembershipStatus(context.records, context.userId) !== 'hidden',
          'This invitation is no longer valid',
        );
        return joinClub(context, getDisplayName(context));
      }),
  };
}
