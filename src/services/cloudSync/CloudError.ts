export type CloudErrorCode =
  | 'conflict'
  | 'offline'
  | 'rateLimited'
  | 'notAuthenticated'
  | 'quotaExceeded'
  | 'permissionDenied'
  | 'zoneNotFound'
  | 'tooLarge'
  | 'cancelled'
  | 'unknown';

export class CloudError extends Error {
  readonly code: CloudErrorCode;
  readonly retryAfterMs: number | undefined;

  constructor(code: CloudErrorCode, message: string, retryAfterMs?: number) {
    super(message);
    this.name = 'CloudError';
    this.code = code;
    this.retryAfterMs = retryAfterMs;
  }
}

export function hasCloudErrorCode(error: unknown, ...codes: CloudErrorCode[]): boolean {
  return error instanceof CloudError && codes.includes(error.code);
}
