import { z } from 'zod';
import { createTextSchema } from '../validation';

export const CLUB_LIMITS = { name: 60, description: 300, displayName: 40 };

export const clubInputSchema = z.object({
  name: createTextSchema(CLUB_LIMITS.name, 'Enter a name for the club'),
  description: createTextSchema(CLUB_LIMITS.description),
});

export const displayNameSchema = createTextSchema(CLUB_LIMITS.displayName, 'Enter your name');

export const inviteeEmailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .pipe(z.email('Enter an email address, like maya@example.com'));

/** Extracts the link from a pasted invitation. It is the last one: the club's name may contain another. */
export const invitationLinkSchema = z
  .string()
  .transform((text) => text.match(/\b[a-z]{1,20}:\/\/[^\s<>"]*[^\s<>".,;!?)]/gi)?.at(-1) ?? '')
  .pipe(z.string().min(1, 'Paste the whole invitation link'));

export type ClubInput = z.input<typeof clubInputSchema>;

/** Compares a typed confirmation with the club's name, ignoring case, spacing and quote style. */
export function isClubNameConfirmed(clubName: string, typedName: string): boolean {
  const normalizeName = (name: string): string =>
    name
      .normalize()
      .trim()
      .toLowerCase()
      .replace(/\s+/g, ' ')
      .replace(/[‘’“”"]/g, "'");
  return normalizeName(clubName) === normalizeName(typedName);
}

export function createClubNameConfirmationSchema(clubName: string): z.ZodString {
  return z
    .string()
    .refine(
      (typedName) => isClubNameConfirmed(clubName, typedName),
      "That doesn't match the club's name",
    );
}
