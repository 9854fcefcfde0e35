import { SAVE_FAILED_MESSAGE } from '@/state/errorMessages';
import { buildBookInput, TestClub } from '../../support/TestClub';
import { TestDevice } from '../../support/TestDevice';
import {
  flushPromises,
  interceptCalls,
  listClubIds,
  listStorageKeys,
  listTitles,
  recordCalls,
  saveProposal,
} from './syncHelpers';

/**
 * Runs `task` and kills the app at the write after `writeCount`: that write and all later calls
 * never return. Restarts the app on the same storage, and resolves with `null` if it was not killed.
 */
async function killAndRestart(
  club: TestClub,
  device: TestDevice,
  writeCount: number,
  task: () => Promise<unknown>,
) {
  const { storage, cloudSync } = device;
  const { userId } = device.state;
  const lastWriteCount = storage.writeCount + writeCount;
  let isKilled = false;
  const guardWrite =
    <Argument>(write: (argument: Argument) => Promise<void>) =>
    (argument: Argument) => {
      isKilled ||= storage.writeCount === lastWriteCount;
      return isKilled ? new Promise<void>(() => {}) : write.call(storage, argument);
    };
  storage.setMany = guardWrite(storage.setMany);
  storage.removeMany = guardWrite(storage.removeMany);
  const { transport } = cloudSync;
  cloudSync.transport = (...args) => (isKilled ? new Promise(() => {}) : transport(...args));
  void task();
  await flushPromises();
  if (!isKilled) return null;

  const restarted = new TestDevice(club.cloud, userId, club.clock);
  storage.values.forEach((value, key) => restarted.storage.values.set(key, value));
  await (await restarted.launch()).sync();
  return restarted;
}

describe('an app that is killed between any two storage writes', () => {
  it('loses no acknowledged edit and no pulled record', async () => {
    let writeCount = 0;
    for (; ; writeCount++) {
      const club = await TestClub.create('Tom');
      const tom = club.members[0]!;
      club.cloud.pageSize = 1;
      await tom.goOffline();
      await club.proposeBooks('A', 'B', 'C');
      const acknowledgedTitles = ['A', 'B', 'C'];

      const restarted = await killAndRestart(club, tom, writeCount, async () => {
        for (const title of ['D', 'E']) {
          await saveProposal(tom, club.id, title);
          acknowledgedTitles.push(title);
          await tom.goOnline();
        }
      });
      if (!restarted) break;
      await club.owner.sync();

      expect(listTitles(restarted, club.id)).toEqual(acknowledgedTitles);
      expect(listTitles(club.owner, club.id)).toEqual(acknowledgedTitles);
    }
    expect(writeCount).toBeGreaterThanOrEqual(7);
  });

  it('finishes removing a deleted club, and does not recreate it', async () => {
    let writeCount = 0;
    for (; ; writeCount++) {
      const club = await TestClub.create();
      await club.owner.goOffline();
      await saveProposal(club.owner, club.id, 'Dune');
      club.cloud.deleteZone('maya', club.id);

      const restarted = await killAndRestart(club, club.owner, writeCount, () =>
        club.owner.goOnline(),
      );
      if (!restarted) break;

      expect(listStorageKeys(restarted, club.id)).toEqual([]);
      expect(Object.keys(restarted.state.removalNotices)).toEqual([club.id]);
      expect(club.cloud.zones).toEqual({});
    }
    expect(writeCount).toBe(3);
  });
});

