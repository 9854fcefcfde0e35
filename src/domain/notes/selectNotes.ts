import type { RecordData } from '../records/recordSchemas';
import { compareByCreation, listValues, type Table } from '../records/ZoneRecords';

export type NoteRef = { bookId: string; id: string; isPrivate: boolean };
export type Note = RecordData<'note'> & NoteRef;
export type Prompt = RecordData<'prompt'>;

/** The shared notes and the user's private notes of one book, newest first. */
export function listNotes(
  sharedNotes: Table<'note'> | undefined,
  privateNotes: Table<'privateNote'> | undefined,
): Note[] {
  return [
    ...listValues(sharedNotes).map((note) => ({ ...note, isPrivate: false })),
    ...listValues(privateNotes).map((note) => ({ ...note, isPrivate: true })),
  ].sort((first, second) => compareByCreation(second, first));
}

/** The prompts of one book in their saved order, followed by those added since, oldest first. */
export function listPrompts(
  prompts: Table<'prompt'> | undefined,
  orderedIds: readonly string[] = [],
): Prompt[] {
  const getIndex = ({ id }: Prompt): number =>
    orderedIds.includes(id) ? orderedIds.indexOf(id) : orderedIds.length;
  return listValues(prompts).sort(
    (first, second) => getIndex(first) - getIndex(second) || compareByCreation(first, second),
  );
}
