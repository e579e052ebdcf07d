import {
  act,
  cleanupAsync,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { AppState } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from '../src/App';
import { createTestServices } from './fakeDevice';

const PHONE_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 54, right: 0, bottom: 34, left: 0 },
};

/** Renders the app on existing services. A second call is a force-quit and a relaunch. */
export async function launchApp(services) {
  await cleanupAsync();
  jest.mocked(AppState.addEventListener).mockClear();
  render(
    <SafeAreaProvider initialMetrics={PHONE_METRICS}>
      <App services={services} />
    </SafeAreaProvider>,
  );
  await waitUntilIdle();
}

/** Launches the app with `records`, `settings`, `locale` and `now`, and returns its services. */
export async function renderApp(options = {}) {
  const services = await createTestServices(options);
  await launchApp(services);
  return services;
}

/** Lets pending queries, mutations and the renders that they cause finish. */
export async function waitUntilIdle() {
  for (let turn = 0; turn < 4; turn += 1) {
    await act(() => new Promise(resolve => setTimeout(resolve, 0)));
  }
}

/** Presses the control with this name. With several matches it takes the topmost, such as a dialog's. */
export async function pressControl(role, name) {
  const control = await waitFor(() => screen.getAllByRole(role, { name }).at(-1));
  // The handler's promise is not awaited: it can be waiting for the answer to a dialog.
  await act(async () => void fireEvent.press(control));
  await waitUntilIdle();
}

export const pressButton = name => pressControl('button', name);
export const pressTab = name => pressControl('tab', name);
export const pressRadio = name => pressControl('radio', name);

export async function enterText(label, text) {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}

/** Opens a batch from the Cellar. */
export async function openBatch(name = 'Backyard Merlot') {
  await pressButton(new RegExp(`^${name}`));
}

export async function returnToForeground() {
  const listeners = jest
    .mocked(AppState.addEventListener)
    .mock.calls.filter(([event]) => event === 'change');
  await act(async () => listeners.forEach(([, listener]) => listener('active')));
  await waitUntilIdle();
}
