import type { FakeCloud } from '../../dev/cloud/FakeCloud';
import type { CloudMethod } from '../../dev/cloud/FakeCloudSync';
import { CloudError } from '../../src/services/cloudSync/CloudError';
import type { Random } from './Random';

export function flushPromises() {
  return new Promise((resolve) => setImmediate(resolve));
}

/** Holds each request and each response until the simulation delivers it, in random order. */
export class SimulatedNetwork {
  /** While set, calls complete immediately and never fail. */
  isReliable = true;
  private readonly messages: (() => void)[] = [];

  constructor(
    private readonly cloud: FakeCloud,
    private readonly random: Random,
    private readonly countEvent: (name: string) => void,
  ) {}

  async sendRequest(method: CloudMethod, args: unknown[]): Promise<unknown> {
    await this.waitForDelivery();
    if (this.injectFault('serverError', 0.01)) throw new CloudError('unknown', 'Injected.');
    if (this.injectFault('rateLimit', 0.003))
      throw new CloudError('rateLimited', 'Injected.', 5000);
    let result: unknown;
    try {
      result = Reflect.apply(this.cloud[method], this.cloud, args);
    } catch (error) {
      this.countEvent((error as CloudError).code);
      throw error;
    } finally {
      await this.waitForDelivery();
    }
    if (this.injectFault('lostResponse', method === 'pushChanges' ? 0.1 : 0.01)) {
      throw new CloudError('offline', 'Injected.');
    }
    return result;
  }

  async deliverMessages(maxCount: number) {
    for (let count = 0; count < maxCount && this.messages.length > 0; count++) {
      this.messages.splice(this.random.nextInteger(this.messages.length), 1)[0]!();
      await flushPromises();
    }
  }

  private async waitForDelivery() {
    if (!this.isReliable) await new Promise<void>((resolve) => this.messages.push(resolve));
  }

  private injectFault(name: string, probability: number) {
    const isInjected = !this.isReliable && this.random.nextBoolean(probability);
    if (isInjected) this.countEvent(name);
    return isInjected;
  }
}
