import { CloudError } from '@/services/cloudSync/CloudError';
import type { CloudSync } from '@/services/cloudSync/CloudSync';

/**
 * Binds cloud calls to the account `userId`. The device's account can change at any moment, and one
 * account's data must never be uploaded to another or be judged by another's responses.
 */
export class AccountCloud {
  private readonly cloudSync: CloudSync;
  private readonly userId: string;
  private isClosed = false;

  constructor(cloudSync: CloudSync, userId: string) {
    this.cloudSync = cloudSync;
    this.userId = userId;
  }

  close(): void {
    this.isClosed = true;
  }

  /** Rejects with `notAuthenticated` unless the account is the same before and after `request`. */
  async send<Result>(request: (cloudSync: CloudSync) => Promise<Result>): Promise<Result> {
    await this.assertAccount();
    try {
      return await request(this.cloudSync);
    } finally {
      await this.assertAccount();
    }
  }

  private async assertAccount(): Promise<void> {
    const account = await this.cloudSync.getAccount();
    if (this.isClosed || account?.userId !== this.userId) {
      throw new CloudError('notAuthenticated', `Account ${this.userId} is no longer signed in.`);
    }
  }
}
