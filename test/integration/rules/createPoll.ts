import { getPollStatus } from '@/domain/polls/selectPolls';
import { TestClub } from '../../support/TestClub';
import { START_TIME, HOUR } from '../../support/TestDevice';

export const CLOSING_TIME = START_TIME + HOUR;

/** A poll on Dune, Kindred and Circe, proposed in that order. `memberNames` starts with Tom. */
export async function createPoll({
  closesAt = null as number | null,
  memberNames = ['Tom', 'Priya'],
} = {}) {
  const club = await TestClub.create(...memberNames);
  const [dune, kindred, circe] = await club.proposeBooks('Dune', 'Kindred', 'Circe');
  const pollId = await club.startPoll([circe, dune, kindred], closesAt);
  const getPoll = (device = club.owner) => device.getRecords(club.id).poll.get(pollId);
  return {
    club,
    maya: club.owner,
    tom: club.members[0],
    dune,
    kindred,
    circe,
    pollId,
    getPoll,
    getResult: (device = club.owner) => device.getRecords(club.id).pollResult.get(pollId),
    getStatus: (device = club.owner) =>
      getPollStatus(device.getRecords(club.id), getPoll(device), device.clock.now()),
  };
}
