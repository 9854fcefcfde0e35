import { getRecordId } from './recordIds';
import type { RecordData, RecordType } from './recordSchemas';

/** A write to one record. `data` is `null` for a deletion. */
export type Change = { type: RecordType; id: string; data: object | null };

export function putRecord<Type extends RecordType>(type: Type, data: RecordData<Type>): Change {
  return { type, id: getRecordId(type, data), data };
}

export function deleteRecord<Type extends RecordType>(type: Type, data: RecordData<Type>): Change {
  return { type, id: getRecordId(type, data), data: null };
}
