import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

export type NativeAccountState = {
  /** The raw value of `CKAccountStatus`. */
  status: number;
  /** The number of `CKAccountChanged` notifications that this process has received. */
  changeCount: number;
};

export type NativeZone = { zoneName: string; ownerName: string };

export type NativeRecordMetadata = {
  recordName: string;
  changeTag: string;
  /** The output of `encodeSystemFields(with:)` in base64. */
  systemFields: string;
};

export type NativeRecordWrite = {
  recordName: string;
  payload: string;
  /** Omitted to create the record. */
  systemFields?: string;
};

export type NativeRecord = {
  recordName: string;
  changeTag: string;
  /** `null` for a record without that field, such as the zone's `CKShare`. */
  payload: string | null;
};

export type NativeChangePage = { records: NativeRecord[]; token: string; moreComing: boolean };

export type NativeParticipant = {
  userId: string | null;
  isOwner: boolean;
  /** The raw value of `CKShare.ParticipantAcceptanceStatus`. */
  status: number;
};

export type NativeShareMetadata = {
  zone: NativeZone;
  isOwner: boolean;
  /** The raw value of `CKShare.ParticipantAcceptanceStatus`. */
  status: number;
};

export type NativeEvent = {
  id: string;
  /** The `type` of a `CloudEvent`. */
  type: string;
  url: string | null;
};

/**
 * `scope` is `private` or `shared`. A rejection's `userInfo.failures` lists the CloudKit errors of
 * the request and of its items. A call rejects if any item fails, so no result is partial.
 */
export interface Spec extends TurboModule {
  getAccountState(): Promise<NativeAccountState>;
  fetchUserId(): Promise<string>;
  fetchZones(scope: string): Promise<NativeZone[]>;
  saveZone(zoneName: string): Promise<void>;
  deleteZone(zoneName: string): Promise<void>;
  saveSubscription(scope: string): Promise<void>;
  fetchRecordMetadata(
    zoneName: string,
    ownerName: string,
    recordNames: string[],
  ): Promise<NativeRecordMetadata[]>;
  /** Atomic, and conditional on the change tag in each record's `systemFields`. */
  saveRecords(
    zoneName: string,
    ownerName: string,
    records: NativeRecordWrite[],
  ): Promise<NativeRecord[]>;
  fetchChanges(
    zoneName: string,
    ownerName: string,
    token: string | null,
    resultsLimit: number,
  ): Promise<NativeChangePage>;
  /** Creates the zone's share if it has none. Resolves when the system sheet opens. */
  presentShare(zoneName: string, title: string): Promise<void>;
  fetchShareMetadata(url: string): Promise<NativeShareMetadata>;
  /** Requires a preceding `fetchShareMetadata` call with the same `url`. */
  acceptShare(url: string): Promise<void>;
  fetchParticipants(zoneName: string, ownerName: string): Promise<NativeParticipant[]>;
  removeParticipant(zoneName: string, userId: string): Promise<void>;
  leaveShare(zoneName: string, ownerName: string): Promise<void>;
  /** Emits the buffered events and all later ones through `onEvent`. */
  startEvents(): void;
  /** Ends the background execution time of the silent push that produced `eventId`, if any. */
  completeEvent(eventId: string): void;
  readonly onEvent: CodegenTypes.EventEmitter<NativeEvent>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('CloudKitIOS');
