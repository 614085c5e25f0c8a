import {
  millisecondsInHour,
  millisecondsInMinute,
  minutesInDay,
  minutesInHour,
} from 'date-fns/constants';
import { startOfHour } from 'date-fns/startOfHour';

import { MAX_DURATION_MINUTES, MIN_DURATION_MINUTES } from '@/constants/limits';
import type { Duration, TimedDuration } from '@/types/Duration';
import type { WifiCode } from '@/types/WifiCode';

import { toTimestamp } from './timestamp';

export const PRESET_DURATION_MINUTES: readonly number[] = [30, 2 * minutesInHour, minutesInDay];

export type DurationErrorCode = 'duration-too-short' | 'duration-too-long';

export type DurationParts = { days: number; hours: number; minutes: number };

type Expiry = Pick<WifiCode, 'expiresAt' | 'durationMinutes'>;

/** Thrown when time has passed since the host chose an end, which is now out of range. */
export class DurationRangeError extends Error {
  constructor(readonly code: DurationErrorCode) {
    super(`duration is out of range: ${code}`);
  }
}

export function toDuration(minutes: number | null): Duration {
  return minutes === null ? { kind: 'none' } : { kind: 'minutes', minutes };
}

export function splitMinutes(totalMinutes: number): DurationParts {
  return {
    days: Math.floor(totalMinutes / minutesInDay),
    hours: Math.floor((totalMinutes % minutesInDay) / minutesInHour),
    minutes: totalMinutes % minutesInHour,
  };
}

export function sumMinutes({ days, hours, minutes }: DurationParts): number {
  return days * minutesInDay + hours * minutesInHour + minutes;
}

export function getEndMs(duration: TimedDuration, startMs: number): number {
  if (duration.kind === 'until') return duration.untilMs;
  return startMs + duration.minutes * millisecondsInMinute;
}

/** Returns the inclusive range of allowed ends for a period that begins at `startMs`. */
export function getEndRange(startMs: number): { minimumMs: number; maximumMs: number } {
  return {
    minimumMs: startMs + MIN_DURATION_MINUTES * millisecondsInMinute,
    maximumMs: startMs + MAX_DURATION_MINUTES * millisecondsInMinute,
  };
}

/** Returns the date picker's initial value: the full hour, one day after `startMs`. */
export function getSuggestedEndMs(startMs: number): number {
  return startOfHour(startMs + 24 * millisecondsInHour).getTime();
}

export function validateDuration(duration: Duration, startMs: number): DurationErrorCode | null {
  if (duration.kind === 'none') return null;
  const endMs = getEndMs(duration, startMs);
  const { minimumMs, maximumMs } = getEndRange(startMs);
  if (endMs < minimumMs) return 'duration-too-short';
  return endMs > maximumMs ? 'duration-too-long' : null;
}

/** Returns the expiry of a period that begins at `startMs`. Throws `DurationRangeError`. */
export function getExpiry(duration: Duration, startMs: number): Expiry {
  if (duration.kind === 'none') return { expiresAt: null, durationMinutes: null };
  const error = validateDuration(duration, startMs);
  if (error) throw new DurationRangeError(error);
  const endMs = getEndMs(duration, startMs);
  return {
    expiresAt: toTimestamp(endMs),
    durationMinutes: Math.ceil((endMs - startMs) / millisecondsInMinute),
  };
}

/** Returns when a new period begins: at `extendedExpiry` if that is in the future, else at `nowMs`. */
export function getStartMs(extendedExpiry: string | null, nowMs: number): number {
  return extendedExpiry === null ? nowMs : Math.max(nowMs, Date.parse(extendedExpiry));
}

export function getRemainingMs(expiresAt: string, nowMs: number): number {
  return Math.max(0, Date.parse(expiresAt) - nowMs);
}

/** Returns a value from 0 to 1. */
export function getRemainingFraction(remainingMs: number, durationMinutes: number): number {
  return Math.min(1, remainingMs / (durationMinutes * millisecondsInMinute));
}
