import type { ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { createStyles } from '@/theme/createStyles';
import { radii, sizes, spacing } from '@/theme/dimensions';
import { Icon } from './Icon';
import { CircleAlertIcon, CircleCheckIcon } from './icons';
import { Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ToastOptions = { isError?: boolean; action?: { label: string; onPress: () => unknown } };

const SHORT_DURATION_MS = 2500;
const LONG_DURATION_MS = 6000;

export function showToast(message: string, options: ToastOptions = {}): void {
  AccessibilityInfo.announceForAccessibility(message);
  Toast.show({
    text1: message,
    props: options,
    visibilityTime: options.isError || options.action ? LONG_DURATION_MS : SHORT_DURATION_MS,
  });
}

function ToastMessage({
  message,
  isError,
  action,
}: ToastOptions & { message: string }): ReactElement {
  const styles = useStyles();
  return (
    <Row gap="md" style={styles.toast}>
      <Icon
        icon={isError ? CircleAlertIcon : CircleCheckIcon}
        color={isError ? 'danger' : 'success'}
      />
      <Text style={styles.message}>{message}</Text>
      {action && (
        <Touchable
          // The toast's swipe handler would otherwise take over a tap that moves by a few points.
          cancelable={false}
          style={styles.action}
          onPress={() => {
            Toast.hide();
            action.onPress();
          }}
        >
          <Text variant="button" color="accentText">
            {action.label}
          </Text>
        </Touchable>
      )}
    </Row>
  );
}

const config: ToastConfig = {
  message: ({ text1 = '', props, isVisible }) =>
    isVisible && <ToastMessage message={text1} {...props} />,
};

/** Toasts appear below the screen's bar, so that they cover neither Back nor the primary action. */
export function Toasts(): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Toast type="message" config={config} topOffset={insets.top + sizes.touchTarget + spacing.md} />
  );
}

const useStyles = createStyles((colors) => ({
  toast: {
    width: '90%',
    maxWidth: sizes.maxContentWidth,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.group,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
    boxShadow: `0 8px 24px -8px ${colors.scrim}`,
  },
  action: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  message: { flex: 1, paddingVertical: 14 },
}));
