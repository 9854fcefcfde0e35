import { z } from 'zod';
import { formatNumber } from './formatText';
import { UserFacingError } from './UserFacingError';

/** `trim` retains zero-width and control characters, which alone would display as blank text. */
const VISIBLE_CHARACTER = /[^\s\p{Cc}\p{Cf}]/u;

/** The length that every text limit applies to: Unicode code points after trimming. */
export function countCharacters(text: string): number {
  return Array.from(text.trim()).length;
}

/** A trimmed text of at most `maxLength` characters, required if `requiredMessage` is given. */
export function createTextSchema(maxLength: number, requiredMessage?: string): z.ZodString {
  const schema = z
    .string()
    .trim()
    .refine(
      // A code point has at most two UTF-16 units, so a huge paste is refused without counting.
      (text) => text.length <= maxLength * 2 && countCharacters(text) <= maxLength,
      `Use ${formatNumber(maxLength)} characters or fewer`,
    );
  return requiredMessage ? schema.regex(VISIBLE_CHARACTER, requiredMessage) : schema;
}

/** Parses form values, throwing the first issue as a `UserFacingError`. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: z.input<Schema>,
): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  throw new UserFacingError(result.error.issues[0]?.message ?? result.error.message);
}
