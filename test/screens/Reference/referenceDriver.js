import { fireEvent, screen } from '@testing-library/react-native';
import {
  advanceTime,
  launchApp,
  openTab,
  press,
  waitUntilSettled,
} from '../../support/appDriver';

/** Each batch of an index build takes one millisecond of fake time. */
const INDEX_BUILD_TIME_MS = 200;

/** Launches the App with `data`, and presses `buttonName` on the More tab. */
export async function openFromMore(buttonName, data) {
  const appProps = await launchApp(data);
  await openTab('More');
  await press(buttonName);
  return appProps;
}

export async function waitForIndex() {
  await advanceTime(INDEX_BUILD_TIME_MS);
  await waitUntilSettled();
}

export async function typeQuery(label, query) {
  fireEvent.changeText(screen.getByLabelText(label), query);
  await waitForIndex();
}

export function queryHeading(name) {
  return screen.queryByRole('heading', { name });
}
