import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/buttons/Chip';
import {
  CustomDurationSheet,
  type DurationSheetProps,
} from '@/components/sheets/CustomDurationSheet';
import { UntilSheet } from '@/components/sheets/UntilSheet';
import { useLocalization } from '@/context/LocalizationContext';
import { PRESET_DURATION_MINUTES, toDuration } from '@/domain/duration';
import { formatMinutes } from '@/domain/timeFormat';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';
import type { Duration } from '@/types/Duration';

type DurationChipsProps = {
  duration: Duration;
  onChange: (duration: Duration) => void;
  /** The expiry that the duration extends. An extension has no "None" chip. */
  extendedExpiry?: string | null;
  hasUntilChip?: boolean;
};

export function DurationChips({
  duration,
  onChange,
  extendedExpiry = null,
  hasUntilChip = true,
}: DurationChipsProps): ReactNode {
  const localization = useLocalization();
  const { t } = localization;
  const isNarrow = useIsNarrowScreen();
  const [activeSheet, setActiveSheet] = useState<'custom' | 'until' | null>(null);
  const minutes = duration.kind === 'minutes' ? duration.minutes : null;
  const isCustom = minutes !== null && !PRESET_DURATION_MINUTES.includes(minutes);

  const sheetProps: DurationSheetProps = {
    initialDuration: duration,
    extendedExpiry,
    onClose: () => setActiveSheet(null),
    onConfirm: (newDuration) => {
      setActiveSheet(null);
      onChange(newDuration);
    },
  };

  function renderChip(label: string, isSelected: boolean, onPress: () => void): ReactNode {
    return (
      <Chip
        key={label}
        label={label}
        isSelected={isSelected}
        onPress={onPress}
        isStretched
        style={isNarrow && styles.thirdOfRow}
      />
    );
  }

  return (
    <View role="radiogroup" aria-label={t('duration.title')} style={styles.chips}>
      {extendedExpiry === null &&
        renderChip(t('duration.none'), duration.kind === 'none', () => onChange(toDuration(null)))}
      {PRESET_DURATION_MINUTES.map((preset) =>
        renderChip(formatMinutes(preset, localization), preset === minutes, () =>
          onChange(toDuration(preset)),
        ),
      )}
      {renderChip(t('duration.custom'), isCustom, () => setActiveSheet('custom'))}
      {hasUntilChip &&
        renderChip(t('duration.until'), duration.kind === 'until', () => setActiveSheet('until'))}
      {activeSheet === 'custom' && <CustomDurationSheet {...sheetProps} />}
      {activeSheet === 'until' && <UntilSheet {...sheetProps} />}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 5 },
  thirdOfRow: { minWidth: '28%' },
});
