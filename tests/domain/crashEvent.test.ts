import * as fc from 'fast-check';

import { createCrashEvent } from '@/domain/crashEvent';

const APP_INFO = { version: '1.2.0', platform: 'android', supportEmail: 'help@porchlight.example' };
const NOW_MS = Date.parse('2027-01-10T10:00:00Z');
const HERMES_FRAME = '    at saveCode (address at index.android.bundle:1:4200)';
/** A line of user text in the format of a frame, with a numeric password as its column. */
const FORGED_FRAME = '    at CafeNet (address at sunny-day-42:4:20271234)';

function createError(message, stackLines, properties = {}) {
  return Object.assign(new TypeError(message), { stack: stackLines.join('\n') }, properties);
}

const createEvent = (error) => createCrashEvent(error, APP_INFO, NOW_MS);

test('holds only the allowlisted fields', () => {
  const error = createError('bad CafeNet', ['TypeError: bad CafeNet', HERMES_FRAME], {
    cause: new Error('sunny-day-42'),
    guestName: 'Room 4',
  });

  expect(createEvent(error)).toStrictEqual({
    errorName: 'TypeError',
    stackFrames: [{ line: 1, column: 4200 }],
    appVersion: '1.2.0',
    platform: 'android',
    occurredAt: '2027-01-10T10:00:00.000Z',
  });
});

describe('stack formats', () => {
  test('reads the bundle positions of a Hermes stack', () => {
    const error = createError('failure', [
      'TypeError: failure',
      HERMES_FRAME,
      '    at map (native)',
      '    ... skipping 12 frames',
      '    at tryCallOne (address at InternalBytecode.js:1:1180)',
      '    at anonymous (address at /var/containers/Porchlight.app/main.jsbundle:1:977)',
    ]);

    expect(createEvent(error).stackFrames).toEqual([
      { line: 1, column: 4200 },
      { line: 1, column: 977 },
    ]);
  });

  test('reads the positions of a V8 stack', () => {
    const error = createError('failure', [
      'TypeError: failure',
      '    at async saveCode (http://localhost:8081/index.bundle?platform=web:120:9)',
      '    at Array.map (<anonymous>)',
      '    at /app/store.ts:33:14',
    ]);

    expect(createEvent(error).stackFrames).toEqual([
      { line: 120, column: 9 },
      { line: 33, column: 14 },
    ]);
  });

  test('reads the frames of an error without a message', () => {
    expect(createEvent(createError('', ['TypeError', HERMES_FRAME])).stackFrames).toEqual([
      { line: 1, column: 4200 },
    ]);
  });

  test('has no frames for an error without a stack', () => {
    expect(createEvent(createError('failure', [], { stack: undefined })).stackFrames).toEqual([]);
  });
});

describe('user text', () => {
  test('skips message lines in the format of a frame', () => {
    const message = `bad payload\n${FORGED_FRAME}`;
    const error = createError(message, [`TypeError: ${message}`, HERMES_FRAME]);

    expect(createEvent(error).stackFrames).toEqual([{ line: 1, column: 4200 }]);
  });

  test('has no frames if the message was replaced after construction', () => {
    const error = createError('save failed', [
      'TypeError: bad payload',
      FORGED_FRAME,
      HERMES_FRAME,
    ]);

    expect(createEvent(error).stackFrames).toEqual([]);
  });

  test('keeps no text of a message that was shortened after construction', () => {
    const error = createError('bad payload', [
      'TypeError: bad payload',
      FORGED_FRAME,
      HERMES_FRAME,
    ]);

    expect(JSON.stringify(createEvent(error))).not.toMatch(/CafeNet|sunny-day-42/);
  });

  test('replaces a name that is not a built-in error name', () => {
    expect(createEvent(createError('', [], { name: 'CafeNetError' })).errorName).toBe(
      'UnknownError',
    );
  });

  test('skips name lines in the format of a frame', () => {
    const name = `CafeNet\n${FORGED_FRAME}`;
    const error = createError('', [name, HERMES_FRAME], { name });

    expect(createEvent(error).stackFrames).toEqual([{ line: 1, column: 4200 }]);
  });

  test.each([
    ['string', 'sunny-day-42'],
    ['number', 20271234],
    ['null', null],
    [
      'object shaped like an error',
      { name: 'Error', message: '', stack: `Error\n${FORGED_FRAME}` },
    ],
  ])('keeps nothing of a thrown %s', (_kind, thrownValue) => {
    expect(createEvent(thrownValue)).toMatchObject({ errorName: 'UnknownError', stackFrames: [] });
  });

  test('creates the same event whatever the message', () => {
    const messageLines = fc.array(
      fc.oneof(fc.string({ unit: 'binary' }), fc.constant(FORGED_FRAME)),
    );
    const expectedEvent = createEvent(createError('', ['TypeError', HERMES_FRAME]));

    fc.assert(
      fc.property(messageLines, (lines) => {
        const message = lines.join('\n');
        const error = createError(message, [`TypeError: ${message}`, HERMES_FRAME]);
        expect(createEvent(error)).toEqual(expectedEvent);
      }),
      { seed: 1 },
    );
  });
});
