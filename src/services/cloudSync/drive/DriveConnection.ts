import { z } from 'zod';
import { CloudError, hasCloudErrorCode } from '../CloudError';
import type { DriveDependencies } from './DriveDependencies';
import { convertToCloudError } from './driveErrors';
import { runWithTimeout } from './runWithTimeout';
import {
  REQUEST_TIMEOUT_MS,
  sendDriveRequest,
  type DriveRequest,
  type DriveResponse,
} from './sendDriveRequest';

export type DriveAccount = { userId: string; email: string };

const aboutSchema = z.object({
  user: z.object({ permissionId: z.string(), emailAddress: z.string() }),
});

export async function fetchAccount(
  dependencies: DriveDependencies,
  accessToken: string,
): Promise<DriveAccount> {
  const { body } = await sendDriveRequest(dependencies, accessToken, {
    path: '/drive/v3/about',
    query: { fields: 'user(permissionId,emailAddress)' },
  });
  const { user } = aboutSchema.parse(JSON.parse(body));
  return { userId: user.permissionId, email: user.emailAddress };
}

/** Sends requests as one account. Calls `onAuthorizationLost` when that requires new consent. */
export class DriveConnection {
  private verifiedToken: string | null = null;

  constructor(
    private readonly dependencies: DriveDependencies,
    private readonly account: DriveAccount,
    private readonly onAuthorizationLost: () => Promise<void>,
  ) {}

  async sendRequest(request: DriveRequest): Promise<DriveResponse> {
    const accessToken = await this.getAccessToken();
    try {
      return await this.sendWithToken(accessToken, request);
    } catch (error) {
      if (!hasCloudErrorCode(error, 'notAuthenticated')) throw error;
    }
    const { clock, googleAccount } = this.dependencies;
    await runWithTimeout(clock, REQUEST_TIMEOUT_MS, () =>
      googleAccount.clearAccessToken(accessToken),
    );
    return this.sendWithToken(await this.getAccessToken(), request);
  }

  /** Play services caches and renews tokens, so this normally needs no network request. */
  private async getAccessToken(): Promise<string> {
    const { clock, googleAccount } = this.dependencies;
    try {
      return await runWithTimeout(clock, REQUEST_TIMEOUT_MS, () =>
        googleAccount.getAccessToken(this.account.email),
      );
    } catch (nativeError) {
      const error = convertToCloudError(nativeError);
      if (error.code === 'notAuthenticated') await this.onAuthorizationLost();
      throw error;
    }
  }

  private async sendWithToken(accessToken: string, request: DriveRequest): Promise<DriveResponse> {
    // With another account's token, every file would appear to be deleted.
    if (accessToken !== this.verifiedToken) {
      const { userId } = await fetchAccount(this.dependencies, accessToken);
      if (userId !== this.account.userId) {
        await this.onAuthorizationLost();
        throw new CloudError(
          'notAuthenticated',
          `The access token belongs to ${userId}; expected ${this.account.userId}.`,
        );
      }
      this.verifiedToken = accessToken;
    }
    return sendDriveRequest(this.dependencies, accessToken, request);
  }
}
