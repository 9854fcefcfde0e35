import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import type { DateTimePicker, DateTimePickerProps } from './DateTimePicker';
import { openDateTimeDialogs } from './openDateTimeDialogs';

function InlinePicker(props: DateTimePickerProps): ReactElement {
  const { minimumDate, maximumDate } = props;
  const reportValue = useEffectEvent(() => props.onChange(props.value));
  useEffect(() => void reportValue(), []);
  return (
    <NativeDateTimePicker
      accessibilityLabel={props.accessibilityLabel}
      accentColor={props.accentColor}
      display="inline"
      mode={props.mode}
      value={props.value}
      {...(minimumDate && { minimumDate })}
      {...(maximumDate && { maximumDate })}
      onValueChange={(_event, date) => props.onChange(date)}
      style={styles.inlinePicker}
    />
  );
}

/** Opens its dialogs once per mount. Their accent colour comes from the Android theme. */
export function DialogPicker(props: DateTimePickerProps): null {
  const handleFinish = useEffectEvent((value: Date | null) => {
    if (value !== null) props.onChange(value);
    props.onClose();
  });
  const getOptions = useEffectEvent(() => props);
  useEffect(() => openDateTimeDialogs(DateTimePickerAndroid, getOptions(), handleFinish), []);
  return null;
}

export const DeviceDateTimePicker: DateTimePicker =
  Platform.OS === 'android' ? DialogPicker : InlinePicker;

const styles = StyleSheet.create({
  inlinePicker: { alignSelf: 'center' },
});
