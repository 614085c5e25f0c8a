import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { GAP } from '@/constants/spacing';
import { useLocalization } from '@/context/LocalizationContext';
import { getEndMs } from '@/domain/duration';
import { formatEnd } from '@/domain/timeFormat';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import type { DraftChangeListener } from '@/types/CodeDraft';
import type { Duration } from '@/types/Duration';

import { DurationChips } from './DurationChips';

type DurationFieldProps = {
  duration: Duration;
  /** The expiry that an edit keeps because the duration is unchanged. */
  keptExpiry: string | null;
  onChange: DraftChangeListener;
};

export const DurationField = memo(function DurationField({
  duration,
  keptExpiry,
  onChange,
}: DurationFieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View>
      <View style={styles.caption}>
        <AppText size="label" font="medium" color="textMuted">
          {t('duration.title')}
        </AppText>
        <EndText
          duration={keptExpiry ? { kind: 'until', untilMs: Date.parse(keptExpiry) } : duration}
        />
      </View>
      <DurationChips
        duration={duration}
        onChange={(newDuration) => onChange({ duration: newDuration })}
      />
    </View>
  );
});

function EndText({ duration }: { duration: Duration }): ReactNode {
  const localization = useLocalization();
  const nowMs = useCurrentTime();
  return (
    <AppText size="label" color="textMuted">
      {duration.kind === 'none'
        ? localization.t('time.noExpiry')
        : formatEnd(getEndMs(duration, nowMs), nowMs, localization)}
    </AppText>
  );
}

const styles = StyleSheet.create({
  caption: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: GAP.medium,
    paddingHorizontal: GAP.tiny,
  },
});
