import { isClubZoneId } from '@/domain/records/zoneIds';
import { createMutex } from '@/services/concurrency';
import { CloudError, hasCloudErrorCode } from '../CloudError';
import type { DriveApi } from './DriveApi';
import type { DriveAccount } from './DriveConnection';
import type { DriveDependencies } from './DriveDependencies';
import { createInvitationMessage, parseInvitationFileId } from './invitations';
import type { ZoneFiles } from './ZoneFiles';

/** Manages the participants of zones as Drive permissions. */
export class ZoneSharing {
  /** Of concurrent permission changes to one file, Drive applies only the last. */
  private readonly permissionMutex = createMutex();

  constructor(
    private readonly dependencies: DriveDependencies,
    private readonly account: DriveAccount,
    private readonly api: DriveApi,
    private readonly files: ZoneFiles,
  ) {}

  async shareZone(zoneId: string, title: string, inviteeEmail: string | undefined): Promise<void> {
    if (!isClubZoneId(zoneId)) {
      throw new CloudError('permissionDenied', `Zone ${zoneId} is not a club.`);
    }
    if (!inviteeEmail) throw new CloudError('unknown', 'shareZone requires inviteeEmail.');
    const file = await this.files.getOwnedFile(zoneId);
    // The invitee sees the file name in the picker.
    await this.api.renameFile(file.id, `${title} (Longlist)`);
    await this.permissionMutex(() => this.api.addWriter(file.id, inviteeEmail));
    const message = createInvitationMessage(title, inviteeEmail, file.id);
    await this.dependencies.shareSheet.shareText(message);
  }

  async acceptShare(url: string): Promise<{ zoneId: string }> {
    const fileId = parseInvitationFileId(url);
    if (!fileId) throw new CloudError('zoneNotFound', 'url contains no invitation link.');
    let file = await this.api.findGrantedFile(fileId);
    if (!file) {
      await this.dependencies.googleAccount.pickFile(this.account.email, fileId);
      file = await this.api.findFile(fileId);
    }
    if (!file) throw new CloudError('zoneNotFound', `The account cannot access file ${fileId}.`);
    return { zoneId: await this.files.addClubFile(file) };
  }

  async listParticipantIds(zoneId: string): Promise<string[]> {
    const userIds = await this.api.listUserIds((await this.files.getFile(zoneId)).id);
    // The caller treats an absent account as removed, so an implausible list is an error.
    if (!userIds.includes(this.account.userId)) {
      throw new CloudError('unknown', `The permissions of ${zoneId} lack the calling account.`);
    }
    return userIds;
  }

  async removeParticipant(zoneId: string, userId: string): Promise<void> {
    const file = await this.files.getFile(zoneId);
    const isLeaving = userId === this.account.userId;
    if (isLeaving && file.ownedByMe) {
      throw new CloudError('permissionDenied', `The owner cannot leave zone ${zoneId}.`);
    }
    if (!isLeaving && !file.ownedByMe) {
      throw new CloudError('permissionDenied', `The account does not own zone ${zoneId}.`);
    }
    try {
      await this.permissionMutex(() => this.api.deletePermission(file.id, userId));
    } catch (error) {
      // Drive reports a permission that is already deleted like a deleted file.
      if (!hasCloudErrorCode(error, 'zoneNotFound')) throw error;
    }
  }
}
