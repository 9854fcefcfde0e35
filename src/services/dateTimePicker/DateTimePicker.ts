import type { ComponentType } from 'react';

export type DateTimePickerProps = {
  accessibilityLabel: string;
  mode: 'date' | 'datetime';
  value: Date;
  minimumDate?: Date | undefined;
  maximumDate?: Date | undefined;
  accentColor: string;
  /** An inline picker also calls it on mount, because it has no confirm button. */
  onChange: (value: Date) => void;
  /** Called by a picker that is a dialog when it closes. An inline picker never calls it. */
  onClose: () => void;
};

/** Mounted below a date field while that field is expanded. */
export type DateTimePicker = ComponentType<DateTimePickerProps>;
