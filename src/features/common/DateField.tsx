import { startOfMinute } from 'date-fns/startOfMinute';
import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import type { FieldProps } from '@/components/Field';
import { CalendarClockIcon, CalendarDaysIcon } from '@/components/icons';
import { SelectField } from '@/components/SelectField';
import { formatDate, formatDateTime } from '@/domain/formatDates';
import { useNow, useServices } from '@/state/RuntimeContext';
import { useColors } from '@/theme/colors';

type Props = FieldProps & {
  mode: 'date' | 'datetime';
  value: number | null;
  onChange: (value: number) => void;
  range?: 'past' | 'future';
  /** Makes the field clearable. The picker of an empty field starts at `initialValue`. */
  empty?: { label: string; initialValue: number; onClear: () => void };
};

/** A date, or a date and time, chosen on the platform's picker. */
export function DateField({
  mode,
  value,
  onChange,
  range,
  empty,
  ...fieldProps
}: Props): ReactElement {
  const { dateTimePicker: Picker } = useServices();
  const colors = useColors();
  const now = useNow();
  const [isExpanded, setIsExpanded] = useState(false);

  function formatValue(time: number): string {
    return mode === 'date' ? formatDate(time, { dateStyle: 'long' }) : formatDateTime(time, now);
  }

  function togglePicker(): void {
    Keyboard.dismiss();
    setIsExpanded(!isExpanded);
  }

  function clearValue(): void {
    setIsExpanded(false);
    empty?.onClear();
  }

  return (
    <SelectField
      {...fieldProps}
      icon={mode === 'date' ? CalendarDaysIcon : CalendarClockIcon}
      valueLabel={value === null ? (empty?.label ?? '') : formatValue(value)}
      isEmpty={value === null}
      isExpanded={isExpanded}
      onPress={togglePicker}
      onClear={empty && value !== null ? clearValue : undefined}
    >
      {isExpanded && (
        <Picker
          accessibilityLabel={`${fieldProps.label} picker`}
          mode={mode}
          value={new Date(value ?? empty?.initialValue ?? now)}
          minimumDate={range === 'future' ? new Date(now) : undefined}
          maximumDate={range === 'past' ? new Date(now) : undefined}
          accentColor={colors.accent}
          onChange={(date) => onChange(startOfMinute(date).getTime())}
          onClose={() => setIsExpanded(false)}
        />
      )}
    </SelectField>
  );
}
