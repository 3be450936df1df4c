/** Drives the whole App through its screens. Each action resolves after the app has settled. */
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { App } from '../../App';
import { createMemoryFiles } from './memoryFiles';
import { createStorageWith } from './storedData';
import { TextDatePicker } from './TextDatePicker';

const SETTLE_TIME_MS = 50;

let launchedProps;

/**
 * @param data The initial user data, as a map of collection name to value.
 * @param appProps Device services that replace the default stand-ins, such as `storage`.
 * @returns The props of the App.
 */
export async function launchApp(data = {}, appProps = {}) {
  launchedProps = {
    storage: await createStorageWith(data),
    DatePicker: TextDatePicker,
    files: createMemoryFiles(),
    setNativeColorScheme: jest.fn(),
    ...appProps,
  };
  await renderApp();
  return launchedProps;
}

/** Unmounts the App, and launches it again on the same storage. */
export async function restartApp() {
  screen.unmount();
  await advanceTime(SETTLE_TIME_MS);
  await renderApp();
}

async function renderApp() {
  render(<App {...launchedProps} />);
  await waitUntilSettled();
}

export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** The second pass runs the timers that the renders of the first pass started. */
export async function waitUntilSettled() {
  await advanceTime(SETTLE_TIME_MS);
  await advanceTime(SETTLE_TIME_MS);
}

/** Presses the one visible control with `role` whose label, or one of whose texts, matches `name`. */
export async function press(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await waitUntilSettled();
}

export function chooseOption(name) {
  return press(name, 'radio');
}

export function openTab(title) {
  return press(`${title} tab`, Platform.OS === 'ios' ? 'button' : 'tab');
}

/** Types each text of `textByLabel` into the input with that label, and leaves the input. */
export async function fillFields(textByLabel) {
  for (const [label, text] of Object.entries(textByLabel)) {
    fireEvent.changeText(screen.getByLabelText(label), text);
    fireEvent(screen.getByLabelText(label), 'blur');
    await advanceTime(0);
  }
  await waitUntilSettled();
}

export async function pickDate(label, localDate) {
  await press(new RegExp(`^${label}: `));
  fireEvent.changeText(screen.getByLabelText('Pick a date'), localDate);
  await waitUntilSettled();
}

export async function openSettings() {
  await openTab('More');
  await press('Settings');
}
