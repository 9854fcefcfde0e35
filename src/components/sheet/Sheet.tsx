import type { ReactElement } from 'react';
import { KeyboardAvoidingView, Pressable, ScrollView, StyleSheet } from 'react-native';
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
import { useAnnouncement } from '../useAnnouncement';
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
  useAnnouncement(title);

  return (
    <Animated.View
      role="dialog"
      aria-modal
      aria-label={title}
      onAccessibilityEscape={onClose}
      entering={FadeIn.duration(MOTION_DURATION_MS)}
      exiting={FadeOut.duration(MOTION_DURATION_MS)}
      style={styles.overlay}
    >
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
        <Animated.View entering={SlideInDown.duration(MOTION_DURATION_MS)} style={styles.panel}>
          <Row align="flex-start" style={styles.header}>
            <Text variant="heading" role="heading" numberOfLines={3} style={styles.title}>
              {title}
            </Text>
            <IconButton icon={XIcon} label="Close" isPlain onPress={onClose} />
          </Row>
          <ScrollView
            key={contentKey}
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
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
        </Animated.View>
      </KeyboardAvoidingView>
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
