import { useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Avatar } from '@/components/Avatar';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { PencilIcon, UserMinusIcon } from '@/components/icons';
import { ListRow } from '@/components/ListRow';
import { useSheet } from '@/components/sheet/SheetContext';
import { Text } from '@/components/Text';
import { selectClub, toPerson, type Member } from '@/domain/clubs/selectClub';
import { joinDetails } from '@/domain/formatText';
import { useActions, useClubValue, useUserId } from '@/state/RuntimeContext';
import { createStyles } from '@/theme/createStyles';
import { spacing } from '@/theme/dimensions';
import { reportErrors } from '../common/reportErrors';
import { useDisplayNameSheet } from './useDisplayNameSheet';

export function MemberRow({ clubId, member }: { clubId: string; member: Member }): ReactElement {
  const styles = useStyles();
  const sheet = useSheet();
  const { removeMember } = useActions();
  const userId = useUserId();
  const ownerId = useClubValue(clubId, (records) => selectClub(records)?.ownerId);
  const editName = useDisplayNameSheet(clubId);
  const swipeable = useRef<SwipeableMethods>(null);
  const person = toPerson(member);
  const isSelf = member.id === userId;
  const isRemovable = userId === ownerId && !isSelf;

  function confirmRemove(): void {
    swipeable.current?.close();
    sheet.show({
      title: `Remove ${person.name}?`,
      message:
        'They lose access to the club, and their ballot in an open poll is discarded. Their notes and ratings stay, shown as “Former member”.',
      buttons: [
        {
          label: 'Remove member',
          variant: 'danger',
          onPress: () =>
            reportErrors(removeMember(clubId, member.id), `${person.name} was removed`),
        },
      ],
    });
  }

  const row = (
    <ListRow
      title={person.name}
      titleVariant="itemTitle"
      subtitle={joinDetails(member.id === ownerId ? 'Owner' : 'Member', isSelf && 'You')}
      leading={<Avatar person={person} size={40} />}
      accessory={
        (isSelf && (
          <IconButton icon={PencilIcon} label="Edit your name" isPlain onPress={editName} />
        )) ||
        (isRemovable && (
          <IconButton
            icon={UserMinusIcon}
            label={`Remove ${person.name}`}
            isPlain
            onPress={confirmRemove}
          />
        ))
      }
    />
  );
  if (!isRemovable) return row;

  return (
    <ReanimatedSwipeable
      ref={swipeable}
      overshootRight={false}
      onSwipeableWillOpen={confirmRemove}
      childrenContainerStyle={styles.swipeContent}
      renderRightActions={() => (
        <View aria-hidden style={styles.swipeAction}>
          <Icon icon={UserMinusIcon} color="danger" />
          <Text variant="label" color="danger">
            Remove
          </Text>
        </View>
      )}
    >
      {row}
    </ReanimatedSwipeable>
  );
}

const useStyles = createStyles((colors) => ({
  swipeContent: { backgroundColor: colors.surface },
  swipeAction: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xl,
    backgroundColor: colors.dangerSurface,
  },
}));
