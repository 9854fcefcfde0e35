import { ID_SEPARATOR, recordKeyFields } from './recordIds';
import type { RecordData, RecordType } from './recordSchemas';

export type Table<Type extends RecordType> = ReadonlyMap<string, RecordData<Type>>;

/**
 * The live records of one zone, as an immutable table per type. A child type is grouped by its
 * parent's id, so an edit copies one small group and the other groups keep their identity.
 */
export type ZoneRecords = {
  readonly [Type in RecordType]: (typeof recordKeyFields)[Type]['length'] extends 2
    ? ReadonlyMap<string, Table<Type>>
    : Table<Type>;
};

type MutableTable = Map<string, unknown>;

export const EMPTY_ZONE_RECORDS = Object.fromEntries(
  Object.keys(recordKeyFields).map((type) => [type, new Map()]),
) as unknown as ZoneRecords;

/** Returns `records` with `changes` applied. A change of an unknown type is ignored. */
export function applyChanges(
  records: ZoneRecords,
  changes: readonly { type: string; id: string; data: object | null }[],
): ZoneRecords {
  const tables = new Map(Object.entries(records)) as unknown as Map<string, MutableTable>;
  const copies = new Set<MutableTable | undefined>();

  /** Returns the table at `key` in `parent`, copying it on its first modification. */
  function getMutableTable(parent: MutableTable, key: string): MutableTable {
    const table = parent.get(key) as MutableTable | undefined;
    if (copies.has(table)) return table as MutableTable;
    const copy = new Map(table);
    copies.add(copy);
    parent.set(key, copy);
    return copy;
  }

  for (const { type, id, data } of changes) {
    if (!tables.has(type)) continue;
    let table = getMutableTable(tables, type);
    let key = id;
    if (recordKeyFields[type as RecordType].length === 2) {
      const separatorIndex = id.indexOf(ID_SEPARATOR);
      table = getMutableTable(table, id.slice(0, separatorIndex));
      key = id.slice(separatorIndex + 1);
    }
    if (data) table.set(key, data);
    else table.delete(key);
  }
  return Object.fromEntries(tables) as unknown as ZoneRecords;
}

export function listValues<Value>(table: ReadonlyMap<string, Value> | undefined): Value[] {
  return table ? Array.from(table.values()) : [];
}

/** Orders by creation time, then by id, so that every device computes the same order. */
export function compareByCreation(
  first: { createdAt: number; id: string },
  second: { createdAt: number; id: string },
): number {
  return first.createdAt - second.createdAt || (first.id < second.id ? -1 : 1);
}
