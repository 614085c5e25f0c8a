import { installGlobalErrorHandler } from '@/services/errors/globalErrorHandler';

const originalHandler = ErrorUtils.getGlobalHandler();

function reportUncaughtError(error, isFatal) {
  const defaultHandler = jest.fn();
  const record = jest.fn();
  ErrorUtils.setGlobalHandler(defaultHandler);
  installGlobalErrorHandler({ record });
  ErrorUtils.getGlobalHandler()(error, isFatal);
  return { defaultHandler, record };
}

beforeEach(() => jest.replaceProperty(globalThis, '__DEV__', false));

afterEach(() => {
  jest.restoreAllMocks();
  ErrorUtils.setGlobalHandler(originalHandler);
});

test('records the error before the default handler ends the process', () => {
  const error = new TypeError('failure');

  const { defaultHandler, record } = reportUncaughtError(error, true);

  expect(record.mock.calls).toEqual([[error]]);
  expect(record.mock.invocationCallOrder[0]).toBeLessThan(
    defaultHandler.mock.invocationCallOrder[0],
  );
});

test('passes the error to the default handler without its message', () => {
  const { defaultHandler } = reportUncaughtError(new TypeError('bad sunny-day-42'), true);

  expect(String(defaultHandler.mock.lastCall[0])).toBe('TypeError');
});

test.each([true, false])('passes isFatal=%s to the default handler', (isFatal) => {
  const { defaultHandler } = reportUncaughtError(new TypeError(), isFatal);

  expect(defaultHandler.mock.lastCall[1]).toBe(isFatal);
});
