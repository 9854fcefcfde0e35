import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { ColorName } from '@/theme/colors';
import { createStyles } from '@/theme/createStyles';
import { sizes, spacing } from '@/theme/dimensions';
import { Icon, type IconType } from './Icon';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

type Props = Omit<TouchableProps, 'children' | 'style'> & {
  title: string;
  /** `itemTitle` is bold and limited to three lines. `body` shows the whole text. */
  titleVariant?: 'body' | 'itemTitle';
  titleLineCount?: number;
  color?: ColorName;
  subtitle?: string | undefined;
  /** Further lines below the subtitle. */
  children?: ReactNode;
  icon?: IconType | undefined;
  leading?: ReactNode;
  trailing?: ReactNode;
  trailingIcon?: IconType | undefined;
  /** A separate control beside the row's own touch target. */
  accessory?: ReactNode;
};

export function ListRow({
  title,
  titleVariant = 'body',
  titleLineCount = titleVariant === 'itemTitle' ? 3 : undefined,
  color = 'textPrimary',
  subtitle,
  children,
  icon,
  leading,
  trailing,
  trailingIcon,
  accessory,
  ...touchableProps
}: Props): ReactElement {
  const styles = useStyles();
  const rowStyle = [styles.row, Boolean(accessory) && styles.rowBeforeAccessory];
  const content = (
    <>
      {icon && (
        <View style={styles.iconTile}>
          <Icon icon={icon} size={18} color={color} />
        </View>
      )}
      {leading}
      <Column fill style={styles.text}>
        <Text variant={titleVariant} color={color} numberOfLines={titleLineCount}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" numberOfLines={2}>
            {subtitle}
          </Text>
        ) : null}
        {children}
      </Column>
      {trailing}
      {trailingIcon && <Icon icon={trailingIcon} size={18} color="textSecondary" />}
    </>
  );
  return (
    <Row style={styles.container}>
      {touchableProps.onPress ? (
        <Touchable {...touchableProps} style={rowStyle}>
          {content}
        </Touchable>
      ) : (
        <View style={rowStyle}>{content}</View>
      )}
      {accessory}
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  container: { gap: 0 },
  row: {
    flex: 1,
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
  },
  rowBeforeAccessory: { paddingRight: 0 },
  iconTile: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 10,
    backgroundColor: colors.surfaceRaised,
  },
  text: { gap: 2 },
}));
