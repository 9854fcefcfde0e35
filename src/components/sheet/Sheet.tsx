import { useEffect, useRef, type ReactElement } from 'react';
import {
  AccessibilityInfo,
  KeyboardAvoidingView,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import Animated, { FadeIn, FadeOut, SlideInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles } from '@/theme/createStyles';
import { MOTION_DURATION_MS, radii, sizes, spacing } from '@/theme/dimensions';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { CheckIcon, XIcon } from '../icons';
import { ListRow } from '../ListRow';
import { RowGroup } from '../RowGroup';
import { Column, Row } from '../Stack';
import { Text } from '../Text';
import type { SheetOption, SheetRequest } from './SheetContext';

type Props = {
  request: SheetRequest;
  /** Changes with each request, so that the content starts with fresh state. */
  contentKey: number;
  onClose: () => void;
};

function OptionRow({
  option,
  onClose,
}: {
  option: SheetOption;
  onClose: () => void;
}): ReactElement {
  const enabledColor = option.isDestructive ? 'danger' : 'textPrimary';
  return (
    <ListRow
      title={option.label}
      subtitle={option.disabledReason}
      icon={option.icon}
      leading={option.leading}
      color={option.disabledReason ? 'textSecondary' : enabledColor}
      disabled={Boolean(option.disabledReason)}
      {...(option.isSelected !== undefined && { role: 'radio', 'aria-checked': option.isSelected })}
      trailing={option.isSelected && <Icon icon={CheckIcon} color="accentText" />}
      onPress={() => {
        onClose();
        option.onPress();
      }}
    />
  );
}

export function Sheet({ request, contentKey, onClose }: Props): ReactElement {
  const { title, message, content, options, buttons, cancelLabel = 'Cancel' } = request;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const titleRef = useRef<View>(null);
  useEffect(() => {
    const timerId = setTimeout(() => {
      if (titleRef.current) AccessibilityInfo.sendAccessibilityEvent?.(titleRef.current, 'focus');
    }, MOTION_DURATION_MS);
    return () => clearTimeout(timerId);
  }, [contentKey]);

  return (
    <Animated.View
      role="dialog"
      aria-modal
      accessibilityViewIsModal
      aria-label={title}
      onAccessibilityEscape={onClose}
      entering={FadeIn.duration(MOTION_DURATION_MS)}
      exiting={FadeOut.duration(MOTION_DURATION_MS)}
      style={styles.overlay}
    >
      {/* The animated view must keep its frame: an animation ends at the position measured on mount. */}
      <Animated.View entering={SlideInDown.duration(MOTION_DURATION_MS)} style={styles.container}>
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-insets.bottom}
          style={styles.container}
        >
          <Pressable
            accessible={false}
            focusable={false}
            onPress={onClose}
            style={[styles.backdrop, { minHeight: insets.top + spacing.xl }]}
          />
          <View style={styles.panel}>
            <Row align="flex-start" style={styles.header}>
              <View ref={titleRef} accessible role="heading" style={styles.title}>
                <Text variant="heading" numberOfLines={3}>
                  {title}
                </Text>
              </View>
              <IconButton icon={XIcon} label="Close" isPlain onPress={onClose} />
            </Row>
            <ScrollView
              key={contentKey}
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              alwaysBounceVertical={false}
              contentContainerStyle={[
                styles.content,
                { paddingBottom: insets.bottom + spacing.lg },
              ]}
            >
              {message ? <Text color="textSecondary">{message}</Text> : null}
              {content}
              {options && (
                <RowGroup>
                  {options.map(
                    (option) =>
                      option && (
                        <OptionRow
                          key={option.key ?? option.label}
                          option={option}
                          onClose={onClose}
                        />
                      ),
                  )}
                </RowGroup>
              )}
              {buttons && (
                <Column gap="sm">
                  {buttons.map((button) => (
                    <Button
                      key={button.label}
                      {...button}
                      onPress={async () => {
                        if ((await button.onPress()) !== false) onClose();
                      }}
                    />
                  ))}
                  <Button label={cancelLabel} variant="text" onPress={onClose} />
                </Column>
              )}
            </ScrollView>
          </View>
        </KeyboardAvoidingView>
      </Animated.View>
    </Animated.View>
  );
}

const useStyles = createStyles((colors) => ({
  overlay: { ...StyleSheet.absoluteFill, backgroundColor: colors.scrim },
  container: { flex: 1 },
  backdrop: { flexGrow: 1 },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    alignSelf: 'center',
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  header: {
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
    paddingLeft: spacing.gutter,
    paddingRight: spacing.sm,
  },
  title: { flex: 1, paddingTop: spacing.sm },
  content: { gap: spacing.lg, paddingHorizontal: spacing.gutter },
}));
