import type { RecordData, RecordType } from './recordSchemas';

/** The data fields that identify a record. With two, the first is the parent that groups it. */
export const recordKeyFields = {
  club: ['id'],
  member: ['id'],
  book: ['id'],
  coverImage: ['bookId'],
  reading: ['bookId'],
  poll: ['id'],
  pollResult: ['pollId'],
  meeting: ['id'],
  promptOrder: ['bookId'],
  ballot: ['pollId', 'memberId'],
  rsvp: ['meetingId', 'memberId'],
  rating: ['bookId', 'memberId'],
  note: ['bookId', 'id'],
  privateNote: ['bookId', 'id'],
  prompt: ['bookId', 'id'],
} as const satisfies { [Type in RecordType]: (keyof RecordData<Type>)[] };

export const ID_SEPARATOR = '.';

export function isRecordType(type: string): type is RecordType {
  return Object.hasOwn(recordKeyFields, type);
}

export function getRecordId(type: RecordType, data: object): string {
  return recordKeyFields[type].map((field) => Reflect.get(data, field)).join(ID_SEPARATOR);
}
