import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { AppState, BackHandler } from 'react-native';
import initSqlJs from 'sql.js';

import { AppProviders } from '@/components/providers/AppProviders';
import { buildRecords } from '@/dev/buildRecords';
import { createFakeServices } from '@/dev/createFakeServices';
import { createFakeDevice } from '@/dev/fakes/fakeDevice';
import { installRecords } from '@/dev/installRecords';

import { NOW_MS } from './records';
import { losePassword } from './store/faults';

// expo-router's Reanimated mock breaks the bottom sheet.
jest.dontMock('react-native-reanimated');

const CONTROL_ROLES = ['button', 'checkbox', 'radio', 'switch', 'tab'];

let sql;
/** The simulated phone, the app's services and the number of taps so far. Each test gets new ones. */
export const phone = { device: undefined, services: undefined, tapCount: 0 };
const appStateListeners = new Set();
const backButtonListeners = new Set();

beforeAll(async () => {
  sql = await initSqlJs();
});

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers({ now: NOW_MS });
  phone.device = createFakeDevice(new sql.Database());
  phone.services = createFakeServices(phone.device);
  phone.tapCount = 0;
  AppState.currentState = 'active';
  AppState.addEventListener = (_type, listener) => addListener(appStateListeners, listener);
  BackHandler.addEventListener = (_type, listener) => addListener(backButtonListeners, listener);
});

function addListener(listeners, listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}

/** Stores codes on the phone before a launch, and returns them. */
export async function installCodes(...descriptions) {
  const records = buildRecords(descriptions, Date.now());
  await installRecords(phone.device, records);
  return records.codes.map(({ record }) => record);
}

/** Mounts the real routes, store and SQL on the simulated phone. */
export async function launchApp(initialUrl = '/') {
  renderRouter('./app', {
    initialUrl,
    wrapper: ({ children }) => <AppProviders services={phone.services}>{children}</AppProviders>,
  });
  await advanceTime(0);
}

export async function relaunchApp(initialUrl = '/') {
  screen.unmount();
  await launchApp(initialUrl);
}

/** Stores one code and launches the app on Code Detail or on the route below it. */
export async function openCode(description, subroute = '') {
  const [code] = await installCodes(description);
  await launchApp(`/code/${code.id}${subroute}`);
  return code;
}

export async function advanceTime(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Runs `action`, an event from outside the app, and waits for the app to handle it. */
export async function runEvent(action) {
  await act(async () => void action());
  await advanceTime(0);
}

/** Returns the controls that a screen reader can reach and whose own label matches `label`. */
export function listControls(label) {
  return screen
    .queryAllByLabelText(label)
    .filter(({ props }) => CONTROL_ROLES.includes(props.role));
}

export function getControl(label) {
  const controls = listControls(label);
  if (controls.length !== 1)
    throw new Error(`expected 1 control with label ${label}, found ${controls.length}`);
  return controls[0];
}

/** Taps the control with each label in turn. */
export async function tapControls(...labels) {
  for (const label of labels) {
    phone.tapCount++;
    await runEvent(() => fireEvent.press(getControl(label)));
  }
}

/** Counts as one tap, which focuses the field. */
export async function typeText(label, text) {
  phone.tapCount++;
  await runEvent(() => fireEvent(screen.getByLabelText(label), 'focus', { nativeEvent: {} }));
  await runEvent(() => fireEvent.changeText(screen.getByLabelText(label), text));
}

export async function typeNetwork({ ssid, password }) {
  await typeText('Network name', ssid);
  await typeText('Password', password);
}

/** `localDateTime` has the form `2027-01-10T11:00`. */
export function pickDateTime(localDateTime) {
  return runEvent(() =>
    fireEvent(screen.UNSAFE_getByType('input'), 'change', { target: { value: localDateTime } }),
  );
}

export function setAppState(state) {
  AppState.currentState = state;
  return runEvent(() => appStateListeners.forEach((listener) => listener(state)));
}

/** Like Android, calls the newest listener first and stops at the one that handles the press. */
export function pressBackButton() {
  return runEvent(() => [...backButtonListeners].reverse().some((listener) => listener()));
}

export function scanPayload(payload) {
  return runEvent(() => phone.device.viewfinder.onScan(payload));
}

/** Returns the accessibility labels of History's mounted rows. */
export function listHistoryRows() {
  return screen
    .queryAllByLabelText(/ · (Permanent|Active|Expired|Revoked)$/)
    .map((row) => row.props.accessibilityLabel);
}

export function listExportDestinations() {
  return phone.device.exportedFiles.map(({ destination }) => destination);
}

export function readExportedText() {
  return Buffer.from(phone.device.exportedFiles.at(-1).bytes).toString('utf8');
}

export function deleteStoredPassword(id) {
  losePassword(phone.device, id);
}

export function failNextCall(service, methodName) {
  jest.spyOn(service, methodName).mockRejectedValueOnce(new Error(`${methodName} failed`));
}
