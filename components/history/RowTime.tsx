import { millisecondsInMinute } from 'date-fns/constants';
import type { ReactNode } from 'react';

import { AppText } from '@/components/common/AppText';
import { useLocalization } from '@/context/LocalizationContext';
import { getRemainingMs } from '@/domain/duration';
import { capitalizeFirstLetter } from '@/domain/text';
import { formatDay, formatTimeLeft } from '@/domain/timeFormat';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import type { CodeStatus, WifiCode } from '@/types/WifiCode';

/** The time left or the day a pass ended. It is the only part of a row that a tick re-renders. */
export function RowTime({ code, status }: { code: WifiCode; status: CodeStatus }): ReactNode {
  const { t } = useLocalization();
  const endsAt = code.revokedAt ?? code.expiresAt;
  const Time = status === 'active' ? TimeLeft : EndDay;
  return (
    <AppText size="label" color="onCard">
      {endsAt === null ? t('time.noExpiry') : <Time endsAt={endsAt} />}
    </AppText>
  );
}

function TimeLeft({ endsAt }: { endsAt: string }): ReactNode {
  const localization = useLocalization();
  const time = formatTimeLeft(getRemainingMs(endsAt, useCurrentTime()), localization);
  const [prefix, suffix] = localization.t('time.left', { time }).split(time);
  return (
    <>
      {prefix}
      <AppText size="label" font="mono" color="onCard">
        {time}
      </AppText>
      {suffix}
    </>
  );
}

function EndDay({ endsAt }: { endsAt: string }): ReactNode {
  const nowMs = useCurrentTime(millisecondsInMinute);
  return capitalizeFirstLetter(formatDay(Date.parse(endsAt), nowMs, useLocalization()));
}
