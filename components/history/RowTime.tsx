import { millisecondsInMinute, millisecondsInSecond } from 'date-fns/constants';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { getRemainingMs } from '@/domain/duration';
import { capitalizeFirstLetter } from '@/domain/text';
import { formatDay, formatTimeLeft } from '@/domain/timeFormat';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useLocalization } from '@/hooks/useLocalization';
import type { CodeStatus, WifiCode } from '@/types/WifiCode';

/** The time left or the day a pass ended. It is the only part of a row that a tick re-renders. */
export function RowTime({ code, status }: { code: WifiCode; status: CodeStatus }): ReactNode {
  const localization = useLocalization();
  const { t } = localization;
  const nowMs = useCurrentTime(status === 'active' ? millisecondsInSecond : millisecondsInMinute);
  const endsAt = code.revokedAt ?? code.expiresAt;

  function getText(): string {
    if (endsAt === null) return t('time.noExpiry');
    if (status !== 'active')
      return capitalizeFirstLetter(formatDay(Date.parse(endsAt), nowMs, localization));
    return t('time.left', { time: formatTimeLeft(getRemainingMs(endsAt, nowMs), localization) });
  }

  return (
    <AppText size="label" color="onCard" style={styles.text}>
      {getText()}
    </AppText>
  );
}

const styles = StyleSheet.create({
  text: { fontVariant: ['tabular-nums'] },
});
