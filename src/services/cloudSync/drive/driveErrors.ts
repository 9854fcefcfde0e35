import { z } from 'zod';
import { CloudError, type CloudErrorCode } from '../CloudError';

const errorBodySchema = z.object({
  error: z.object({ errors: z.array(z.object({ reason: z.string() })) }),
});

const CODES_BY_REASON = new Map<string | undefined, CloudErrorCode>([
  ['notFound', 'zoneNotFound'],
  ['storageQuotaExceeded', 'quotaExceeded'],
  ['dailyLimitExceeded', 'rateLimited'],
  ['rateLimitExceeded', 'rateLimited'],
  ['sharingRateLimitExceeded', 'rateLimited'],
  ['userRateLimitExceeded', 'rateLimited'],
  ['invalidSharingRequest', 'permissionDenied'],
]);

/** 404 is absent: without Drive's `notFound` reason, it does not prove that a file is deleted. */
const CODES_BY_HTTP_STATUS = new Map<number, CloudErrorCode>([
  [401, 'notAuthenticated'],
  [403, 'permissionDenied'],
  [412, 'conflict'],
  [413, 'tooLarge'],
  [429, 'rateLimited'],
]);

const CODES_BY_PLAY_SERVICES_STATUS = new Map<unknown, CloudErrorCode>([
  ['4', 'notAuthenticated'], // SIGN_IN_REQUIRED
  ['5', 'notAuthenticated'], // INVALID_ACCOUNT
  ['6', 'notAuthenticated'], // RESOLUTION_REQUIRED
  ['7', 'offline'], // NETWORK_ERROR
  ['15', 'offline'], // TIMEOUT
  ['16', 'cancelled'], // CANCELED
]);

export function createHttpError(
  status: number,
  body: string,
  retryAfter: string | null,
): CloudError {
  const reason = parseErrorReason(body);
  const code =
    status >= 500
      ? 'rateLimited'
      : (CODES_BY_REASON.get(reason) ?? CODES_BY_HTTP_STATUS.get(status) ?? 'unknown');
  const retryAfterMs = Number(retryAfter) * 1000;
  return new CloudError(
    code,
    `Drive responded with status ${status} and reason ${reason ?? 'none'}.`,
    retryAfterMs > 0 ? retryAfterMs : undefined,
  );
}

/** Converts a rejection of the native module, or any other error, to a `CloudError`. */
export function convertToCloudError(error: unknown): CloudError {
  if (error instanceof CloudError) return error;
  const status = typeof error === 'object' && error && 'code' in error ? error.code : undefined;
  return new CloudError(CODES_BY_PLAY_SERVICES_STATUS.get(status) ?? 'unknown', String(error));
}

function parseErrorReason(body: string): string | undefined {
  try {
    return errorBodySchema.parse(JSON.parse(body)).error.errors[0]?.reason;
  } catch {
    return undefined;
  }
}
