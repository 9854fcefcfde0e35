import type { CloudEvent, CloudEventListener } from '../CloudSync';
import type { NativeEvent, Spec } from '../specs/NativeCloudKitIOS';

function toCloudEvent({ type, url }: NativeEvent): CloudEvent {
  if (type === 'shareReceived' && url !== null) return { type, url };
  return { type: type === 'accountChanged' ? type : 'zonesChanged' };
}

/** The native module buffers events until the first listener is added. */
export class CloudKitEvents {
  private readonly listeners = new Set<CloudEventListener>();
  private readonly undeliveredInvitations: CloudEvent[] = [];
  private isStarted = false;

  constructor(private readonly native: Spec) {}

  addListener(listener: CloudEventListener): () => void {
    this.listeners.add(listener);
    if (!this.isStarted) {
      this.isStarted = true;
      this.native.onEvent((event) => this.handleNativeEvent(event));
      this.native.startEvents();
    }
    for (const event of this.undeliveredInvitations.splice(0)) void this.emitEvent(event);
    return () => this.listeners.delete(listener);
  }

  /** Resolves when every listener has settled. A listener reports its own errors. */
  async emitEvent(event: CloudEvent): Promise<void> {
    if (this.listeners.size === 0 && event.type === 'shareReceived') {
      this.undeliveredInvitations.push(event);
    }
    await Promise.allSettled([...this.listeners].map(async (listener) => listener(event)));
  }

  private async handleNativeEvent(event: NativeEvent): Promise<void> {
    await this.emitEvent(toCloudEvent(event));
    this.native.completeEvent(event.id);
  }
}
