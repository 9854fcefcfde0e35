import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '@/theme/dimensions';
import { Field, useInputStyles, type FieldProps } from './Field';
import { Icon, type IconType } from './Icon';
import { IconButton } from './IconButton';
import { ChevronDownIcon, CircleXIcon } from './icons';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Props = FieldProps & {
  icon: IconType;
  valueLabel: string;
  isEmpty?: boolean;
  isExpanded?: boolean;
  onPress: () => void;
  onClear?: (() => void) | undefined;
  /** An inline picker, shown below the box. */
  children?: ReactNode;
};

/** A field whose value is chosen in a sheet or a picker. */
export function SelectField({
  icon,
  valueLabel,
  isEmpty,
  isExpanded,
  onPress,
  onClear,
  children,
  ...fieldProps
}: Props): ReactElement {
  const inputStyles = useInputStyles();
  return (
    <Field {...fieldProps}>
      <View
        style={[
          inputStyles.box,
          styles.box,
          isExpanded && inputStyles.focused,
          Boolean(fieldProps.error) && inputStyles.invalid,
        ]}
      >
        <Touchable
          aria-label={`${fieldProps.label}: ${valueLabel}`}
          onPress={onPress}
          style={styles.button}
        >
          <Icon icon={icon} size={18} color="textSecondary" />
          <Text
            color={isEmpty ? 'textSecondary' : 'textPrimary'}
            numberOfLines={2}
            style={styles.value}
          >
            {valueLabel}
          </Text>
          {!onClear && <Icon icon={ChevronDownIcon} size={18} color="textSecondary" />}
        </Touchable>
        {onClear && (
          <IconButton
            icon={CircleXIcon}
            label={`Clear ${fieldProps.label.toLowerCase()}`}
            isPlain
            onPress={onClear}
          />
        )}
      </View>
      {children}
    </Field>
  );
}

const styles = StyleSheet.create({
  box: { paddingLeft: 0, gap: 0, overflow: 'hidden' },
  button: {
    flex: 1,
    minHeight: sizes.input - 2,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
  },
  value: { flex: 1, fontSize: 16 },
});
