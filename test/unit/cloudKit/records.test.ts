import { createRejection, createScriptedCloudKit } from './scriptedCloudKit';

const NEW_RECORD = { id: 'book-1', payload: 'new', version: null };
const UPDATED_RECORD = { id: 'book-2', payload: 'updated', version: 'tag-1' };

function createRecords(recordCount: number, payloadLength: number) {
  const payload = 'x'.repeat(payloadLength);
  return Array.from({ length: recordCount }, (_, index) => ({
    id: `cover-${index}`,
    payload,
    version: null,
  }));
}

describe('CloudKit push', () => {
  it('saves a batch in one request and returns the change tags as versions', async () => {
    const { cloud, native } = createScriptedCloudKit();
    native.fetchRecordMetadata.mockResolvedValue([
      { recordName: 'book-2', changeTag: 'tag-1', systemFields: 'archive' },
    ]);
    expect(await cloud.pushChanges('club-shared', [NEW_RECORD, UPDATED_RECORD])).toEqual({
      versions: { 'book-1': 'saved', 'book-2': 'saved' },
    });
    expect(native.fetchRecordMetadata).toHaveBeenCalledWith('club-shared', '_bob', ['book-2']);
    expect(native.saveRecords.mock.calls).toStrictEqual([
      [
        'club-shared',
        '_bob',
        [
          { recordName: 'book-1', payload: 'new' },
          { recordName: 'book-2', payload: 'updated', systemFields: 'archive' },
        ],
      ],
    ]);
  });

  it('fetches no metadata for new records', async () => {
    const { cloud, native } = createScriptedCloudKit();
    await cloud.pushChanges('club-own', [NEW_RECORD]);
    expect(native.fetchRecordMetadata).not.toHaveBeenCalled();
  });

  it('sends no request for an empty batch', async () => {
    const { cloud, native } = createScriptedCloudKit();
    expect(await cloud.pushChanges('club-own', [])).toEqual({ versions: {} });
    expect(native.saveRecords).not.toHaveBeenCalled();
  });

  it('writes nothing when one version is stale', async () => {
    const { cloud, native } = createScriptedCloudKit();
    native.fetchRecordMetadata.mockResolvedValue([
      { recordName: 'book-2', changeTag: 'tag-2', systemFields: 'archive' },
    ]);
    await expect(cloud.pushChanges('club-own', [NEW_RECORD, UPDATED_RECORD])).rejects.toMatchObject(
      { code: 'conflict' },
    );
    expect(native.saveRecords).not.toHaveBeenCalled();
  });

  it('reports a conflict when an updated record does not exist', async () => {
    const { cloud, native } = createScriptedCloudKit();
    native.fetchRecordMetadata.mockRejectedValue(createRejection('unknownItem'));
    await expect(cloud.pushChanges('club-own', [UPDATED_RECORD])).rejects.toMatchObject({
      code: 'conflict',
    });
  });

  it.each([
    [401, 1],
    [51, 40_000],
  ])('refuses %i records of %i characters without uploading', async (recordCount, length) => {
    const { cloud, native } = createScriptedCloudKit();
    await expect(
      cloud.pushChanges('club-own', createRecords(recordCount, length)),
    ).rejects.toMatchObject({ code: 'tooLarge' });
    expect(native.saveRecords).not.toHaveBeenCalled();
  });

  it('uploads a batch at both size limits', async () => {
    const { cloud } = createScriptedCloudKit();
    const { versions } = await cloud.pushChanges('club-own', createRecords(400, 5000));
    expect(Object.keys(versions)).toHaveLength(400);
  });
});

describe('CloudKit pull', () => {
  it('returns a page without the share record', async () => {
    const { cloud, native } = createScriptedCloudKit();
    native.fetchChanges.mockResolvedValue({
      records: [
        { recordName: 'cloudkit.zoneshare', changeTag: 'tag-1', payload: null },
        { recordName: 'book-1', changeTag: 'tag-2', payload: 'text' },
      ],
      token: 'second',
      moreComing: true,
    });
    expect(await cloud.pullChanges('club-shared', 'first')).toEqual({
      records: [{ id: 'book-1', payload: 'text', version: 'tag-2' }],
      token: 'second',
      hasMore: true,
    });
    expect(native.fetchChanges).toHaveBeenCalledWith('club-shared', '_bob', 'first', 100);
  });

  it('restarts from the beginning when the token has expired', async () => {
    const { cloud, native } = createScriptedCloudKit();
    native.fetchChanges.mockRejectedValueOnce(
      createRejection('partialFailure', 'changeTokenExpired'),
    );
    expect(await cloud.pullChanges('club-own', 'expired')).toMatchObject({ token: 'next' });
    expect(native.fetchChanges.mock.calls.map((call) => call[2])).toEqual(['expired', null]);
  });

  it('restarts at most once', async () => {
    const { cloud, native } = createScriptedCloudKit();
    native.fetchChanges.mockRejectedValue(createRejection('changeTokenExpired'));
    await expect(cloud.pullChanges('club-own', 'expired')).rejects.toMatchObject({
      code: 'unknown',
    });
    expect(native.fetchChanges).toHaveBeenCalledTimes(2);
  });
});
