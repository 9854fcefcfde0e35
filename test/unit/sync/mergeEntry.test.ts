import fc from 'fast-check';
import { mergeEntry } from '@/sync/mergeEntry';
import { parseRecord, type SyncRecord } from '@/sync/SyncRecord';

function buildRecord(updatedAt: number, overrides: Partial<SyncRecord> = {}): SyncRecord {
  const data = { bookId: 'b', memberId: 'tom', stars: 3 };
  return {
    formatVersion: 1,
    type: 'rating',
    id: 'b.tom',
    updatedAt,
    updatedBy: 'tom',
    data,
    ...overrides,
  };
}

describe('mergeEntry', () => {
  it('selects the same record whichever copy is local, including on a tie', () => {
    const records = fc
      .record({ updatedAt: fc.nat(2), data: fc.option(fc.record({ stars: fc.nat(2) })) })
      .map(({ updatedAt, data }) => buildRecord(updatedAt, { data }));
    const selectRecord = (local, remote) =>
      mergeEntry({ record: local, version: '1', sequence: 1 }, remote, '2', 2).record;

    fc.assert(
      fc.property(records, records, (first, second) => {
        expect(selectRecord(first, second)).toEqual(selectRecord(second, first));
      }),
    );
  });

  it("keeps a newer queued record's position and takes the cloud's version", () => {
    const local = { record: buildRecord(2), version: '1', sequence: 5 };

    expect(mergeEntry(local, buildRecord(1), '2', 9)).toEqual({ ...local, version: '2' });
  });

  it('queues an uploaded record again if the cloud returns an older copy', () => {
    const local = { record: buildRecord(2), version: '2', sequence: null };

    expect(mergeEntry(local, buildRecord(1), '1', 9)).toEqual({
      ...local,
      version: '1',
      sequence: 9,
    });
  });

  it("takes the cloud's poll result even if it is older", () => {
    const local = { record: buildRecord(2, { type: 'pollResult' }), version: null, sequence: 1 };
    const remote = buildRecord(1, { type: 'pollResult' });

    expect(mergeEntry(local, remote, '1', 9)).toEqual({
      record: remote,
      version: '1',
      sequence: null,
    });
  });
});

describe('parseRecord', () => {
  it.each([buildRecord(1), buildRecord(1, { data: null })])('accepts %j', (record) => {
    expect(parseRecord('rating.b.tom', JSON.stringify(record))).toEqual(record);
  });

  it.each([
    ['a payload that is not an object', null],
    ['a negative timestamp', buildRecord(-1)],
    ['an envelope of another record', buildRecord(1, { id: 'b.maya' })],
    [
      'data of another record',
      buildRecord(1, { data: { bookId: 'b', memberId: 'maya', stars: 3 } }),
    ],
    [
      'data that violates its schema',
      buildRecord(1, { data: { bookId: 'b', memberId: 'tom', stars: 6 } }),
    ],
  ])('rejects %s', (_description, record) => {
    expect(parseRecord('rating.b.tom', JSON.stringify(record))).toBeNull();
  });
});
