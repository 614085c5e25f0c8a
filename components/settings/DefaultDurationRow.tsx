import { useState, type ReactNode } from 'react';

import { DurationChips } from '@/components/forms/DurationChips';
import { ActionRow } from '@/components/lists/ActionRow';
import { Sheet } from '@/components/sheets/Sheet';
import { useLocalization } from '@/context/LocalizationContext';
import { toDuration } from '@/domain/duration';
import { formatMinutes } from '@/domain/timeFormat';
import { useSetting } from '@/hooks/useSetting';
import type { Duration } from '@/types/Duration';

export function DefaultDurationRow(): ReactNode {
  const localization = useLocalization();
  const { t } = localization;
  const [minutes, saveMinutes] = useSetting('defaultDurationMinutes');
  const [isOpen, setIsOpen] = useState(false);

  function selectDuration(duration: Duration): void {
    setIsOpen(false);
    saveMinutes(duration.kind === 'minutes' ? duration.minutes : null);
  }

  return (
    <>
      <ActionRow
        icon="timer-outline"
        label={t('settings.defaultDuration')}
        value={minutes === null ? t('duration.none') : formatMinutes(minutes, localization)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('settings.defaultDuration')} onClose={() => setIsOpen(false)}>
          <DurationChips
            duration={toDuration(minutes)}
            onChange={selectDuration}
            hasUntilChip={false}
          />
        </Sheet>
      )}
    </>
  );
}
