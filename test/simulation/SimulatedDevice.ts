import { FakeCloud } from '../../dev/cloud/FakeCloud';
import type { CloudTransport } from '../../dev/cloud/FakeCloudSync';
import type { KeyValueStorage } from '../../src/services/storage/KeyValueStorage';
import { createRuntime } from '../../src/state/createRuntime';
import { ManualClock } from '../fakes/ManualClock';
import { MemoryStorage } from '../fakes/MemoryStorage';
import { TestDevice } from '../support/TestDevice';
import type { Oracle } from './Oracle';

export const INJECTED_STORAGE_ERROR = new Error('Injected storage failure.');

/** A phone whose storage outlives its app. Each launch is a new process, with new services. */
export class SimulatedDevice {
  readonly storage = new MemoryStorage();
  app!: TestDevice;
  /** The process is killed directly after this many further writes. */
  writeCountBeforeKill = Infinity;
  isStorageFull = false;
  private process = { isAlive: false };

  constructor(
    readonly name: string,
    readonly userId: string,
    private readonly transport: CloudTransport,
    private readonly oracle: Oracle,
  ) {}

  get isRunning() {
    return this.process.isAlive;
  }

  /** Kills the running process without letting it finish anything, and starts another. */
  async launch(now = this.app.clock.now()) {
    this.process.isAlive = false;
    const process = { isAlive: true };
    this.process = process;
    const runIfAlive = <Result>(call: () => Promise<Result>) =>
      process.isAlive ? call() : new Promise<Result>(() => {});

    const previous = this.app as TestDevice | undefined;
    const app = new TestDevice(new FakeCloud(), this.userId, new ManualClock(now));
    app.cloudSync.transport = (...args) => runIfAlive(() => this.transport(...args));
    this.app = app;
    this.setOnline(previous?.cloudSync.mode !== 'offline');
    this.writeCountBeforeKill = Infinity;

    const runWrite = (keys: string[], write: () => Promise<void>) =>
      runIfAlive(async () => {
        // The reminder reconciler logs its failures, so its keys are exempt.
        if (this.isStorageFull && !keys[0]?.startsWith('device/')) throw INJECTED_STORAGE_ERROR;
        await write();
        if (--this.writeCountBeforeKill === 0) process.isAlive = false;
        await runIfAlive(async () => {});
      });
    const storage: KeyValueStorage = {
      getAllKeys: () => runIfAlive(() => this.storage.getAllKeys()),
      getMany: (keys) => runIfAlive(() => this.storage.getMany(keys)),
      removeMany: (keys) => runWrite(keys, () => this.storage.removeMany(keys)),
      setMany: (values) =>
        runWrite(Object.keys(values), () => {
          this.oracle.observeStorageWrite(this, values);
          return this.storage.setMany(values);
        }),
    };
    app.runtime = createRuntime({ ...app.createServices(), storage });
    app.runtime.store.subscribe((state, { zones }) => {
      if (state.zones !== zones) this.oracle.observeState(this, state);
    });
    await app.runtime.start();
  }

  setOnline(isOnline: boolean) {
    this.app.cloudSync.mode = isOnline ? 'succeed' : 'offline';
    this.app.connectivity.setOnline(isOnline);
  }
}
