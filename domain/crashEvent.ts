import type { AppInfo } from '@/types/Services';

import { toTimestamp } from './timestamp';

/**
 * A position in the JavaScript bundle; in Hermes bytecode, `column` is the bytecode offset. The
 * build's source map resolves it to a file and a function, so a frame needs no text.
 */
export type StackFrame = { readonly line: number; readonly column: number };

/** Holds no text copied from an error, because a message, name or stack can quote user data. */
export type CrashEvent = {
  readonly errorName: string;
  readonly stackFrames: readonly StackFrame[];
  readonly appVersion: string;
  readonly platform: string;
  /** ISO 8601 date and time. */
  readonly occurredAt: string;
};

const ALLOWED_ERROR_NAMES = [
  'AggregateError',
  'Error',
  'EvalError',
  'RangeError',
  'ReferenceError',
  'SyntaxError',
  'TypeError',
  'URIError',
];

/** Matches `at name (address at file:1:2)`, `at name (file:1:2)` and `at file:1:2`. */
const STACK_FRAME_PATTERN = /^ {4}at .+:(\d+):(\d+)\)?$/;

/** Hermes's built-in JavaScript, whose positions are not in the bundle's source map. */
const HERMES_INTERNAL_FILE_NAME = 'InternalBytecode.js';

export function getErrorName(error: unknown): string {
  return error instanceof Error && ALLOWED_ERROR_NAMES.includes(error.name)
    ? error.name
    : 'UnknownError';
}

export function getStackFrames(error: unknown): StackFrame[] {
  // If the message was replaced, the end of the old one in `stack` is unknown.
  if (!(error instanceof Error) || !error.stack?.includes(error.message)) return [];
  const headerLineCount = `${error.name}: ${error.message}`.split('\n').length;
  return error.stack
    .split('\n')
    .slice(headerLineCount)
    .filter((stackLine) => !stackLine.includes(HERMES_INTERNAL_FILE_NAME))
    .map((stackLine) => STACK_FRAME_PATTERN.exec(stackLine))
    .filter((match) => match !== null)
    .map(([, line, column]) => ({ line: Number(line), column: Number(column) }));
}

export function createCrashEvent(error: unknown, appInfo: AppInfo, nowMs: number): CrashEvent {
  return {
    errorName: getErrorName(error),
    stackFrames: getStackFrames(error),
    appVersion: appInfo.version,
    platform: appInfo.platform,
    occurredAt: toTimestamp(nowMs),
  };
}
