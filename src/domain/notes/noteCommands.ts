import { z } from 'zod';
import { getExistingBook } from '../books/bookCommands';
import type { CommandContext } from '../CommandContext';
import { hashText } from '../formatText';
import { canManage } from '../permissions';
import { deleteRecord, putRecord, type Change } from '../records/Change';
import type { RecordData } from '../records/recordSchemas';
import { assertRule } from '../UserFacingError';
import { createTextSchema, parseInput } from '../validation';
import type { NoteRef } from './selectNotes';

export const MAX_NOTE_LENGTH = 5000;

export const noteInputSchema = z.object({
  text: createTextSchema(MAX_NOTE_LENGTH, 'Write your note first'),
  isPrivate: z.boolean(),
});

export type NoteInput = z.input<typeof noteInputSchema>;

function getNoteType(isPrivate: boolean): 'privateNote' | 'note' {
  return isPrivate ? 'privateNote' : 'note';
}

export function findNote(
  { records, privateRecords }: Pick<CommandContext, 'records' | 'privateRecords'>,
  { bookId, id, isPrivate }: NoteRef,
): RecordData<'note'> | undefined {
  return (isPrivate ? privateRecords.privateNote : records.note).get(bookId)?.get(id);
}

function getManagedNote(context: CommandContext, ref: NoteRef): RecordData<'note'> {
  const note = findNote(context, ref);
  assertRule(note, 'This note was deleted');
  assertRule(canManage(context, note.authorId), 'You can only change your own notes');
  return note;
}

export function createNote(
  context: CommandContext,
  bookId: string,
  noteId: string,
  input: NoteInput,
): Change[] {
  getExistingBook(context.records, bookId);
  const { text, isPrivate } = parseInput(noteInputSchema, input);
  return [
    putRecord(getNoteType(isPrivate), {
      id: noteId,
      bookId,
      authorId: context.userId,
      text,
      createdAt: context.now,
    }),
  ];
}

/** A change of visibility writes the new copy, then replaces the old one with an empty tombstone. */
export function updateNote(context: CommandContext, ref: NoteRef, input: NoteInput): Change[] {
  const note = getManagedNote(context, ref);
  const { text, isPrivate } = parseInput(noteInputSchema, input);
  if (isPrivate === ref.isPrivate) return [putRecord(getNoteType(isPrivate), { ...note, text })];
  assertRule(note.authorId === context.userId, 'Only its author can change who sees a note');
  // A shared note's tombstone is final, so each sharing uses an id that the club has not seen.
  const id = isPrivate ? note.id : `${context.now}-${hashText(note.id)}`;
  return [
    putRecord(getNoteType(isPrivate), { ...note, id, text }),
    deleteRecord(getNoteType(ref.isPrivate), note),
  ];
}

export function deleteNote(context: CommandContext, ref: NoteRef): Change[] {
  return [deleteRecord(getNoteType(ref.isPrivate), getManagedNote(context, ref))];
}
