import { useState, type ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { getTitleInitials } from '@/domain/books/getTitleInitials';
import { hashText } from '@/domain/formatText';
import { getCoverColors } from '@/theme/coverPalette';
import { createStyles } from '@/theme/createStyles';
import { radii } from '@/theme/dimensions';
import { Gradient } from './Gradient';
import { Icon } from './Icon';
import { BookOpenIcon } from './icons';
import { Text } from './Text';

export const COVER_WIDTHS = { tiny: 28, small: 42, medium: 66, large: 96 };

type Props = {
  title: string;
  /** Printed on a large placeholder. */
  author?: string | undefined;
  uri?: string | null | undefined;
  size: keyof typeof COVER_WIDTHS;
};

/** The colour of a title's placeholder cover, which also tints the book's card and header. */
export function getBookTint(title: string): string {
  return getCoverColors(hashText(title))[0];
}

/** The image covers a placeholder, which remains visible while it loads and if it fails. */
export function BookCover({ title, author, uri, size }: Props): ReactElement {
  const styles = useStyles();
  const [failedUri, setFailedUri] = useState<string | null>(null);
  const [from, to] = getCoverColors(hashText(title));
  const width = COVER_WIDTHS[size];
  const initials = getTitleInitials(title);
  const fontSize = Math.max(11, width * 0.3);
  return (
    <View
      aria-hidden
      style={[
        styles.cover,
        {
          width,
          height: width * 1.5,
          borderRadius: Math.min(radii.cover, width / 8),
          backgroundColor: to,
        },
      ]}
    >
      <Gradient from={from} to={to} end={{ x: 0.6, y: 1 }} />
      {initials === '' ? (
        <Icon icon={BookOpenIcon} size={fontSize} color="onAccent" />
      ) : (
        <Text
          variant="heading"
          color="onAccent"
          allowFontScaling={false}
          numberOfLines={1}
          style={{ fontSize, lineHeight: fontSize * 1.4 }}
        >
          {initials}
        </Text>
      )}
      {size === 'large' && (
        <Text
          variant="overline"
          color="onAccent"
          allowFontScaling={false}
          numberOfLines={1}
          isCentered
          style={styles.author}
        >
          {author}
        </Text>
      )}
      <View style={[styles.spine, { left: width * 0.07 }]} />
      {uri && uri !== failedUri ? (
        <Image
          testID="cover-image"
          source={{ uri }}
          onError={() => setFailedUri(uri)}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  cover: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  spine: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: 1,
    backgroundColor: colors.coverHighlight,
  },
  author: { position: 'absolute', left: 11, right: 5, bottom: 6, fontSize: 8, letterSpacing: 0.3 },
}));
