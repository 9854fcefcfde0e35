import type { GoogleAccountModule } from '@/services/cloudSync/drive/DriveDependencies';
import { getUserId } from './FakeDrive';
import type { FakeDriveServer } from './FakeDriveServer';

/** Values of Play services' `CommonStatusCodes`. */
export const STATUS_CODES = {
  signInRequired: '4',
  invalidAccount: '5',
  resolutionRequired: '6',
  networkError: '7',
  developerError: '10',
  timeout: '15',
  canceled: '16',
};

/** Stands in for the Kotlin module. */
export class FakeGoogleAccount implements GoogleAccountModule {
  /** When set, every call rejects with this status code. */
  failureCode: string | null = null;
  readonly pickedFileIds: string[] = [];
  readonly tokensByUserId = new Map<string, string>();

  constructor(
    private readonly server: FakeDriveServer,
    public selectedUserId: string,
  ) {}

  async requestConsent() {
    return this.getCachedToken(this.selectedUserId);
  }

  async getAccessToken(email: string) {
    return this.getCachedToken(getUserId(email));
  }

  async clearAccessToken(accessToken: string) {
    for (const [userId, token] of this.tokensByUserId) {
      if (token === accessToken) this.tokensByUserId.delete(userId);
    }
  }

  async pickFile(email: string, fileId: string) {
    this.throwIfFailing();
    this.pickedFileIds.push(fileId);
    this.server.drive.pickFile(getUserId(email), fileId);
  }

  private getCachedToken(userId: string) {
    this.throwIfFailing();
    const accessToken = this.tokensByUserId.get(userId) ?? this.server.issueToken(userId);
    this.tokensByUserId.set(userId, accessToken);
    return accessToken;
  }

  private throwIfFailing() {
    if (this.failureCode)
      throw Object.assign(new Error('ApiException'), { code: this.failureCode });
  }
}
