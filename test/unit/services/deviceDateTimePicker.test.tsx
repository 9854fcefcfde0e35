import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { DialogPicker } from '@/services/dateTimePicker/deviceDateTimePicker';

function buildProps() {
  return {
    accessibilityLabel: 'Date',
    mode: 'date' as const,
    value: new Date(),
    accentColor: 'purple',
    onChange: jest.fn(),
    onClose: jest.fn(),
  };
}

afterEach(() => jest.restoreAllMocks());

it('keeps one dialog across renders and reports to the latest callbacks', () => {
  const openDialog = jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation(() => {});
  const latestProps = buildProps();
  const date = new Date(2026, 2, 4);
  render(<DialogPicker {...buildProps()} />).rerender(<DialogPicker {...latestProps} />);
  const event = { nativeEvent: { timestamp: date.getTime(), utcOffset: 0 } };
  openDialog.mock.lastCall?.[0].onValueChange?.(event, date);

  expect(openDialog).toHaveBeenCalledTimes(1);
  expect(latestProps.onChange.mock.calls).toEqual([[date]]);
  expect(latestProps.onClose).toHaveBeenCalledTimes(1);
});
