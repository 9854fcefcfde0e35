import { z } from 'zod';
import { createMutex } from '@/services/concurrency';
import { readValue } from '@/services/storage/readValue';
import { createDriveSession, type DriveSession } from './createDriveSession';
import { fetchAccount, type DriveAccount } from './DriveConnection';
import type { DriveDependencies } from './DriveDependencies';

const ACCOUNT_KEY = 'device/drive/account';
const accountSchema = z.object({ userId: z.string(), email: z.string() });

/** Persists the account that gave consent, and holds its session. */
export class DriveSessionManager {
  private readonly mutex = createMutex();
  /** `undefined` until the stored account has been read. */
  private session: DriveSession | null | undefined;

  constructor(
    private readonly dependencies: DriveDependencies,
    private readonly onAccountChanged: () => void,
  ) {}

  getSession(): Promise<DriveSession | null> {
    return this.mutex(async () => {
      if (this.session === undefined) {
        const value = await readValue(this.dependencies.storage, ACCOUNT_KEY);
        this.session = value ? this.createSession(accountSchema.parse(JSON.parse(value))) : null;
      }
      return this.session;
    });
  }

  async requestConsent(): Promise<void> {
    const accessToken = await this.dependencies.googleAccount.requestConsent();
    const account = await fetchAccount(this.dependencies, accessToken);
    await this.mutex(async () => {
      await this.dependencies.storage.setMany({ [ACCOUNT_KEY]: JSON.stringify(account) });
      this.session = this.createSession(account);
      this.onAccountChanged();
    });
  }

  private createSession(account: DriveAccount): DriveSession {
    const session = createDriveSession(this.dependencies, account, () => this.endSession(session));
    return session;
  }

  private endSession(session: DriveSession): Promise<void> {
    return this.mutex(async () => {
      if (this.session !== session) return;
      await this.dependencies.storage.removeMany([ACCOUNT_KEY]);
      this.session = null;
      this.onAccountChanged();
    });
  }
}
