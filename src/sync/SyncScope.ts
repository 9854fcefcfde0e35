import type { CommandContext } from '@/domain/CommandContext';
import { getPrivateZoneId } from '@/domain/records/zoneIds';
import type { Change } from '@/domain/records/Change';
import type { Clock } from '@/services/clock/Clock';
import type { AccountCloud } from './AccountCloud';
import type { Replica } from './Replica';

/** The dependencies of all sync work for one account. */
export type SyncScope = { replica: Replica; cloud: AccountCloud; clock: Clock };

export function getCommandContext({ replica, clock }: SyncScope, clubId: string): CommandContext {
  return {
    records: replica.getRecords(clubId),
    privateRecords: replica.getRecords(getPrivateZoneId(replica.userId)),
    userId: replica.userId,
    now: clock.now(),
  };
}

/** Runs `command` on the latest records, then stores and queues its changes. */
export function writeCommand(
  scope: SyncScope,
  clubId: string,
  command: (context: CommandContext) => Change[],
): Promise<void> {
  return scope.replica.write(clubId, scope.clock.now(), () =>
    command(getCommandContext(scope, clubId)),
  );
}
