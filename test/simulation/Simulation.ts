import { createHash } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { FakeCloud } from '../../dev/cloud/FakeCloud';
import type { CloudTransport } from '../../dev/cloud/FakeCloudSync';
import { toBookInput } from '../../src/domain/books/bookInput';
import { listPollsAwaitingCount } from '../../src/domain/polls/selectPolls';
import { getClubZoneId } from '../../src/domain/records/zoneIds';
import { UserFacingError } from '../../src/domain/UserFacingError';
import { CloudError } from '../../src/services/cloudSync/CloudError';
import type { CloudRecord } from '../../src/services/cloudSync/CloudSync';
import { selectClubIds } from '../../src/state/selectors';
import { DAY, HOUR, MINUTE, START_TIME, TestDevice } from '../support/TestDevice';
import { Oracle } from './Oracle';
import { Random } from './Random';
import { INJECTED_STORAGE_ERROR, SimulatedDevice } from './SimulatedDevice';
import { flushPromises, SimulatedNetwork } from './SimulatedNetwork';
import { GUEST_USER_IDS, inviteMembers, listSteps, type StepContext } from './steps';

const STEP_COUNT = 200;
/** One device per item. Maya owns the club. */
const USER_IDS = ['maya', 'maya', 'tom', 'tom', 'priya'];
const CLOCK_OFFSETS_MS = [0, 0, 0, -MINUTE, MINUTE, -HOUR, HOUR, -DAY, DAY];

export type SimulationResult = {
  violations: string[];
  /** The number of successful actions and of injected faults, by name. */
  eventCounts: Record<string, number>;
  trace: string[];
  /** A digest of the cloud's final contents. */
  checksum: string;
};

function isExpectedError(error: unknown): boolean {
  if (error instanceof UserFacingError) return !error.cause || isExpectedError(error.cause);
  const isAccountClosed = /^The replica of account \w+ is closed/.test((error as Error).message);
  return error instanceof CloudError || error === INJECTED_STORAGE_ERROR || isAccountClosed;
}

class Simulation implements StepContext {
  readonly cloud = new FakeCloud();
  readonly oracle = new Oracle();
  private readonly eventCounts: Record<string, number> = {};
  private readonly trace: string[] = [];
  private readonly network: SimulatedNetwork;
  readonly clubId: string;
  readonly devices: SimulatedDevice[];
  invitationUrl = '';

  constructor(readonly random: Random) {
    this.clubId = getClubZoneId(random.nextId());
    this.cloud.pageSize = random.pickItem([3, 20, 200])!;
    this.network = new SimulatedNetwork(this.cloud, random, (name) => this.countEvent(name));
    const transport: CloudTransport = (method, args) => {
      if (method === 'pushChanges')
        this.oracle.observePush(...(args as [string, string, CloudRecord[]]));
      return this.network.sendRequest(method, args);
    };
    this.devices = USER_IDS.map(
      (userId, index) => new SimulatedDevice(`${userId}-${index}`, userId, transport, this.oracle),
    );
  }

  async run(): Promise<SimulationResult> {
    await this.createClub();
    this.network.isReliable = false;
    for (let index = 0; index < STEP_COUNT; index++) await this.runStep();
    await this.reconnectDevices();
    await this.checkConvergence();
    this.oracle.checkEdits(this.cloud);
    return {
      violations: this.oracle.violations,
      eventCounts: { ...this.eventCounts, pollResult: this.oracle.resultCount },
      trace: this.trace,
      checksum: createHash('sha256').update(JSON.stringify(this.cloud.zones)).digest('hex'),
    };
  }

  private countEvent(name: string) {
    this.eventCounts[name] = (this.eventCounts[name] ?? 0) + 1;
  }

  private async createClub() {
    const { clubId, devices, random } = this;
    for (const device of devices)
      await device.launch(START_TIME + random.pickItem(CLOCK_OFFSETS_MS)!);
    await devices[0]!.app.actions.createClub(clubId, { name: 'Tuesday Readers', description: '' });
    await this.joinAllDevices();
    for (const { app, name } of devices) {
      await app.actions.proposeBook(clubId, random.nextId(), toBookInput({ title: name }));
    }
    await this.syncDevices();
  }

