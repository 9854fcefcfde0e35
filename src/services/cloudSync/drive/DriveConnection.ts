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

  /** Retries once with a new token if the first is expired or belongs to another account. */
  async sendRequest(request: DriveRequest): Promise<DriveResponse> {
    const { clock, googleAccount } = this.dependencies;
    const cachedToken = await this.getAccessToken();
    try {
      if (await this.verifyToken(cachedToken)) {
        return await sendDriveRequest(this.dependencies, cachedToken, request);
      }
    } catch (error) {
      if (!hasCloudErrorCode(error, 'notAuthenticated')) throw error;
    }

    await runWithTimeout(clock, REQUEST_TIMEOUT_MS, () =>
      googleAccount.clearAccessToken(cachedToken),
    );
    const newToken = await this.getAccessToken();
    if (!(await this.verifyToken(newToken))) {
      await this.onAuthorizationLost();
      throw new CloudError(
        'notAuthenticated',
        `The access token does not belong to account ${this.account.userId}.`,
      );
    }
    return sendDriveRequest(this.dependencies, newToken, request);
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

  /** Checks the token's account: with another account's token, every file appears deleted. */
  private async verifyToken(accessToken: string): Promise<boolean> {
    if (accessToken === this.verifiedToken) return true;
    const { userId } = await fetchAccount(this.dependencies, accessToken);
    if (userId !== this.account.userId) return false;
    this.verifiedToken = accessToken;
    return true;
  }
}
