import type { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { DateTimePickerProps } from './DateTimePicker';

type DialogOptions = Pick<DateTimePickerProps, 'mode' | 'value' | 'minimumDate' | 'maximumDate'>;

/**
 * Opens the date dialog and, in `datetime` mode, then the time dialog. Calls `onFinish` with the
 * selection, or with `null` if either dialog is dismissed or fails to open.
 * Returns a function that closes the open dialog without calling `onFinish`.
 */
export function openDateTimeDialogs(
  dialogs: typeof DateTimePickerAndroid,
  { mode, value, minimumDate, maximumDate }: DialogOptions,
  onFinish: (value: Date | null) => void,
): () => void {
  let openMode: 'date' | 'time' | null = null;

  function finishSelection(date: Date | null): void {
    if (openMode === null) return;
    openMode = null;
    // The time dialog does not support limits.
    onFinish(date && clampDate(date, minimumDate, maximumDate));
  }

  function openDialog(dialogMode: 'date' | 'time', initialValue: Date): void {
    openMode = dialogMode;
    dialogs.open({
      mode: dialogMode,
      value: initialValue,
      ...(minimumDate && { minimumDate }),
      ...(maximumDate && { maximumDate }),
      onValueChange(_event, date) {
        if (openMode === 'date' && mode === 'datetime') openDialog('time', date);
        else finishSelection(date);
      },
      onDismiss: () => finishSelection(null),
      onError: () => finishSelection(null),
    });
  }

  openDialog('date', clampDate(value, minimumDate, maximumDate));
  return () => {
    const dismissedMode = openMode;
    openMode = null;
    if (dismissedMode !== null) void dialogs.dismiss(dismissedMode);
  };
}

function clampDate(date: Date, minimumDate?: Date, maximumDate?: Date): Date {
  const lowerBounded = minimumDate && date < minimumDate ? minimumDate : date;
  return maximumDate && lowerBounded > maximumDate ? maximumDate : lowerBounded;
}
