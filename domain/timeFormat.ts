import type { Locale } from 'date-fns';
import {
  millisecondsInHour,
  millisecondsInMinute,
  millisecondsInSecond,
  minutesInDay,
  secondsInHour,
  secondsInMinute,
} from 'date-fns/constants';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { de } from 'date-fns/locale/de';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import { fr } from 'date-fns/locale/fr';
import { it } from 'date-fns/locale/it';
import { ptBR } from 'date-fns/locale/pt-BR';

import type { Duration } from '@/types/Duration';
import type { Localization } from '@/types/Localization';
import type { Language } from '@/types/Settings';
import type { WifiCode } from '@/types/WifiCode';

import { splitMinutes } from './duration';

/** `longDate` and `weekdayDate` are date-fns format strings. */
const DATE_FORMATS: Record<Language, { locale: Locale; longDate: string; weekdayDate: string }> = {
  en: { locale: enUS, longDate: 'MMMM d, y', weekdayDate: 'EEE, MMM d' },
  es: { locale: es, longDate: 'PPP', weekdayDate: 'EEE d MMM' },
  fr: { locale: fr, longDate: 'PPP', weekdayDate: 'EEE d MMM' },
  it: { locale: it, longDate: 'PPP', weekdayDate: 'EEE d MMM' },
  de: { locale: de, longDate: 'PPP', weekdayDate: 'EEE, d. MMM' },
  pt: { locale: ptBR, longDate: 'PPP', weekdayDate: "EEEEEE, d 'de' MMM" },
};

const MAX_COUNTDOWN_MS = 48 * millisecondsInHour;

/** Returns `hh:mm:ss`, rounded up. Hours do not wrap at 24. */
export function formatCountdown(remainingMs: number): string {
  const seconds = Math.ceil(remainingMs / millisecondsInSecond);
  return [
    seconds / secondsInHour,
    (seconds % secondsInHour) / secondsInMinute,
    seconds % secondsInMinute,
  ]
    .map((part) => String(Math.floor(part)).padStart(2, '0'))
    .join(':');
}

/** Returns a countdown up to 48 hours, and days and hours above that. */
export function formatTimeLeft(remainingMs: number, localization: Localization): string {
  if (remainingMs <= MAX_COUNTDOWN_MS) return formatCountdown(remainingMs);
  const wholeHoursMs = remainingMs - (remainingMs % millisecondsInHour);
  return formatMinutes(wholeHoursMs / millisecondsInMinute, localization);
}

/** Example: `1 d 2 h 30 min`. Exactly one day is `24 h`. */
export function formatMinutes(totalMinutes: number, { t }: Localization): string {
  if (totalMinutes === minutesInDay) return t('time.hours', { value: 24 });
  const parts = splitMinutes(totalMinutes);
  return (['days', 'hours', 'minutes'] as const)
    .filter((unit) => parts[unit] > 0)
    .map((unit) => t(`time.${unit}`, { value: parts[unit] }))
    .join(' ');
}

export function formatDuration(
  duration: Duration,
  nowMs: number,
  localization: Localization,
): string {
  const { t } = localization;
  if (duration.kind === 'none') return t('time.noExpiry');
  if (duration.kind === 'minutes') return formatMinutes(duration.minutes, localization);
  return t('time.until', { time: formatDayAndTime(duration.untilMs, nowMs, localization) });
}

/** Examples: `today`, `Sun, Jan 10`, and `Dec 31, 2026` in another year. */
export function formatDay(timeMs: number, nowMs: number, { t, language }: Localization): string {
  const dayOffset = differenceInCalendarDays(timeMs, nowMs);
  if (dayOffset === -1) return t('time.yesterday');
  if (dayOffset === 0) return t('time.today');
  if (dayOffset === 1) return t('time.tomorrow');
  const { locale, weekdayDate } = DATE_FORMATS[language];
  return format(timeMs, isSameYear(timeMs, nowMs) ? weekdayDate : 'PP', { locale });
}

/** Example: `today, 10:11 AM`. */
function formatDayAndTime(timeMs: number, nowMs: number, localization: Localization): string {
  return `${formatDay(timeMs, nowMs, localization)}, ${formatTimeOfDay(timeMs, localization)}`;
}

/** Examples: `Ends today, 10:11 AM` and `Ended yesterday, 10:11 AM`. */
export function formatEnd(endMs: number, nowMs: number, localization: Localization): string {
  const time = formatDayAndTime(endMs, nowMs, localization);
  return localization.t(endMs > nowMs ? 'time.ends' : 'time.ended', { time });
}

/** Like `formatEnd`, and also for a revoked or a permanent code. */
export function formatCodeEnd(
  { revokedAt, expiresAt }: WifiCode,
  nowMs: number,
  localization: Localization,
): string {
  const { t } = localization;
  if (revokedAt !== null)
    return t('time.revoked', {
      time: formatDayAndTime(Date.parse(revokedAt), nowMs, localization),
    });
  return expiresAt === null
    ? t('time.noExpiry')
    : formatEnd(Date.parse(expiresAt), nowMs, localization);
}

/** Example: `January 8, 2027, 10:11 AM (UTC+1)`. Unambiguous for a reader in any time zone. */
export function formatAbsoluteTime(timeMs: number, localization: Localization): string {
  const { locale, longDate } = DATE_FORMATS[localization.language];
  const utcOffset = format(timeMs, 'O').replace('GMT', 'UTC');
  return `${format(timeMs, longDate, { locale })}, ${formatTimeOfDay(timeMs, localization)} (${utcOffset})`;
}

function formatTimeOfDay(timeMs: number, { uses24HourClock }: Localization): string {
  return format(timeMs, uses24HourClock ? 'HH:mm' : 'h:mm a');
}
