import type { ZoneRecords } from './records/ZoneRecords';

/** A club's records as seen by one user. */
export type ClubContext = { records: ZoneRecords; userId: string };

/** The input of a command: a pure function that checks a request and returns its `Change`s. */
export type CommandContext = ClubContext & { privateRecords: ZoneRecords; now: number };
