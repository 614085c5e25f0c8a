import type { TFunction } from 'i18next';

import { MAX_REMINDER_COUNT } from '@/constants/limits';
import type { ScheduledNotification } from '@/types/Services';
import type { WifiCode } from '@/types/WifiCode';

import { getCodeStatus } from './codeStatus';

export type Reminder = {
  readonly notification: ScheduledNotification;
  readonly codes: readonly WifiCode[];
};

type ExpiryGroup = { id: string; expiresAtMs: number; codes: [WifiCode, ...WifiCode[]] };

/** Returns the reminders that must be pending at `nowMs`, earliest first. */
export function planReminders(codes: readonly WifiCode[], nowMs: number, t: TFunction): Reminder[] {
  return groupActivePasses(codes, nowMs)
    .sort((left, right) => left.expiresAtMs - right.expiresAtMs)
    .slice(0, MAX_REMINDER_COUNT)
    .map((group) => ({ notification: buildNotification(group, t), codes: group.codes }));
}

/** Passes of one guest list with equal expiry form one group; any other pass is its own group. */
function groupActivePasses(codes: readonly WifiCode[], nowMs: number): ExpiryGroup[] {
  const groups = new Map<string, ExpiryGroup>();
  for (const code of codes) {
    if (code.expiresAt === null || getCodeStatus(code, nowMs) !== 'active') continue;
    const id = `${code.guestListId ?? code.id}@${code.expiresAt}`;
    const group = groups.get(id);
    if (group) group.codes.push(code);
    else groups.set(id, { id, expiresAtMs: Date.parse(code.expiresAt), codes: [code] });
  }
  return [...groups.values()];
}

function buildNotification(
  { id, expiresAtMs, codes }: ExpiryGroup,
  t: TFunction,
): ScheduledNotification {
  const [code] = codes;
  const isGroup = codes.length > 1;
  return {
    id,
    title: isGroup
      ? t('reminder.groupTitle', { count: codes.length })
      : t('reminder.title', { guest: code.guestName ?? code.label ?? code.ssid }),
    body: t('reminder.body'),
    triggerAtMs: expiresAtMs,
    codeId: isGroup ? null : code.id,
  };
}
