import { DocumentStore } from './DocumentStore';
import { DriveApi } from './DriveApi';
import { DriveConnection, type DriveAccount } from './DriveConnection';
import type { DriveDependencies } from './DriveDependencies';
import { ZoneFileIndex } from './ZoneFileIndex';
import { ZoneFiles } from './ZoneFiles';
import { DriveRecords } from './DriveRecords';
import { ZoneSharing } from './ZoneSharing';

/** All state of one account. A call that spans an account switch ends as the previous account. */
export type DriveSession = {
  account: DriveAccount;
  files: ZoneFiles;
  records: DriveRecords;
  sharing: ZoneSharing;
};

export function createDriveSession(
  dependencies: DriveDependencies,
  account: DriveAccount,
  onAuthorizationLost: () => Promise<void>,
): DriveSession {
  const api = new DriveApi(new DriveConnection(dependencies, account, onAuthorizationLost));
  const index = new ZoneFileIndex(dependencies.storage, account.userId);
  const files = new ZoneFiles(api, index, account.userId);
  return {
    account,
    files,
    records: new DriveRecords(api, files, new DocumentStore(api, dependencies.clock)),
    sharing: new ZoneSharing(dependencies, account, api, files),
  };
}
