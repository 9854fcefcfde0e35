import type { ReactElement } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useColors } from '@/theme/colors';

export type TouchableProps = Omit<PressableProps, 'style'> & { style?: StyleProp<ViewStyle> };

/** A pressable with the platform's feedback: a ripple on Android, and dimming elsewhere. */
export function Touchable({ style, role = 'button', ...props }: TouchableProps): ReactElement {
  const colors = useColors();
  return (
    <Pressable
      role={role}
      android_ripple={{ color: colors.ripple, foreground: true }}
      {...props}
      style={({ pressed }) => [
        styles.base,
        style,
        pressed && Platform.OS !== 'android' && styles.pressed,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  base: { overflow: 'hidden' },
  pressed: { opacity: 0.65 },
});
