import { IconButton } from '@/components/IconButton';
import { EllipsisIcon, PlusIcon } from '@/components/icons';
import type { FrameProps } from '@/components/screen/ScreenFrame';
import type { RefreshProps } from '@/components/screen/useRefreshControl';
import { selectClub } from '@/domain/clubs/selectClub';
import { joinDetails } from '@/domain/formatText';
import { useActions, useClubValue } from '@/state/RuntimeContext';
import { SyncStatus } from '../common/SyncStatus';
import { useClubMenu } from './useClubMenu';

type Options = {
  /** Follows the club's name in the overline. */
  detail?: string | false;
  addAction?: { label: string; onPress: () => void } | false;
};

/** The frame properties that the four tabs of Club home share. */
export function useTabFrame(
  clubId: string,
  { detail, addAction }: Options = {},
): Omit<FrameProps, 'title'> & RefreshProps {
  const { sync } = useActions();
  const showClubMenu = useClubMenu(clubId);
  const clubName = useClubValue(clubId, (records) => selectClub(records)?.name);
  return {
    isInTab: true,
    overline: joinDetails(clubName, detail),
    status: <SyncStatus />,
    onRefresh: sync,
    actions: (
      <>
        {addAction && <IconButton icon={PlusIcon} {...addAction} />}
        <IconButton icon={EllipsisIcon} label="Club menu" onPress={showClubMenu} />
      </>
    ),
  };
}
