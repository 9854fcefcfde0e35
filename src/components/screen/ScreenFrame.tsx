import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, View, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles } from '@/theme/createStyles';
import { sizes, spacing } from '@/theme/dimensions';
import { Gradient } from '../Gradient';
import { IconButton } from '../IconButton';
import { ChevronLeftIcon, XIcon } from '../icons';
import { Column, Row } from '../Stack';
import { Text } from '../Text';

export type FrameProps = {
  title: string;
  /**
   * - `large`: a large title that scrolls away and reappears in the bar.
   * - `compact`: the title is always in the bar.
   * - `custom`: the content shows the title, and the bar shows it after scrolling.
   */
  titleMode?: 'large' | 'compact' | 'custom';
  overline?: string;
  /** A line below the large title. */
  status?: ReactNode;
  backButton?: 'back' | 'close' | 'none';
  actions?: ReactNode;
  /** Fixed above the keyboard and the home indicator. */
  footer?: ReactNode;
  /** A colour that fades down from the top edge. */
  tint?: string;
  /** Set inside the tab navigator, whose bar already covers the bottom inset. */
  isInTab?: boolean;
};

export type ScrollerParts = {
  heading: ReactNode;
  contentStyle: StyleProp<ViewStyle>;
  onScrollOffset: (offset: number) => void;
};

const TITLE_SCROLL_OFFSET = 48;

/** Owns a screen's insets, gutter, bar, footer and keyboard avoidance. `children` renders its scroller. */
export function ScreenFrame({
  title,
  titleMode = 'large',
  overline,
  status,
  backButton = 'back',
  actions,
  footer,
  tint,
  isInTab,
  children,
}: FrameProps & { children: (parts: ScrollerParts) => ReactNode }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const [isScrolled, setIsScrolled] = useState(false);
  const [isTitleScrolledAway, setIsTitleScrolledAway] = useState(false);
  const bottomInset = isInTab ? 0 : insets.bottom;

  const heading = titleMode === 'large' && (
    <Column gap="xs">
      {overline ? (
        <Text variant="overline" numberOfLines={2}>
          {overline}
        </Text>
      ) : null}
      <Text variant="title" role="heading">
        {title}
      </Text>
      {status}
    </Column>
  );

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={styles.screen}
    >
      {tint && (
        <View style={styles.tint}>
          <Gradient from={tint} opacity={0.35} end={{ x: 0, y: 1 }} />
        </View>
      )}
      <View
        style={[styles.barContainer, isScrolled && styles.scrolledBar, { paddingTop: insets.top }]}
      >
        <Row style={[styles.column, styles.bar]}>
          <Row style={styles.barSide}>
            {backButton !== 'none' && (
              <IconButton
                icon={backButton === 'back' ? ChevronLeftIcon : XIcon}
                label={backButton === 'back' ? 'Back' : 'Cancel'}
                onPress={() => navigation.goBack()}
              />
            )}
          </Row>
          {(titleMode === 'compact' || isTitleScrolledAway) && (
            <Text variant="itemTitle" role="heading" numberOfLines={1} maxFontSizeMultiplier={1.4}>
              {title}
            </Text>
          )}
          <Row style={[styles.barSide, styles.barActions]}>{actions}</Row>
        </Row>
      </View>
      <Column fill style={styles.column}>
        {children({
          heading,
          contentStyle: [
            styles.content,
            { paddingBottom: spacing.xl + (footer ? 0 : bottomInset) },
          ],
          onScrollOffset(offset) {
            setIsScrolled(offset > 0);
            setIsTitleScrolledAway(offset > TITLE_SCROLL_OFFSET);
          },
        })}
      </Column>
      {footer ? (
        <View style={[styles.footer, { paddingBottom: bottomInset + spacing.md }]}>
          <Column gap="sm" style={[styles.column, styles.gutter]}>
            {footer}
          </Column>
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  column: { width: '100%', maxWidth: sizes.maxContentWidth, alignSelf: 'center' },
  gutter: { paddingHorizontal: spacing.gutter },
  tint: { position: 'absolute', top: 0, left: 0, right: 0, height: 340 },
  barContainer: { borderBottomWidth: 1, borderBottomColor: colors.transparent },
  scrolledBar: { borderBottomColor: colors.border },
  bar: { paddingHorizontal: spacing.lg, paddingVertical: 6 },
  barSide: { flexGrow: 1, minWidth: sizes.touchTarget, minHeight: sizes.touchTarget },
  barActions: { justifyContent: 'flex-end' },
  content: { paddingTop: spacing.xs, paddingHorizontal: spacing.gutter },
  footer: {
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
