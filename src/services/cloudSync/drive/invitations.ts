const INVITATION_URL_PREFIX = 'longlist://join/';
const FILE_ID_PATTERN = /(?:longlist:\/\/join|https:\/\/drive\.google\.com\/file\/d)\/([\w-]+)/g;

export function createInvitationMessage(title: string, email: string, fileId: string): string {
  return [
    `Join “${title}” on Longlist for Android, signed in as ${email}.`,
    'Tap the link, or copy this message and paste it into “Accept invitation” in Longlist.',
    INVITATION_URL_PREFIX + fileId,
  ].join('\n\n');
}

/**
 * Returns the file id of the last invitation link or Drive link in `text`, which can be a whole
 * invitation message.
 */
export function parseInvitationFileId(text: string): string | null {
  return [...text.matchAll(FILE_ID_PATTERN)].at(-1)?.[1] ?? null;
}
