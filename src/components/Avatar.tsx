import type { ReactElement } from 'react';
import { View } from 'react-native';
import { getNameInitials } from '@/domain/books/getTitleInitials';
import { toPerson, type Member, type Person } from '@/domain/clubs/selectClub';
import { hashText } from '@/domain/formatText';
import { useColors } from '@/theme/colors';
import { getCoverColors } from '@/theme/coverPalette';
import { createStyles } from '@/theme/createStyles';
import { radii } from '@/theme/dimensions';
import { Icon } from './Icon';
import { UserIcon } from './icons';
import { Text } from './Text';

export function Avatar({ person, size = 24 }: { person: Person; size?: number }): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const backgroundColor = person.id ? getCoverColors(hashText(person.id))[0] : colors.surfaceRaised;
  const [firstName = ''] = person.name.split(' ');
  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size, backgroundColor }]}>
      {person.id ? (
        <Text
          variant="label"
          color="onAccent"
          allowFontScaling={false}
          style={{ fontSize: size * 0.46, lineHeight: size * 0.7 }}
        >
          {getNameInitials(firstName)}
        </Text>
      ) : (
        <Icon icon={UserIcon} size={size * 0.6} color="textSecondary" />
      )}
    </View>
  );
}

/** Overlapping avatars. It is decorative: the text beside it gives the names or the count. */
export function AvatarStack({
  members,
  maxCount = 5,
}: {
  members: Member[];
  maxCount?: number;
}): ReactElement | null {
  const styles = useStyles();
  if (members.length === 0) return null;
  const visibleMembers = members.length > maxCount ? members.slice(0, maxCount - 1) : members;
  const hiddenCount = members.length - visibleMembers.length;
  return (
    <View aria-hidden style={styles.stack}>
      {visibleMembers.map((member) => (
        <View key={member.id} style={styles.ring}>
          <Avatar person={toPerson(member)} size={26} />
        </View>
      ))}
      {hiddenCount > 0 && (
        <View style={[styles.ring, styles.avatar, styles.overflow]}>
          <Text variant="figure" allowFontScaling={false}>
            +{hiddenCount}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  stack: { flexDirection: 'row', paddingRight: 7 },
  ring: { marginRight: -7, borderRadius: radii.pill, borderWidth: 2, borderColor: colors.surface },
  overflow: {
    minWidth: 30,
    height: 30,
    paddingHorizontal: 5,
    backgroundColor: colors.surfaceRaised,
  },
}));
