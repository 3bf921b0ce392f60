// Drives the whole app on a phone's code path, as a user would.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, Dimensions, Linking } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { App } from '@/app/App';
import { recordings } from '@/areas/recordings/module';
import { learn } from '@/learn/module';
import { useProblems } from '@/storage/problems';
import { TOOL_MODULES } from '@/tools/modules';

export { screen };

const PHONE = { width: 390, height: 844, scale: 3, fontScale: 1 };

export const ACCEPTED = { disclaimerAcceptedAt: '2027-01-01T09:00:00.000Z' };
export const CALIBRATED = {
  ...ACCEPTED,
  pxPerMm: 5,
  calibratedAt: '2027-01-01T09:00:00.000Z',
  calibratedScreen: { shortPx: 390, longPx: 844, ratio: 3 },
};

export const store = (name, data) => AsyncStorage.rows.set(`eyekit/${name}`, JSON.stringify({ format: 1, data }));
export const stored = (name) => JSON.parse(AsyncStorage.rows.get(`eyekit/${name}`) ?? '{}').data;

const appStateListeners = new Set();
AppState.addEventListener = (_, listener) => {
  appStateListeners.add(listener);
  return { remove: () => appStateListeners.delete(listener) };
};

export async function setAppState(state) {
  AppState.currentState = state;
  await act(async () => [...appStateListeners].forEach((listener) => listener(state)));
}

export const wait = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

/** Jest lays nothing out, so every view that measures itself is told that it has the window's width and most of its height. */
export async function layOut() {
  const { width, height } = Dimensions.get('window');
  const nativeEvent = { layout: { x: 0, y: 0, width, height: height - 200 } };
  for (const view of screen.container.queryAll((node) => node.type === 'View' && node.props.onLayout)) {
    await act(async () => view.props.onLayout?.({ nativeEvent, persist() {} }));
  }
}

async function settle() {
  await wait(0);
  await layOut();
}

export async function setScreen(changes) {
  const size = { ...PHONE, ...changes };
  await act(async () => Dimensions.set({ window: size, screen: size }));
}

export async function rotate() {
  const { width, height } = Dimensions.get('window');
  await setScreen({ width: height, height: width });
  await settle();
}

/** Starts the app on what storage holds. `settings` are stored first; `link` is what it is opened with. */
export async function launch({ settings, link, display } = {}) {
  if (settings) store('settings', settings);
  AppState.currentState = 'active';
  useProblems.setState([], true);
  Linking.getInitialURL = async () => (link ? `eyekit://${link}` : null);
  await setScreen(display);
  // The app reads these once, but one test file starts it many times.
  for (const feature of [...Object.values(TOOL_MODULES), learn, recordings]) await feature.load?.();
  await render(<App />);
  await wait(320);
  await settle();
}

export async function restart(options) {
  await screen.unmount();
  await launch(options);
}

export async function press(name, role = 'button') {
  await fireEvent.press(screen.getByRole(role, { name }));
  await settle();
}

/** Types into a text field and leaves it. */
export async function type(label, text) {
  const field = screen.getAllByLabelText(label).find((node) => node.type === 'TextInput');
  await fireEvent.changeText(field, text);
  await fireEvent(field, 'blur');
  await settle();
}

/** Performs the gesture with this test id, such as 'stage-tap', or 'stage-swipe' with `{ translationY: 200 }`. */
export async function gesture(testId, event = {}) {
  await act(async () => fireGestureHandler(getByGestureTestId(testId), [event]));
  await settle();
}
