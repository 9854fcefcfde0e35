import type { FakeCloud } from '../../dev/cloud/FakeCloud';
import { selectBooksByStatus } from '../../src/domain/books/selectBooks';
import { getPollStatus, selectPolls } from '../../src/domain/polls/selectPolls';
import { isClubZoneId } from '../../src/domain/records/zoneIds';
import type { CloudRecord } from '../../src/services/cloudSync/CloudSync';
import type { AppState } from '../../src/state/store';
import type { Entry } from '../../src/sync/mergeEntry';
import type { SyncRecord } from '../../src/sync/SyncRecord';
import type { SimulatedDevice } from './SimulatedDevice';

/** Starts the text of every private note, followed by its author's id. */
export const PRIVATE_TEXT_PREFIX = 'private text of ';

/** `previous` is the copy that the device had when it made the edit. */
type Edit = { zoneId: string; cloudId: string; record: SyncRecord; previous: SyncRecord | null };

/** Watches storage writes, pushes and store updates, and collects violated invariants. */
export class Oracle {
  readonly violations: string[] = [];
  /** The accounts that tried to leave, or that the owner tried to remove. */
  readonly departedUserIds = new Set<string>();
  private readonly dequeuedEdits: Edit[] = [];
  /** By device name and storage key. */
  private readonly queuedEdits = new Map<string, Edit[]>();
  private readonly resultsByPollId = new Map<string, string>();

  check(condition: boolean, message: string) {
    if (!condition) this.violations.push(message);
  }

  observeStorageWrite(device: SimulatedDevice, values: Record<string, string>) {
    for (const [key, value] of Object.entries(values)) {
      const [kind, userId, zoneId, cloudId] = key.split('/') as [string, string, string, string];
      if (kind === 'zone' && value === 'removed') this.observeRemoval(device, userId, zoneId);
      if (kind !== 'record') continue;
      this.check(
        !value.includes(PRIVATE_TEXT_PREFIX) || value.includes(PRIVATE_TEXT_PREFIX + userId),
        `${device.name} stored another account's private text at ${key}.`,
      );
      const { record, sequence } = JSON.parse(value) as Entry;
      const queueKey = `${device.name}:${key}`;
      const edits = this.queuedEdits.get(queueKey) ?? [];
      if (sequence === null) {
        this.dequeuedEdits.push(...edits);
        this.queuedEdits.delete(queueKey);
        continue;
      }
      const previous = JSON.parse(device.storage.values.get(key) ?? '{}').record ?? null;
      if (record && JSON.stringify(record) !== JSON.stringify(previous)) {
        this.queuedEdits.set(queueKey, [...edits, { zoneId, cloudId, record, previous }]);
      }
    }
  }

  observePush(userId: string, zoneId: string, records: CloudRecord[]) {
    for (const { id, payload } of records) {
      this.check(
        !isClubZoneId(zoneId) || !payload.includes(PRIVATE_TEXT_PREFIX),
        `Private text was sent to a club's zone in ${id}.`,
      );
      this.check(
        JSON.parse(payload).updatedBy === userId,
        `${userId} pushed another account's ${id}.`,
      );
    }
  }

  observeState({ name, app }: SimulatedDevice, { zones }: AppState) {
    for (const records of Object.values(zones)) {
      const openPolls = selectPolls(records).filter(
        (poll) => getPollStatus(records, poll, app.clock.now()) === 'open',
      );
      this.check(openPolls.length <= 1, `${name} has ${openPolls.length} open polls.`);
      this.check(
        selectBooksByStatus(records).current.length <= 1,
        `${name} has several current books.`,
      );
      for (const [pollId, result] of records.pollResult) {
        const resultText = JSON.stringify(result);
        const firstResultText = this.resultsByPollId.get(pollId) ?? resultText;
        this.resultsByPollId.set(pollId, firstResultText);
        this.check(
          resultText === firstResultText,
          `The result of poll ${pollId} changed on ${name}.`,
        );
      }
    }
  }

  /** Requires that each edit is in `cloud`, or is superseded there by a later write. */
  checkEdits(cloud: FakeCloud) {
    this.check(this.queuedEdits.size === 0, `Still queued: ${[...this.queuedEdits.keys()]}.`);
    for (const { zoneId, cloudId, record, previous } of this.dequeuedEdits) {
      const zone = cloud.zones[zoneId];
      const payload = zone?.changeLog[(zone.versions[cloudId] ?? 0) - 1]?.payload;
      const cloudRecord = JSON.parse(payload ?? '{}');
      // A shared note's tombstone supersedes every edit of that note, and nothing supersedes it.
      if (record.type === 'note' && (record.data === null || cloudRecord.data === null)) {
        this.check(cloudRecord.data === null, `The deleted note ${cloudId} is in the cloud.`);
        continue;
      }
      const isPresentOrSuperseded =
        cloudRecord.updatedAt >= record.updatedAt && payload !== JSON.stringify(previous);
      this.check(
        isPresentOrSuperseded,
        `Lost edit ${JSON.stringify(record)}; the cloud has ${payload}.`,
      );
    }
  }

  get resultCount() {
    return this.resultsByPollId.size;
  }

  /** Losing access is the only legitimate way to lose a queued edit. */
  private observeRemoval({ name }: SimulatedDevice, userId: string, zoneId: string) {
    this.check(
      isClubZoneId(zoneId) && this.departedUserIds.has(userId),
      `${name} removed ${zoneId}, which ${userId} could access.`,
    );
    for (const queueKey of this.queuedEdits.keys()) {
      if (queueKey.startsWith(`${name}:record/${userId}/${zoneId}/`))
        this.queuedEdits.delete(queueKey);
    }
  }
}
