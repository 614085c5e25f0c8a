import { getStackFrames } from '@/domain/crashEvent';
import { redactError } from '@/services/errors/redactError';

const ERROR = Object.assign(new TypeError('bad CafeNet', { cause: 'sunny-day-42' }), {
  stack: 'TypeError: bad CafeNet\n    at saveCode (address at index.android.bundle:1:4200)',
});

describe('in a release build', () => {
  beforeEach(() => jest.replaceProperty(globalThis, '__DEV__', false));
  afterEach(() => jest.restoreAllMocks());

  test('keeps only the error name and the stack positions', () => {
    const { name, message, stack, cause } = redactError(ERROR);

    expect({ name, message, stack, cause }).toEqual({
      name: 'TypeError',
      message: '',
      stack: 'TypeError\n    at anonymous (address at bundle:1:4200)',
      cause: undefined,
    });
  });

  test('yields the stack frames of the original error when recorded', () => {
    expect(getStackFrames(redactError(ERROR))).toEqual([{ line: 1, column: 4200 }]);
  });

  test('replaces a thrown string', () => {
    expect(String(redactError('sunny-day-42'))).toBe('UnknownError');
  });
});

test('keeps the original error in a development build', () => {
  expect(redactError(ERROR)).toBe(ERROR);
});
