import type { ReactElement } from 'react';
import { Icon } from '@/components/Icon';
import { CloudOffIcon } from '@/components/icons';
import { Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { formatCount, joinDetails } from '@/domain/formatText';
import { useAppState } from '@/state/RuntimeContext';
import { selectIsOffline } from '@/state/selectors';
import type { AppState } from '@/state/store';

function describeSyncStatus(state: AppState): string | null {
  const isOffline = selectIsOffline(state);
  if (!isOffline && state.syncOutcome !== 'failed') return null;
  const count = state.queuedChangeCount;
  return joinDetails(
    isOffline ? 'Offline' : "Can't sync",
    count > 0 && `${formatCount(count, 'change')} will upload later`,
  );
}

/** One quiet line while the device is offline or a sync has failed. */
export function SyncStatus(): ReactElement | null {
  const message = useAppState(describeSyncStatus);
  if (!message) return null;
  return (
    <Row>
      <Icon icon={CloudOffIcon} size={15} color="textSecondary" />
      <Text variant="caption">{message}</Text>
    </Row>
  );
}
