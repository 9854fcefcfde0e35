import { selectClub } from '@/domain/clubs/selectClub';
import type { ClubContext } from '@/domain/CommandContext';
import { UserFacingError } from '@/domain/UserFacingError';
import { CloudError, type CloudErrorCode } from '@/services/cloudSync/CloudError';

export const NO_ACCOUNT_MESSAGE =
  'Sign in to your cloud account in Settings to create or join clubs';
export const SAVE_FAILED_MESSAGE = "Couldn't save. Your phone's storage may be full";

const GENERIC_MESSAGE = 'Something went wrong. Please try again';

const CLOUD_MESSAGES: Partial<Record<CloudErrorCode, string>> = {
  offline: "This needs a connection. Try again when you're online",
  rateLimited: 'Your cloud account is busy. Try again in a moment',
  notAuthenticated: 'Check your cloud account in Settings, then try again',
  quotaExceeded: "The club owner's cloud storage is full",
  permissionDenied: "Your cloud account didn't allow this",
  zoneNotFound: 'This club is no longer available',
};

/** The text to show for a failed action, or `null` if the user cancelled it. */
export function describeError(error: unknown): string | null {
  if (error instanceof UserFacingError) return error.message;
  if (!(error instanceof CloudError)) return GENERIC_MESSAGE;
  return error.code === 'cancelled' ? null : (CLOUD_MESSAGES[error.code] ?? GENERIC_MESSAGE);
}

/** The text to show when the cloud refuses to store the changes of a zone. */
export function describeRefusal({ records, userId }: ClubContext, code: CloudErrorCode): string {
  const club = selectClub(records);
  const subject = club ? `Changes to ${club.name}` : 'Your private notes';
  const storageOwner = !club || club.ownerId === userId ? 'your' : "the club owner's";
  const reason =
    code === 'quotaExceeded'
      ? `${storageOwner} cloud storage is full`
      : 'the cloud account refused them';
  return `${subject} can't upload because ${reason}. They're safe on this phone.`;
}
