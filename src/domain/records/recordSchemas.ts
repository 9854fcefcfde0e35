import { z } from 'zod';

// Objects are loose so that fields written by a newer release survive validation and editing.

const LAST_MILLISECOND_OF_YEAR_9999 = 253_402_300_799_999;

export const timestampSchema = z.int().min(0).max(LAST_MILLISECOND_OF_YEAR_9999);
const idSchema = z.string().min(1);

const clubSchema = z.looseObject({
  id: idSchema,
  name: z.string(),
  description: z.string(),
  ownerId: idSchema,
  createdAt: timestampSchema,
});

const memberSchema = z.looseObject({
  id: idSchema,
  /** Empty until the member has chosen a name. */
  displayName: z.string(),
  joinedAt: timestampSchema,
  /** Increases on each rejoin, which invalidates the member's earlier ballots. */
  joinCount: z.int(),
  leftAt: timestampSchema.nullable(),
  /** Set by a leaving member, and cleared by the owner's device after it revokes cloud access. */
  isRevocationPending: z.boolean(),
});

const bookSchema = z.looseObject({
  id: idSchema,
  title: z.string(),
  authors: z.array(z.string()),
  year: z.int().nullable(),
  pageCount: z.int().nullable(),
  isbn: z.string().nullable(),
  coverUrl: z.string().nullable(),
  pitch: z.string(),
  proposerId: idSchema,
  createdAt: timestampSchema,
  withdrawnAt: timestampSchema.nullable(),
  deletedAt: timestampSchema.nullable(),
});

const coverImageSchema = z.looseObject({
  bookId: idSchema,
  imageId: idSchema,
  /** Present in the cloud record. On the device it has its own storage key and loads on demand. */
  dataUri: z.string().startsWith('data:image/').optional(),
});

const readingSchema = z.looseObject({
  bookId: idSchema,
  /** `null` for a book that the club read before it used the app. */
  chosenAt: timestampSchema.nullable(),
  /** A calendar date, so that it is the same day in every time zone. */
  finishedOn: z.iso.date().nullable(),
  cancelledAt: timestampSchema.nullable(),
});

const pollSchema = z.looseObject({
  id: idSchema,
  /** Earliest proposal first. */
  candidateBookIds: z.array(idSchema),
  closesAt: timestampSchema.nullable(),
  closedAt: timestampSchema.nullable(),
  cancelledAt: timestampSchema.nullable(),
  createdBy: idSchema,
  createdAt: timestampSchema,
});

const submissionShape = { ranking: z.array(idSchema), submittedAt: timestampSchema };

const ballotSchema = z.looseObject({
  pollId: idSchema,
  memberId: idSchema,
  joinCount: z.int(),
  /** Newest first. Earlier ones are retained so that a late change does not void a timely vote. */
  submissions: z.array(z.looseObject(submissionShape)),
});

const roundSchema = z.object({
  /** The remaining candidates, earliest proposal first. */
  tallies: z.array(z.object({ candidateId: idSchema, voteCount: z.int() })),
  /** Ballots with no remaining candidate at the start of the round. */
  exhaustedCount: z.int(),
  /** `null` in the final round. */
  eliminatedId: idSchema.nullable(),
  /** The destinations of the eliminated candidate's votes; a `null` id means exhausted. */
  transfers: z.array(z.object({ candidateId: idSchema.nullable(), voteCount: z.int() })),
  tieBreak: z
    .object({
      rule: z.enum(['firstChoices', 'proposalOrder', 'finalTie']),
      /** The candidates that `rule` decided between. */
      tiedIds: z.array(idSchema),
    })
    .nullable(),
});

const pollResultSchema = z.looseObject({
  pollId: idSchema,
  winnerBookId: idSchema.nullable(),
  rounds: z.array(roundSchema),
  ballots: z.array(z.looseObject({ memberId: idSchema, ...submissionShape })),
  closedAt: timestampSchema,
});

const meetingSchema = z.looseObject({
  id: idSchema,
  bookId: idSchema.nullable(),
  startsAt: timestampSchema,
  durationMin: z.int32(),
  hostId: idSchema,
  location: z.string(),
  link: z.string().nullable(),
  agenda: z.array(z.string()),
  reminderOffsetsMin: z.array(z.int32()),
});

const rsvpSchema = z.looseObject({
  meetingId: idSchema,
  memberId: idSchema,
  answer: z.enum(['going', 'maybe', 'no']),
});

const ratingSchema = z.looseObject({
  bookId: idSchema,
  memberId: idSchema,
  stars: z.int().min(1).max(5),
});

const authoredTextSchema = z.looseObject({
  id: idSchema,
  bookId: idSchema,
  authorId: idSchema,
  text: z.string(),
  createdAt: timestampSchema,
});

const promptOrderSchema = z.looseObject({ bookId: idSchema, promptIds: z.array(idSchema) });

export const recordSchemas = {
  club: clubSchema,
  member: memberSchema,
  book: bookSchema,
  coverImage: coverImageSchema,
  reading: readingSchema,
  poll: pollSchema,
  ballot: ballotSchema,
  pollResult: pollResultSchema,
  meeting: meetingSchema,
  rsvp: rsvpSchema,
  rating: ratingSchema,
  note: authoredTextSchema,
  privateNote: authoredTextSchema,
  prompt: authoredTextSchema,
  promptOrder: promptOrderSchema,
};

export type RecordType = keyof typeof recordSchemas;

type OmitIndexSignature<Value> = {
  [Key in keyof Value as string extends Key ? never : Key]: Value[Key];
};

export type RecordData<Type extends RecordType> = OmitIndexSignature<
  z.infer<(typeof recordSchemas)[Type]>
>;

export type Round = z.infer<typeof roundSchema>;
