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
  const [openSheet, setOpenSheet] = useState<'custom' | 'until' | null>(null);
  const minutes = duration.kind === 'minutes' ? duration.minutes : null;
  const isCustom = minutes !== null && !PRESET_DURATION_MINUTES.includes(minutes);

  const sheetProps: DurationSheetProps = {
    initialDuration: duration,
    extendedExpiry,
    onClose: () => setOpenSheet(null),
    onConfirm: (newDuration) => {
      setOpenSheet(null);
      onChange(newDuration);
    },
  };

  function renderChip(label: string, isSelected: boolean, onPress: () => void): ReactNode {
    return <Chip key={label} label={label} isSelected={isSelected} onPress={onPress} isStretched />;
  }

  return (
    <View role="radiogroup" aria-label={t('duration.title')} style={styles.chips}>
      <View style={[styles.chips, styles.presets]}>
        {extendedExpiry === null &&
          renderChip(t('duration.none'), duration.kind === 'none', () =>
            onChange(toDuration(null)),
          )}
        {PRESET_DURATION_MINUTES.map((preset) =>
          renderChip(formatMinutes(preset, localization), preset === minutes, () =>
            onChange(toDuration(preset)),
          ),
        )}
      </View>
      <View style={[styles.chips, styles.pickers]}>
        {renderChip(t('duration.custom'), isCustom, () => setOpenSheet('custom'))}
        {hasUntilChip &&
          renderChip(t('duration.until'), duration.kind === 'until', () => setOpenSheet('until'))}
      </View>
      {openSheet === 'custom' && <CustomDurationSheet {...sheetProps} />}
      {openSheet === 'until' && <UntilSheet {...sheetProps} />}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 5, maxWidth: '100%' },
  // The two groups wrap as units, so that the last chip is not left alone on a line.
  presets: { flexGrow: 2 },
  pickers: { flexGrow: 1 },
});
