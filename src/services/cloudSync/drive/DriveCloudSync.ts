import { CloudError } from '../CloudError';
import type {
  ChangePage,
  CloudEvent,
  CloudEventListener,
  CloudRecord,
  CloudSync,
  CloudZone,
} from '../CloudSync';
import type { DriveSession } from './createDriveSession';
import type { DriveDependencies } from './DriveDependencies';
import { convertToCloudError } from './driveErrors';
import { parseInvitationFileId } from './invitations';
import { DriveSessionManager } from './DriveSessionManager';
import { startForegroundPolling } from './startForegroundPolling';

/** `CloudSync` over Google Drive, with one JSON file per zone. */
export class DriveCloudSync implements CloudSync {
  readonly requiresInviteeEmail = true;
  private readonly sessions: DriveSessionManager;
  private readonly listeners = new Set<CloudEventListener>();
  private readonly undeliveredUrls = new Set<string>();
  private stopPolling = (): void => {};

  constructor(private readonly dependencies: DriveDependencies) {
    this.sessions = new DriveSessionManager(dependencies, () =>
      this.emitEvent({ type: 'accountChanged' }),
    );
    dependencies.linking.addEventListener('url', ({ url }) => this.handleLink(url));
    void dependencies.linking.getInitialURL().then((url) => this.handleLink(url));
  }

  requestConsent(): Promise<void> {
    return this.sessions.requestConsent().catch(throwCloudError);
  }

  async getAccount(): Promise<{ userId: string } | null> {
    const session = await this.sessions.getSession().catch(throwCloudError);
    return session && { userId: session.account.userId };
  }

  listZones(): Promise<CloudZone[]> {
    return this.runInSession(({ files }) => files.listZones());
  }

  createZone(zoneId: string): Promise<void> {
    return this.runInSession(({ files }) => files.createZone(zoneId));
  }

  deleteZone(zoneId: string): Promise<void> {
    return this.runInSession(({ files }) => files.deleteZone(zoneId));
  }

  pushChanges(
    zoneId: string,
    changes: CloudRecord[],
  ): Promise<{ versions: Record<string, string> }> {
    return this.runInSession(({ records }) => records.pushChanges(zoneId, changes));
  }

  pullChanges(zoneId: string, sinceToken: string | null): Promise<ChangePage> {
    return this.runInSession(({ records }) => records.pullChanges(zoneId, sinceToken));
  }

  shareZone(zoneId: string, options: { title: string; inviteeEmail?: string }): Promise<void> {
    return this.runInSession(({ sharing }) =>
      sharing.shareZone(zoneId, options.title, options.inviteeEmail),
    );
  }

  acceptShare(url: string): Promise<{ zoneId: string }> {
    return this.runInSession(({ sharing }) => sharing.acceptShare(url));
  }

  listParticipantIds(zoneId: string): Promise<string[]> {
    return this.runInSession(({ sharing }) => sharing.listParticipantIds(zoneId));
  }

  removeParticipant(zoneId: string, userId: string): Promise<void> {
    return this.runInSession(({ sharing }) => sharing.removeParticipant(zoneId, userId));
  }

  addListener(listener: CloudEventListener): () => void {
    if (this.listeners.size === 0) {
      this.stopPolling = startForegroundPolling(this.dependencies, () => this.pollMetadata());
    }
    this.listeners.add(listener);
    for (const url of this.undeliveredUrls) this.emitEvent({ type: 'shareReceived', url });
    this.undeliveredUrls.clear();
    return () => {
      this.listeners.delete(listener);
      if (this.listeners.size === 0) this.stopPolling();
    };
  }

  private async runInSession<Result>(
    task: (session: DriveSession) => Promise<Result>,
  ): Promise<Result> {
    const session = await this.sessions.getSession().catch(throwCloudError);
    if (!session) throw new CloudError('notAuthenticated', 'No Google account has given consent.');
    return task(session).catch(throwCloudError);
  }

  private async pollMetadata(): Promise<void> {
    const session = await this.sessions.getSession();
    if (await session?.records.detectChange()) this.emitEvent({ type: 'zonesChanged' });
  }

  private handleLink(url: string | null | undefined): void {
    if (!url || !parseInvitationFileId(url)) return;
    if (this.listeners.size === 0) this.undeliveredUrls.add(url);
    else this.emitEvent({ type: 'shareReceived', url });
  }

  /** Does not await the listeners: one may be waiting for the call that emits `event`. */
  private emitEvent(event: CloudEvent): void {
    this.listeners.forEach((listener) => void listener(event));
  }
}

function throwCloudError(error: unknown): never {
  throw convertToCloudError(error);
}
