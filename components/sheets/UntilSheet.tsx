import { useState, type ReactNode } from 'react';

import { Surface } from '@/components/cards/Surface';
import { DurationConfirmation } from '@/components/forms/DurationConfirmation';
import { ActionRow } from '@/components/lists/ActionRow';
import { useActiveColorScheme, useColors } from '@/context/AppearanceContext';
import { useLocalization } from '@/context/LocalizationContext';
import { useServices } from '@/context/ServicesContext';
import { getEndRange, getStartMs, getSuggestedEndMs } from '@/domain/duration';
import { formatAbsoluteTime } from '@/domain/timeFormat';

import type { DurationSheetProps } from './CustomDurationSheet';
import { Sheet } from './Sheet';

export function UntilSheet({
  initialDuration,
  extendedExpiry,
  onConfirm,
  onClose,
}: DurationSheetProps): ReactNode {
  const localization = useLocalization();
  const { t, language, uses24HourClock } = localization;
  const { clock, DateTimePicker } = useServices();
  const colorScheme = useActiveColorScheme();
  const colors = useColors();
  const [startMs] = useState(() => getStartMs(extendedExpiry, clock.getNowMs()));
  const [untilMs, setUntilMs] = useState(
    initialDuration.kind === 'until' ? initialDuration.untilMs : getSuggestedEndMs(startMs),
  );

  return (
    <Sheet title={t('duration.untilTitle')} subtitle={t('duration.range')} onClose={onClose}>
      <Surface>
        <DateTimePicker
          valueMs={untilMs}
          {...getEndRange(startMs)}
          language={language}
          uses24HourClock={uses24HourClock}
          colorScheme={colorScheme}
          accentColor={colors.accent}
          accessibilityLabel={t('duration.untilTitle')}
          onChange={setUntilMs}
          renderTrigger={(openPicker) => (
            <ActionRow
              icon="calendar-clock-outline"
              label={formatAbsoluteTime(untilMs, localization)}
              onPress={openPicker}
            />
          )}
        />
      </Surface>
      <DurationConfirmation
        duration={{ kind: 'until', untilMs }}
        extendedExpiry={extendedExpiry}
        buttonLabel={t('common.done')}
        onConfirm={onConfirm}
      />
    </Sheet>
  );
}
