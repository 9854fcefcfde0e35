import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { App } from '../../src/App';
import type { DateTimePicker } from '../../src/services/dateTimePicker/DateTimePicker';
import type { TestClub } from './TestClub';
import type { TestDevice } from './TestDevice';

const FakeDateTimePicker: DateTimePicker = ({ accessibilityLabel, onChange }) => (
  <TextInput
    aria-label={accessibilityLabel}
    onChangeText={(time) => onChange(new Date(Number(time)))}
  />
);

/** Runs `task` and every promise that it starts, and renders the result. */
export async function runAndRender(task: () => unknown = () => {}) {
  await act(async () => {
    await task();
    await jest.advanceTimersByTimeAsync(50);
  });
}

/** Renders the whole app, with the real navigator, on `device`. */
export async function renderApp(device: TestDevice) {
  device.dateTimePicker = FakeDateTimePicker;
  await device.launch();
  render(<App runtime={device.runtime} />);
  await runAndRender();
}

export async function renderClubHome(club: TestClub, device = club.owner, tabName?: string) {
  await renderApp(device);
  await press(/Tuesday Readers/);
  if (tabName) await press(tabName);
}

export function getButton(name: string | RegExp) {
  return screen.getByRole('button', { name });
}

export async function press(...names: (string | RegExp)[]) {
  for (const name of names) await runAndRender(() => void fireEvent.press(getButton(name)));
}

export async function choose(name: string | RegExp, role: 'radio' | 'checkbox' = 'radio') {
  await runAndRender(() => void fireEvent.press(screen.getByRole(role, { name })));
}

export async function fill(label: string, text: string) {
  await runAndRender(() => fireEvent.changeText(screen.getByLabelText(label), text));
}

export async function pickDate(label: string, time: number) {
  await press(new RegExp(`^${label}:`));
  await fill(`${label} picker`, String(time));
}

/** FlashList positions recycled cells absolutely, so their tree order is not their screen order. */
function getCellIndex(element) {
  return element ? (element.props.index ?? getCellIndex(element.parent)) : 0;
}

/** The text of each element that matches `pattern`, in screen order. */
export function listTexts(pattern: RegExp) {
  return screen
    .queryAllByText(pattern)
    .sort((first, second) => getCellIndex(first) - getCellIndex(second))
    .map((element) => [element.props.children].flat().join(''));
}