describe('a local write', () => {
  it("stores an edit and its queue position in one key of the account's namespace", async () => {
    const club = await TestClub.create();
    await club.owner.goOffline();
    const setMany = jest.spyOn(club.owner.storage, 'setMany');

    const bookId = await saveProposal(club.owner, club.id, 'Dune');
    await flushPromises();

    const key = `record/maya/${club.id}/book.${bookId}`;
    expect(setMany.mock.calls).toEqual([[{ [key]: expect.any(String) }]]);
    expect(JSON.parse(club.owner.storage.values.get(key)!)).toMatchObject({
      record: { data: { title: 'Dune' } },
      version: null,
      sequence: expect.any(Number),
    });
  });

  it('rejects with a message and changes nothing when storage fails', async () => {
    const club = await TestClub.create();
    club.owner.storage.remainingWriteCount = 0;

    await expect(saveProposal(club.owner, club.id, 'Dune')).rejects.toThrow(SAVE_FAILED_MESSAGE);

    expect([listTitles(club.owner, club.id), club.owner.state.queuedChangeCount]).toEqual([[], 0]);
  });

  it('succeeds when the same input is submitted again after a failure', async () => {
    const { owner, id } = await TestClub.create();
    const submitForm = () => owner.actions.proposeBook(id, 'book-1', buildBookInput('Dune'));
    owner.storage.remainingWriteCount = 0;
    await expect(submitForm()).rejects.toThrow();
    owner.storage.remainingWriteCount = Infinity;

    await submitForm();

    expect(listTitles(owner, id)).toEqual(['Dune']);
  });

  it('does not occur in a sync with no change', async () => {
    const club = await TestClub.create('Tom');
    await club.proposeBook('Dune');
    const { writeCount } = club.owner.storage;
    const { zones } = club.owner.state;

    await club.owner.sync();

    expect(club.owner.storage.writeCount).toBe(writeCount);
    expect(club.owner.state.zones).toBe(zones);
  });

  it('does not occur when a pull repeats known records', async () => {
    const club = await TestClub.create('Tom');
    await club.proposeBook('Dune');
    const { writeCount } = club.owner.storage;
    interceptCalls(club.owner, 'pullChanges', async () =>
      club.cloud.pullChanges('maya', club.id, null),
    );

    await club.owner.sync();

    expect(club.owner.storage.writeCount).toBe(writeCount);
  });
});

describe('a corrupt stored value', () => {
  async function launchWithCorruptBook(value: string) {
    const club = await TestClub.create();
    const [dune] = await club.proposeBooks('Dune', 'Kindred');
    await club.owner.goOffline();
    club.owner.storage.values.set(listStorageKeys(club.owner, dune!)[0]!, value);
    await club.owner.launch();
    return club;
  }

  it.each(['{"record":', 'null', '7', '{"record":{}}', '{"record":null}'])(
    'hides no other entry: %s',
    async (value) => {
      const { owner, id } = await launchWithCorruptBook(value);

      expect([listTitles(owner, id), owner.state.queuedChangeCount]).toEqual([['Kindred'], 0]);
    },
  );

  it('is restored from the cloud, even after another restart', async () => {
    const { owner, id } = await launchWithCorruptBook('{');
    await owner.launch();

    await owner.goOnline();

    expect(listTitles(owner, id)).toEqual(['Dune', 'Kindred']);
  });

  it('causes only one full download if the cloud has no copy', async () => {
    const { owner, id } = await TestClub.create();
    owner.storage.values.set(`record/maya/${id}/book.unknown`, '{');
    await (await owner.launch()).sync();
    const pulls = recordCalls(owner, 'pullChanges');

    await (await owner.launch()).sync();

    expect(pulls[0]![2]).toEqual(expect.any(String));
  });

  it("does not stop the app when it is a zone's state or the notices", async () => {
    const { owner, id } = await TestClub.create();
    owner.storage.values.set(`zone/maya/${id}/`, '{"token":7');
    owner.storage.values.set('notices/maya', '"text"');

    await (await owner.launch()).sync();

    expect(listClubIds(owner)).toEqual([id]);
    expect([owner.state.syncOutcome, owner.state.removalNotices]).toEqual(['synced', {}]);
  });

  it('is distinct from unreadable storage, which fails the launch until a retry', async () => {
    const { owner, id } = await TestClub.create();
    const getAllKeys = jest.spyOn(owner.storage, 'getAllKeys').mockRejectedValue(new Error('I/O'));
    await (await owner.launch()).sync();
    expect(owner.state.accountStatus).toBe('failed');
    getAllKeys.mockRestore();

    await owner.sync();

    expect(listClubIds(owner)).toEqual([id]);
  });
});
