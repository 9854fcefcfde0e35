import { createBatchedStorage, MAX_BATCH_SIZE } from '@/services/storage/createBatchedStorage';
import { Replica } from '@/sync/Replica';
import { MemoryStorage } from '../../fakes/MemoryStorage';

const ZONE_ID = 'club-1';
const DATA_URI = 'data:image/jpeg;base64,AA==';
/** Two keys per cover and an odd batch size, so the first batch ends between a cover's keys. */
const COVER_COUNT = MAX_BATCH_SIZE + 1;

const cloudRecords = Array.from({ length: COVER_COUNT }, (_, index) => {
  const id = `book-${index}`;
  const data = { bookId: id, imageId: id, dataUri: DATA_URI };
  const record = { formatVersion: 1, type: 'coverImage', id, updatedAt: 1, updatedBy: 'tom', data };
  return { id: `coverImage.${id}`, payload: JSON.stringify(record), version: '1' };
});

async function createReplica() {
  const storage = new MemoryStorage();
  const loadReplica = () => Replica.load(createBatchedStorage(storage), 'maya');
  const replica = await loadReplica();
  await replica.merge(ZONE_ID, [], 'first');
  return { storage, replica, loadReplica };
}

describe.each([1, 2])('a pulled page that stops after %i of 3 storage batches', (batchCount) => {
  async function interruptMerge() {
    const { storage, replica, loadReplica } = await createReplica();
    storage.remainingWriteCount = batchCount;
    await expect(replica.merge(ZONE_ID, cloudRecords, 'second')).rejects.toThrow();
    storage.remainingWriteCount = Infinity;
    return { replica, reloaded: await loadReplica() };
  }

  it('leaves the previous token in memory and in storage', async () => {
    const { replica, reloaded } = await interruptMerge();

    expect(replica.getZoneState(ZONE_ID).token).toBe('first');
    expect(reloaded.getZoneState(ZONE_ID).token).toBe('first');
  });

  it('has every cover with its bytes after the page is repeated', async () => {
    const { reloaded } = await interruptMerge();

    await reloaded.merge(ZONE_ID, cloudRecords, 'second');

    const bookIds = [...reloaded.getRecords(ZONE_ID).coverImage.keys()];
    const dataUris = await Promise.all(bookIds.map((id) => reloaded.readCoverImage(ZONE_ID, id)));
    expect(dataUris).toEqual(Array(COVER_COUNT).fill(DATA_URI));
  });
});

describe.each([1, 2, 3])('a removal that stops after %i of 4 storage writes', (writeCount) => {
  async function interruptRemoval() {
    const fixture = await createReplica();
    await fixture.replica.merge(ZONE_ID, cloudRecords, 'second');
    fixture.storage.remainingWriteCount = writeCount;
    await fixture.replica.removeZone(ZONE_ID);
    return fixture;
  }

  it('loads no part of the zone, even while storage still fails', async () => {
    const { loadReplica } = await interruptRemoval();

    expect((await loadReplica()).listZoneIds()).toEqual([]);
  });

  it('is completed by the next launch', async () => {
    const { storage, loadReplica } = await interruptRemoval();
    storage.remainingWriteCount = Infinity;

    await loadReplica();

    expect(storage.values.size).toBe(0);
  });

  it('leaves nothing of the old zone in a new one with the same id', async () => {
    const { storage, replica, loadReplica } = await interruptRemoval();
    storage.remainingWriteCount = Infinity;

    await replica.write(ZONE_ID, 1, () => [{ type: 'coverImage', id: 'new', data: {} }]);

    const reloaded = await loadReplica();
    expect([...reloaded.getRecords(ZONE_ID).coverImage.keys()]).toEqual(['new']);
    expect(reloaded.getZoneState(ZONE_ID)).toEqual({ isUploaded: false, token: null });
  });
});
