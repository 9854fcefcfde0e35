import { openDateTimeDialogs } from '@/services/dateTimePicker/openDateTimeDialogs';

const SELECTED_DAY = new Date(2026, 2, 10, 19);
const SELECTED_TIME = new Date(2026, 2, 10, 8, 30);

function openDialogs(options = {}) {
  const dialogs = { open: jest.fn(), dismiss: jest.fn() };
  const onFinish = jest.fn();
  const defaults = { mode: 'datetime' as const, value: new Date(2026, 2, 4, 19) };
  const closeDialogs = openDateTimeDialogs(dialogs, { ...defaults, ...options }, onFinish);
  const getDialog = () => dialogs.open.mock.lastCall[0];
  const selectValue = (date) => getDialog().onValueChange({}, date);
  return { dialogs, onFinish, closeDialogs, getDialog, selectValue };
}

it('finishes after the date dialog in date mode', () => {
  const { selectValue, onFinish } = openDialogs({ mode: 'date' });
  selectValue(SELECTED_DAY);
  expect(onFinish.mock.calls).toEqual([[SELECTED_DAY]]);
});

it('asks for the time on the selected day in datetime mode', () => {
  const { selectValue, getDialog, onFinish } = openDialogs();
  selectValue(SELECTED_DAY);
  expect(getDialog()).toMatchObject({ mode: 'time', value: SELECTED_DAY });
  selectValue(SELECTED_TIME);
  expect(onFinish.mock.calls).toEqual([[SELECTED_TIME]]);
});

it.each(['onDismiss', 'onError'])('discards the day after %s of the time dialog', (callback) => {
  const { selectValue, getDialog, onFinish } = openDialogs();
  selectValue(SELECTED_DAY);
  getDialog()[callback]();
  expect(onFinish.mock.calls).toEqual([[null]]);
});

it.each([
  ['minimumDate', new Date(2026, 2, 10, 12)],
  ['maximumDate', new Date(2026, 2, 10, 7)],
])('clamps the selection to %s', (option, limit) => {
  const { selectValue, onFinish } = openDialogs({ [option]: limit });
  selectValue(SELECTED_DAY);
  selectValue(SELECTED_TIME);
  expect(onFinish.mock.calls).toEqual([[limit]]);
});

it('dismisses the open dialog without a result when it is closed', () => {
  const { dialogs, closeDialogs, selectValue, onFinish } = openDialogs();
  closeDialogs();
  selectValue(SELECTED_DAY);
  expect(dialogs.dismiss.mock.calls).toEqual([['date']]);
  expect(dialogs.open).toHaveBeenCalledTimes(1);
  expect(onFinish).not.toHaveBeenCalled();
});
