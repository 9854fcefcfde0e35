import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { useEffect, useEffectEvent } from 'react';
import type { DateTimePicker } from '../../src/services/dateTimePicker/DateTimePicker';

export const BrowserDateTimePicker: DateTimePicker = ({
  accessibilityLabel,
  mode,
  value,
  onChange,
}) => {
  const reportValue = useEffectEvent(() => onChange(value));
  useEffect(() => void reportValue(), []);
  return (
    <input
      className="date-picker"
      aria-label={accessibilityLabel}
      type={mode === 'date' ? 'date' : 'datetime-local'}
      defaultValue={lightFormat(value, mode === 'date' ? 'yyyy-MM-dd' : "yyyy-MM-dd'T'HH:mm")}
      onChange={(event) => event.target.value && onChange(parseISO(event.target.value))}
    />
  );
};
