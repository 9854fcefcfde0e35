import { useContext, useRef, useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { formatNumber } from '@/domain/formatText';
import { countCharacters } from '@/domain/validation';
import { useColors } from '@/theme/colors';
import { Field, useInputStyles, type FieldProps } from './Field';
import { Icon, type IconType } from './Icon';
import { FocusedFieldContext } from './screen/useFocusedFieldScroller';
import { Text } from './Text';

const COUNTER_THRESHOLD = 0.8;

export type TextFieldProps = FieldProps &
  Omit<TextInputProps, 'maxLength' | 'style'> & {
    value: string;
    /** Shows a counter near this length. Longer text is kept, so that a paste loses nothing. */
    limit?: number;
    /** Makes the field multiline, with this initial height. */
    minHeight?: number;
    icon?: IconType;
    accessory?: ReactNode;
    ref?: Ref<TextInput>;
  };

export function TextField({
  label,
  isLabelHidden = false,
  isOptional = false,
  hint,
  error,
  limit,
  minHeight,
  icon,
  accessory,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useInputStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const fieldRef = useRef<View>(null);
  const fieldScroller = useContext(FocusedFieldContext);
  const length = limit ? countCharacters(inputProps.value) : 0;
  const counter = limit && length >= limit * COUNTER_THRESHOLD && (
    <Text
      variant="figure"
      color={length > limit ? 'danger' : 'textSecondary'}
      style={{ flexShrink: 0 }}
    >
      {formatNumber(length)}/{formatNumber(limit)}
    </Text>
  );

  return (
    <View ref={fieldRef} onLayout={() => isFocused && fieldScroller?.revealField()}>
      <Field {...{ label, isLabelHidden, isOptional, hint, error, counter }}>
        <View
          style={[
            styles.box,
            isFocused && styles.focused,
            Boolean(error) && styles.invalid,
            inputProps.readOnly && styles.disabled,
          ]}
        >
          {icon && <Icon icon={icon} color="textSecondary" />}
          <TextInput
            aria-label={label}
            accessibilityHint={error ?? hint}
            maxFontSizeMultiplier={2}
            placeholderTextColor={colors.textSecondary}
            selectionColor={colors.accentMuted}
            multiline={minHeight !== undefined}
            {...inputProps}
            onFocus={(event) => {
              setIsFocused(true);
              fieldScroller?.setField(fieldRef.current);
              inputProps.onFocus?.(event);
            }}
            onBlur={(event) => {
              setIsFocused(false);
              fieldScroller?.setField(null);
              inputProps.onBlur?.(event);
            }}
            style={[
              styles.input,
              minHeight !== undefined && {
                minHeight,
                maxHeight: minHeight * 1.5,
                textAlignVertical: 'top',
              },
            ]}
          />
          {accessory}
        </View>
      </Field>
    </View>
  );
}
