/** A refusal whose `message` is written for the app's users and is displayed unchanged. */
export class UserFacingError extends Error {
  constructor(message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'UserFacingError';
  }
}

/** Throws `message` as a `UserFacingError` unless `condition` is truthy. */
export function assertRule(condition: unknown, message: string): asserts condition {
  if (!condition) throw new UserFacingError(message);
}
