import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { ProgressBar } from '@/components/common/ProgressBar';
import { GAP } from '@/constants/spacing';
import { useLocalization } from '@/context/LocalizationContext';
import { getRemainingFraction, getRemainingMs } from '@/domain/duration';
import { formatCodeEnd, formatCountdown } from '@/domain/timeFormat';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import type { WifiCode } from '@/types/WifiCode';

/** The only part of Code Detail that re-renders every second. */
export function Countdown({ code }: { code: WifiCode }): ReactNode {
  const localization = useLocalization();
  const nowMs = useCurrentTime();
  const endText = (
    <AppText size="label" color="onCard" isCentered>
      {formatCodeEnd(code, nowMs, localization)}
    </AppText>
  );
  if (code.expiresAt === null || code.revokedAt !== null) return endText;

  const remainingMs = getRemainingMs(code.expiresAt, nowMs);
  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <AppText size={remainingMs > 0 ? 'title' : 'heading'} font="mono" color="onCard">
          {formatCountdown(remainingMs)}
        </AppText>
        {endText}
      </View>
      {remainingMs > 0 && code.durationMinutes !== null && (
        <ProgressBar
          fraction={getRemainingFraction(remainingMs, code.durationMinutes)}
          color="onCard"
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: GAP.tiny },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: GAP.small,
  },
});