  private async joinAllDevices() {
    await inviteMembers(this, this.devices[0]!);
    for (const { app } of this.devices) {
      await app.actions.acceptInvitation(this.invitationUrl);
      await app.sync();
    }
    await this.syncDevices();
  }

  /** Three rounds: edits upload, the owner reconciles and polls are counted, and all download. */
  private async syncDevices() {
    for (let round = 0; round < 3; round++) for (const { app } of this.devices) await app.sync();
  }

  /** Starts one step without waiting for it, then lets time pass and delivers some messages. */
  private async runStep() {
    const { random } = this;
    const device = random.pickItem(this.devices)!;
    if (!device.isRunning) await device.launch();
    const steps = listSteps(this, device);
    let offset = random.nextFloat() * steps.reduce((sum, { weight }) => sum + weight, 0);
    const { name, run } = steps.find(({ weight }) => (offset -= weight) < 0) ?? steps[0]!;
    this.trace.push(`${device.name} ${name}`);
    run()?.then(
      () => this.countEvent(name),
      (error) =>
        this.oracle.check(isExpectedError(error), `${name} threw ${(error.cause ?? error).stack}`),
    );
    await flushPromises();

    // A step of zero duration produces equal timestamps.
    const durationMs = random.pickItem([0, 0, 1000, MINUTE, 10 * MINUTE])!;
    for (const { app } of this.devices) app.clock.advance(durationMs);
    await flushPromises();
    await this.network.deliverMessages(random.nextInteger(24));
  }

  private async reconnectDevices() {
    this.network.isReliable = true;
    for (const device of this.devices) {
      device.isStorageFull = false;
      device.writeCountBeforeKill = Infinity;
    }
    await this.network.deliverMessages(Infinity);
    for (const device of this.devices) {
      if (!device.isRunning) await device.launch();
      device.setOnline(true);
      // Ends any delay that a rate limit imposed.
      device.app.clock.advance(10 * MINUTE);
      // Each account's queue uploads only while that account is signed in.
      for (const userId of [...GUEST_USER_IDS, device.userId])
        await device.app.cloudSync.switchAccount(userId);
    }
    await this.syncDevices();
    await this.joinAllDevices();
  }

  /** Compares each device, before and after a restart, with a new install of the same account. */
  private async checkConvergence() {
    const { clubId, oracle } = this;
    for (const device of this.devices) {
      const { name, userId, app } = device;
      const { syncOutcome, queuedChangeCount } = app.state;
      oracle.check(syncOutcome === 'synced' && queuedChangeCount === 0, `${name} is not in sync.`);
      oracle.check(
        selectClubIds(app.state, 'member').includes(clubId),
        `${name} could not rejoin.`,
      );
      const uncountedPolls = listPollsAwaitingCount(app.getRecords(clubId), app.clock.now());
      oracle.check(uncountedPolls.length === 0, `${name} has an uncounted poll.`);

      const reference = await new TestDevice(this.cloud, userId, app.clock).launch();
      await reference.sync();
      const expected = await this.readContents(reference);
      oracle.check(
        isDeepStrictEqual(await this.readContents(app), expected),
        `${name} differs from the cloud.`,
      );
      device.setOnline(false);
      await device.launch();
      oracle.check(
        isDeepStrictEqual(await this.readContents(device.app), expected),
        `The storage of ${name} differs from the cloud.`,
      );
    }
  }

  private async readContents(app: TestDevice) {
    const bookIds = [...app.getRecords(this.clubId).book.keys()].sort();
    const covers = await Promise.all(
      bookIds.map((id) => app.actions.readCoverImage(this.clubId, id)),
    );
    return { zones: app.state.zones, covers };
  }
}

/** Deterministic for `seed`. Calls must not overlap, because each replaces `Math.random`. */
export async function runSimulation(seed: number): Promise<SimulationResult> {
  const random = new Random(seed);
  const originalRandom = Math.random;
  // The engine draws its retry jitter from `Math.random`. A constant keeps other callers, such as
  // source map lookups, from advancing the seeded sequence.
  const jitter = random.nextFloat();
  Math.random = () => jitter;
  try {
    return await new Simulation(random).run();
  } finally {
    await flushPromises();
    Math.random = originalRandom;
  }
}
