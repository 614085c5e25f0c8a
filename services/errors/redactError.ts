import { getErrorName, getStackFrames } from '@/domain/crashEvent';

/**
 * Returns the error to hand to React Native, which writes it to the system log and, if it is fatal,
 * to the native crash report. In a release build it holds only what a crash event holds.
 * A development build keeps `error`, so that LogBox can show it.
 */
export function redactError(error: unknown): unknown {
  if (__DEV__) return error;

  const name = getErrorName(error);
  // React Native parses the frames in Hermes's format.
  const frameLines = getStackFrames(error).map(
    ({ line, column }) => `    at anonymous (address at bundle:${line}:${column})`,
  );
  return Object.assign(new Error(), { name, stack: [name, ...frameLines].join('\n') });
}
