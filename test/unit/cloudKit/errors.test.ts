import { CloudError } from '@/services/cloudSync/CloudError';
import { createRejection, createScriptedCloudKit } from './scriptedCloudKit';

function getPushError(rejection: unknown) {
  const { cloud, native } = createScriptedCloudKit();
  native.saveRecords.mockRejectedValue(rejection);
  return cloud
    .pushChanges('club-own', [{ id: 'book-1', payload: '{}', version: null }])
    .catch((error) => error);
}

describe('CloudKit error mapping', () => {
  it.each([
    ['internalError', 1, 'unknown'],
    ['networkUnavailable', 3, 'offline'],
    ['networkFailure', 4, 'offline'],
    ['badContainer', 5, 'unknown'],
    ['serviceUnavailable', 6, 'rateLimited'],
    ['requestRateLimited', 7, 'rateLimited'],
    ['missingEntitlement', 8, 'unknown'],
    ['notAuthenticated', 9, 'notAuthenticated'],
    ['permissionFailure', 10, 'permissionDenied'],
    ['invalidArguments', 12, 'unknown'],
    ['serverRecordChanged', 14, 'conflict'],
    ['serverRejectedRequest', 15, 'unknown'],
    ['operationCancelled', 20, 'cancelled'],
    ['batchRequestFailed', 22, 'unknown'],
    ['zoneBusy', 23, 'rateLimited'],
    ['quotaExceeded', 25, 'quotaExceeded'],
    ['limitExceeded', 27, 'tooLarge'],
    ['managedAccountRestricted', 32, 'permissionDenied'],
    ['serverResponseLost', 34, 'offline'],
    ['accountTemporarilyUnavailable', 36, 'notAuthenticated'],
  ])('maps %s (%i) to %s', async (_name, code, expectedCode) => {
    const error = await getPushError(createRejection({ code }));
    expect(error).toBeInstanceOf(CloudError);
    expect(error).toMatchObject({ code: expectedCode, retryAfterMs: undefined });
  });

  it('uses the error of the item that failed an atomic batch', async () => {
    const rejection = createRejection(
      'partialFailure',
      'batchRequestFailed',
      'serverRecordChanged',
    );
    expect(await getPushError(rejection)).toMatchObject({ code: 'conflict' });
  });

  it('prefers a transient error when items fail differently', async () => {
    const rejection = createRejection('zoneNotFound', 'serverRecordChanged', 'zoneBusy');
    expect(await getPushError(rejection)).toMatchObject({ code: 'rateLimited' });
  });

  it('converts the longest retry interval to milliseconds', async () => {
    const rejection = createRejection(
      { code: 7, retryAfterSeconds: 2 },
      { code: 7, retryAfterSeconds: 3.5 },
    );
    expect(await getPushError(rejection)).toMatchObject({ retryAfterMs: 3500 });
  });

  it.each([new TypeError('Unexpected'), { userInfo: null }, undefined])(
    'maps the non-CloudKit rejection %p to unknown',
    async (rejection) => {
      expect(await getPushError(rejection)).toMatchObject({ name: 'CloudError', code: 'unknown' });
    },
  );
});
