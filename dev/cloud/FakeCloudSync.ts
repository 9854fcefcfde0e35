import { CloudError } from '../../src/services/cloudSync/CloudError';
import type {
  ChangePage,
  CloudEvent,
  CloudEventListener,
  CloudRecord,
  CloudSync,
  CloudZone,
} from '../../src/services/cloudSync/CloudSync';
import type { FakeCloud } from './FakeCloud';

export const CLOUD_MODES = ['succeed', 'slow', 'offline', 'refuse'] as const;
export type CloudMode = (typeof CLOUD_MODES)[number];

export type CloudMethod = Exclude<keyof FakeCloud, 'zones' | 'pageSize' | 'addChangeListener'>;

/** Carries one call to a `FakeCloud`, in process or over HTTP. */
export type CloudTransport = (method: CloudMethod, args: unknown[]) => Promise<unknown>;

const SLOW_RESPONSE_MS = 2500;

export function createInProcessTransport(cloud: FakeCloud): CloudTransport {
  return async (method, args) => Reflect.apply(cloud[method], cloud, args);
}

/** One device's connection to a `FakeCloud`. */
export class FakeCloudSync implements CloudSync {
  requiresInviteeEmail = false;
  mode: CloudMode = 'succeed';
  transport: CloudTransport;
  /** Stands in for the system sharing sheet. */
  onInvitationCreated: (url: string) => void = () => {};
  private userId: string | null;
  private readonly listeners = new Set<CloudEventListener>();
  private undeliveredEvents: CloudEvent[] = [];

  constructor(transport: CloudTransport, userId: string | null) {
    this.transport = transport;
    this.userId = userId;
  }

  async switchAccount(userId: string | null): Promise<void> {
    this.userId = userId;
    await this.emitEvent({ type: 'accountChanged' });
  }

  async emitEvent(event: CloudEvent): Promise<void> {
    if (this.listeners.size === 0 && event.type === 'shareReceived')
      this.undeliveredEvents.push(event);
    await Promise.all([...this.listeners].map((listener) => listener(event)));
  }

  addListener(listener: CloudEventListener): () => void {
    this.listeners.add(listener);
    this.undeliveredEvents.splice(0).forEach(listener);
    return () => this.listeners.delete(listener);
  }

  async getAccount(): Promise<{ userId: string } | null> {
    return this.userId === null ? null : { userId: this.userId };
  }

  listZones(): Promise<CloudZone[]> {
    return this.sendRequest('listZones');
  }

  createZone(zoneId: string): Promise<void> {
    return this.sendRequest('createZone', zoneId);
  }

  deleteZone(zoneId: string): Promise<void> {
    return this.sendRequest('deleteZone', zoneId);
  }

  pushChanges(
    zoneId: string,
    records: CloudRecord[],
  ): Promise<{ versions: Record<string, string> }> {
    return this.sendRequest('pushChanges', zoneId, records);
  }

  pullChanges(zoneId: string, sinceToken: string | null): Promise<ChangePage> {
    return this.sendRequest('pullChanges', zoneId, sinceToken);
  }

  async shareZone(zoneId: string): Promise<void> {
    this.onInvitationCreated(await this.sendRequest('shareZone', zoneId));
  }

  acceptShare(url: string): Promise<{ zoneId: string }> {
    return this.sendRequest('acceptShare', url);
  }

  listParticipantIds(zoneId: string): Promise<string[]> {
    return this.sendRequest('listParticipantIds', zoneId);
  }

  removeParticipant(zoneId: string, userId: string): Promise<void> {
    return this.sendRequest('removeParticipant', zoneId, userId);
  }

  private async sendRequest<Result>(method: CloudMethod, ...args: unknown[]): Promise<Result> {
    if (this.mode === 'slow')
      await new Promise<void>((resolve) => setTimeout(resolve, SLOW_RESPONSE_MS));
    if (this.mode === 'offline')
      throw new CloudError('offline', `${method} failed: mode is offline.`);
    if (this.userId === null)
      throw new CloudError('notAuthenticated', `${method} requires an account.`);
    if (this.mode === 'refuse' && method === 'pushChanges') {
      throw new CloudError('quotaExceeded', `${method} failed: mode is refuse.`);
    }
    return (await this.transport(method, [this.userId, ...args])) as Result;
  }
}
