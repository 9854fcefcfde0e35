import { CloudError, type CloudErrorCode } from '../CloudError';

/** Raw values of `CKError.Code`. */
export const CloudKitCode = {
  partialFailure: 2,
  networkUnavailable: 3,
  networkFailure: 4,
  badContainer: 5,
  serviceUnavailable: 6,
  requestRateLimited: 7,
  notAuthenticated: 9,
  permissionFailure: 10,
  unknownItem: 11,
  invalidArguments: 12,
  serverRecordChanged: 14,
  operationCancelled: 20,
  changeTokenExpired: 21,
  batchRequestFailed: 22,
  zoneBusy: 23,
  quotaExceeded: 25,
  zoneNotFound: 26,
  limitExceeded: 27,
  userDeletedZone: 28,
  managedAccountRestricted: 32,
  participantMayNeedVerification: 33,
  serverResponseLost: 34,
  accountTemporarilyUnavailable: 36,
} as const;

type CloudKitCodeName = keyof typeof CloudKitCode;
type Failure = { code: number; retryAfterSeconds?: number | null };
type NativeRejection = { userInfo?: { failures?: Failure[] } | null };

/** In order of precedence, for a batch whose items fail with different codes. */
const CODE_MAPPINGS: [CloudErrorCode, CloudKitCodeName[]][] = [
  ['notAuthenticated', ['notAuthenticated', 'accountTemporarilyUnavailable']],
  ['offline', ['networkUnavailable', 'networkFailure', 'serverResponseLost']],
  ['rateLimited', ['requestRateLimited', 'zoneBusy', 'serviceUnavailable']],
  ['tooLarge', ['limitExceeded']],
  ['conflict', ['serverRecordChanged']],
  ['quotaExceeded', ['quotaExceeded']],
  ['permissionDenied', ['permissionFailure', 'managedAccountRestricted']],
  ['cancelled', ['operationCancelled']],
];

function hasCode(failure: Failure, names: CloudKitCodeName[]): boolean {
  return names.some((name) => CloudKitCode[name] === failure.code);
}

/** Omits the failures that only state that another item of the batch failed. */
function getCauses(error: unknown): Failure[] {
  const failures = (error as NativeRejection | null)?.userInfo?.failures ?? [];
  return failures.filter((failure) => !hasCode(failure, ['partialFailure', 'batchRequestFailed']));
}

/** Whether `error` is a native rejection caused only by the codes in `names`. */
export function hasOnlyCloudKitCodes(error: unknown, ...names: CloudKitCodeName[]): boolean {
  const causes = getCauses(error);
  return causes.length > 0 && causes.every((cause) => hasCode(cause, names));
}

/** Never derives `zoneNotFound` from a native rejection: `CloudKitZones` confirms that code. */
export function toCloudError(error: unknown): CloudError {
  if (error instanceof CloudError) return error;
  const causes = getCauses(error);
  const mapping = CODE_MAPPINGS.find(([, names]) => causes.some((cause) => hasCode(cause, names)));
  const retryAfterSeconds = Math.max(0, ...causes.map((cause) => cause.retryAfterSeconds ?? 0));
  const codes = [...new Set(causes.map((cause) => cause.code))].join(', ');
  return new CloudError(
    mapping?.[0] ?? 'unknown',
    `CloudKit call failed with codes [${codes}]: ${String(error)}`,
    retryAfterSeconds > 0 ? Math.ceil(retryAfterSeconds * 1000) : undefined,
  );
}
