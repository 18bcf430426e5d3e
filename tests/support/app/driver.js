import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { AppState, Linking, RefreshControl } from 'react-native';
import Sortable from 'react-native-sortables';
import App from '@/App';
import { buildMachineRow } from '../../../dev/fakes/createFakeMarketplace';
import { API_KEY, createTestServices } from './createTestServices';

export { generateMachineRows } from '../../../dev/fakes/createFakeMarketplace';
export { TEST_KEYS } from '../../../dev/fakes/testKeys';
export { API_KEY, buildMachineRow, createTestServices };

// React applies an update when `act` ends, and the effects of that update can start more work.
const FLUSH_ROUND_COUNT = 4;
const listenersByEmitter = new Map();
let launchedServices;

function captureListeners(emitter) {
  const listeners = new Set();
  listenersByEmitter.set(emitter, listeners);
  jest.spyOn(emitter, 'addEventListener').mockImplementation((eventName, listener) => {
    if (eventName === 'change' || eventName === 'url') listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
}

/** Runs the work that is due now: resolved promises, zero-delay timers and the renders they cause. */
export async function flushUpdates() {
  for (let round = 0; round < FLUSH_ROUND_COUNT; round += 1) {
    await act(() => jest.advanceTimersByTimeAsync(0));
  }
}

/** Makes a change outside the app, such as a fake's control, and lets the app react. */
export async function applyChange(change) {
  await act(async () => void change());
  await flushUpdates();
}

/** Advances the clock and runs the timers on the way. */
export async function advanceTime(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  await flushUpdates();
}

/**
 * Advances the clock until the marketplace allows another machine list, as the time between two
 * actions of a user does. A launch, a submitted key and a pull to refresh already wait for it.
 */
export async function waitForListRateLimit({ fakeMarketplace } = launchedServices) {
  const delayMs = fakeMarketplace.getListDelayMs();
  if (delayMs > 0) await advanceTime(delayMs);
}

/** Starts a new process: only what `services` hold survives from an earlier launch. */
export async function launchApp(services) {
  if (!screen.isDetached) screen.unmount();
  launchedServices = services;
  await waitForListRateLimit();
  [AppState, Linking].forEach(captureListeners);
  render(<App services={{ ...services }} />);
  await flushUpdates();
}

/** Launches the app on new services and signs in. Takes the options of `createTestServices`. */
export async function launchSignedIn({ apiKey = API_KEY, ...options } = {}) {
  const services = createTestServices(options);
  await launchApp(services);
  await submitKey(apiKey);
  return services;
}

/** Presses the element with this role and accessible name. */
export async function press(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await flushUpdates();
}

/** Replaces the text of the field with this label. */
export async function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await flushUpdates();
}

/** Enters a key in the form on screen and submits it. */
export async function submitKey(apiKey, buttonName = 'Connect') {
  await typeText('Vast.ai API key', apiKey);
  await waitForListRateLimit();
  await press(buttonName);
}

/** Selects a tab. */
export function openTab(name) {
  return press(name, 'tab');
}

/** Returns the card or row of a machine on the Fleet screen. */
export function getMachineItem(name) {
  return screen.getByLabelText(new RegExp(`^${name}, `));
}

/** Taps a machine on the Fleet screen, then selects `sectionName` if it is given. */
export async function openMachine(name, sectionName) {
  fireEvent.press(getMachineItem(name));
  await flushUpdates();
  if (sectionName) await press(sectionName, 'radio');
}

/** Saves a nickname through the menu of the open Machine Detail screen. */
export async function saveNickname(nickname) {
  await press('More');
  await press(/Nickname/);
  await typeText('Nickname', nickname);
  await press('Save');
}

/** Returns the names of the machines that the Fleet screen has mounted, in order. */
export function getMachineNames() {
  return screen
    .queryAllByRole('button')
    .filter((button) => within(button).queryByTestId(/^(machine-card|machine-row|locked-machine)$/))
    .map((button) => button.props.accessibilityLabel.split(', ')[0]);
}

/** Ends a drag in the grid with the machine at `toIndex`. The gesture itself is tested in Chromium. */
export function dragMachine(name, toIndex) {
  const { data, onDragEnd } = screen.UNSAFE_getByType(Sortable.Grid.type ?? Sortable.Grid).props;
  const reordered = data.filter((machine) => machine.name !== name);
  const dragged = data.find((machine) => machine.name === name);
  reordered.splice(toIndex, 0, dragged);
  return applyChange(() => onDragEnd({ data: reordered }));
}

/** Pulls to refresh on the screen that was opened last. */
export async function pullToRefresh() {
  await waitForListRateLimit();
  await applyChange(screen.UNSAFE_getAllByType(RefreshControl).at(-1).props.onRefresh);
}

/** Moves the app to `active` or `background`. */
export function setAppState(appState) {
  return applyChange(() => listenersByEmitter.get(AppState).forEach((emit) => emit(appState)));
}

/** Opens a `rackyield://` link in the running app. */
export function openLink(url) {
  return applyChange(() => listenersByEmitter.get(Linking).forEach((emit) => emit({ url })));
}

/** Turns airplane mode on or off. */
export function setAirplaneMode({ network, fakeMarketplace, notificationServer }, isOn) {
  if (isOn) {
    fakeMarketplace.setFailure('all', 'connectionDropped');
    notificationServer.setUnreachable();
  } else {
    fakeMarketplace.clearFailure();
    notificationServer.clearFailures();
  }
  return applyChange(() => network.setConnected(!isOn));
}

/** Signs out through Settings. */
export async function signOut() {
  await openTab('Settings');
  await press('Sign out');
  await press('Yes, sign out');
}

/** Returns everything in the phone's storage, by key. */
export async function readStorage({ storage }) {
  return Object.fromEntries(await storage.multiGet(await storage.getAllKeys()));
}

/** Builds marketplace rows with these hostnames and the ids 1, 2, 3 and so on. */
export function buildMachineRows(...hostnames) {
  return hostnames.map((hostname, index) => buildMachineRow({ id: index + 1, hostname }));
}
