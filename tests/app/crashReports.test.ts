import { screen } from '@testing-library/react-native';
import { inspect } from 'node:util';
import QrEncoder from 'qrcode';

import {
  launchApp,
  listHistoryRows,
  openCode,
  phone,
  runEvent,
  tapControls,
} from '@/tests/support/app';
import { ACTIVE_PASS } from '@/tests/support/records';

const PASS = { ...ACTIVE_PASS, label: 'Upstairs' };
const PRIVATE_VALUES = /CafeNet|sunny-day-42|Upstairs|Room 4/;

function throwPrivateError() {
  throw new TypeError('cannot process CafeNet, sunny-day-42, Upstairs, Room 4');
}

describe('in a release build', () => {
  let consoleSpies;

  beforeEach(async () => {
    await openCode(PASS);
    consoleSpies = ['debug', 'log', 'info', 'warn', 'error'].map((method) =>
      jest.spyOn(console, method).mockImplementation(),
    );
    jest.replaceProperty(globalThis, '__DEV__', false);
  });

  afterEach(() => {
    globalThis.__DEV__ = true;
    consoleSpies.forEach((spy) => spy.mockRestore());
  });

  function readReportedText() {
    return inspect([phone.device.queuedCrashEvents, consoleSpies.map((spy) => spy.mock.calls)], {
      depth: null,
    });
  }

  test('a failed action reaches neither the queue nor the console with user text', async () => {
    phone.services.clipboard.writeText = throwPrivateError;
    await tapControls('Copy password');
    expect(phone.device.queuedCrashEvents).toMatchObject([{ errorName: 'TypeError' }]);
    expect(readReportedText()).not.toMatch(PRIVATE_VALUES);
  });

  test('a rendering error reaches neither the queue nor the console with user text', async () => {
    const encode = jest.spyOn(QrEncoder, 'create').mockImplementation(throwPrivateError);
    await tapControls('Full screen');
    encode.mockRestore();
    expect(phone.device.queuedCrashEvents).toMatchObject([{ errorName: 'TypeError' }]);
    expect(readReportedText()).not.toMatch(PRIVATE_VALUES);
  });

  test('a rendering error shows a recovery screen from which the app restarts', async () => {
    const encode = jest.spyOn(QrEncoder, 'create').mockImplementation(throwPrivateError);
    await tapControls('Full screen');
    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
    await tapControls('Retry', 'History');
    encode.mockRestore();
    expect(listHistoryRows()).toEqual(['CafeNet · Room 4 · Upstairs · Active']);
  });
});

test('flushes the queue at launch', async () => {
  phone.services.crashReporter.record(new Error());
  phone.device.isOnline = true;
  await launchApp();
  expect(phone.device.sentCrashEvents).toHaveLength(1);
});

test('flushes the queue when connectivity returns', async () => {
  phone.services.crashReporter.record(new Error());
  await launchApp();
  phone.device.isOnline = true;
  await runEvent(() => phone.device.reconnections.emit());
  expect(phone.device.sentCrashEvents).toHaveLength(1);
});

test('clears the queue when the toggle goes off', async () => {
  phone.services.crashReporter.record(new Error());
  await launchApp('/settings');
  await tapControls('Crash reports');
  expect(phone.device.queuedCrashEvents).toEqual([]);
});
