import { createCrashReporter } from '@/services/crashReporter';

const APP_INFO = { version: '1.2.0', platform: 'ios', supportEmail: 'help@porchlight.example' };
const clock = { getNowMs: () => Date.parse('2027-01-10T10:00:00Z') };

let queuedEvents;
let storage;

beforeEach(() => {
  queuedEvents = [];
  storage = {
    readEvents: () => [...queuedEvents],
    writeEvents: (events) => (queuedEvents = [...events]),
  };
});

const createReporter = (sendEvents?) =>
  createCrashReporter({ storage, clock, appInfo: APP_INFO, sendEvents });
const getQueuedErrorNames = () => queuedEvents.map(({ errorName }) => errorName);

function recordErrors(reporter, error, errorCount) {
  for (let index = 0; index < errorCount; index += 1) reporter.record(error);
}

function throwStorageError() {
  throw new Error('I/O error');
}

describe('record', () => {
  test('queues an event synchronously', () => {
    createReporter().record(new TypeError('failure'));

    expect(queuedEvents).toMatchObject([
      {
        errorName: 'TypeError',
        appVersion: '1.2.0',
        platform: 'ios',
        occurredAt: '2027-01-10T10:00:00.000Z',
      },
    ]);
  });

  test('queues no SSID, password, label or guest name', () => {
    createReporter().record(new Error('cannot save CafeNet, sunny-day-42, Lobby, Room 4'));

    expect(queuedEvents).toHaveLength(1);
    expect(JSON.stringify(queuedEvents)).not.toMatch(/CafeNet|sunny-day-42|Lobby|Room 4/);
  });

  test('appends to the events of an earlier launch', () => {
    createReporter().record(new TypeError());
    createReporter().record(new RangeError());

    expect(getQueuedErrorNames()).toEqual(['TypeError', 'RangeError']);
  });

  test('keeps the latest 50 events', () => {
    const reporter = createReporter();
    reporter.record(new TypeError());

    recordErrors(reporter, new RangeError(), 50);

    expect(getQueuedErrorNames()).toEqual(Array(50).fill('RangeError'));
  });

  test('does not throw if the storage fails', () => {
    storage.writeEvents = throwStorageError;

    expect(() => createReporter().record(new TypeError())).not.toThrow();
  });
});

describe('flush', () => {
  test('keeps the queue if there is no destination', async () => {
    const reporter = createReporter();
    reporter.record(new TypeError());

    await reporter.flush();

    expect(getQueuedErrorNames()).toEqual(['TypeError']);
  });

  test('moves the queued events to the destination', async () => {
    const sendEvents = jest.fn();
    const reporter = createReporter(sendEvents);
    reporter.record(new TypeError());

    await reporter.flush();

    expect(sendEvents.mock.lastCall[0]).toMatchObject([{ errorName: 'TypeError' }]);
    expect(queuedEvents).toEqual([]);
  });

  test('sends nothing if the queue is empty', async () => {
    const sendEvents = jest.fn();

    await createReporter(sendEvents).flush();

    expect(sendEvents).not.toHaveBeenCalled();
  });

  test('sends refused events again at the next flush', async () => {
    const sendEvents = jest.fn().mockRejectedValueOnce(new Error('offline'));
    const reporter = createReporter(sendEvents);
    reporter.record(new TypeError());

    await reporter.flush();
    await reporter.flush();

    expect(sendEvents.mock.calls[1][0]).toMatchObject([{ errorName: 'TypeError' }]);
  });

  test('runs one flush at a time', async () => {
    const sendEvents = jest.fn();
    const reporter = createReporter(sendEvents);
    reporter.record(new TypeError());

    await Promise.all([reporter.flush(), reporter.flush()]);

    expect(sendEvents).toHaveBeenCalledTimes(1);
  });

  test.each([1, 50])(
    'keeps an event recorded while a queue of %i is being sent',
    async (eventCount) => {
      const reporter = createReporter(jest.fn());
      recordErrors(reporter, new TypeError(), eventCount);

      const pendingFlush = reporter.flush();
      reporter.record(new RangeError());
      await pendingFlush;

      expect(getQueuedErrorNames()).toEqual(['RangeError']);
    },
  );

  test('resolves if the storage fails', async () => {
    storage.readEvents = throwStorageError;

    await expect(createReporter(jest.fn()).flush()).resolves.toBeUndefined();
  });
});

test('clear empties the queue', () => {
  const reporter = createReporter();
  reporter.record(new TypeError());

  reporter.clear();

  expect(queuedEvents).toEqual([]);
});

describe('setEnabled', () => {
  test.each([
    ['disabling empties the queue', false, []],
    ['enabling keeps the queue', true, ['TypeError']],
  ])('%s', (_title, isEnabled, expectedErrorNames) => {
    const reporter = createReporter();
    reporter.record(new TypeError());

    reporter.setEnabled(isEnabled);

    expect(getQueuedErrorNames()).toEqual(expectedErrorNames);
  });

  test('disabling with an empty queue works on a full disk', () => {
    storage.writeEvents = throwStorageError;

    expect(() => createReporter().setEnabled(false)).not.toThrow();
  });

  test('records only while enabled', () => {
    const reporter = createReporter();

    reporter.setEnabled(false);
    reporter.record(new TypeError());
    reporter.setEnabled(true);
    reporter.record(new RangeError());

    expect(getQueuedErrorNames()).toEqual(['RangeError']);
  });
});
