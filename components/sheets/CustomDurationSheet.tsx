import { minutesInHour } from 'date-fns/constants';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DurationConfirmation } from '@/components/forms/DurationConfirmation';
import { StepperRow } from '@/components/inputs/StepperRow';
import { RowGroup } from '@/components/lists/RowGroup';
import { splitMinutes, sumMinutes } from '@/domain/duration';
import type { Duration, TimedDuration } from '@/types/Duration';

import { Sheet } from './Sheet';

export type DurationSheetProps = {
  initialDuration: Duration;
  extendedExpiry: string | null;
  onConfirm: (duration: TimedDuration) => void;
  onClose: () => void;
};

const UNITS = [
  { unit: 'days', step: 1 },
  { unit: 'hours', step: 1 },
  { unit: 'minutes', step: 5 },
] as const;

export function CustomDurationSheet(props: DurationSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet title={t('duration.customTitle')} subtitle={t('duration.range')} onClose={props.onClose}>
      <CustomDurationForm {...props} />
    </Sheet>
  );
}

function CustomDurationForm({
  initialDuration,
  extendedExpiry,
  onConfirm,
}: DurationSheetProps): ReactNode {
  const { t } = useTranslation();
  const [parts, setParts] = useState(
    splitMinutes(initialDuration.kind === 'minutes' ? initialDuration.minutes : minutesInHour),
  );
  return (
    <>
      <RowGroup>
        {UNITS.map(({ unit, step }) => (
          <StepperRow
            key={unit}
            label={t(`duration.${unit}`)}
            value={parts[unit]}
            step={step}
            onChange={(value) => setParts({ ...parts, [unit]: value })}
          />
        ))}
      </RowGroup>
      <DurationConfirmation
        duration={{ kind: 'minutes', minutes: sumMinutes(parts) }}
        extendedExpiry={extendedExpiry}
        buttonLabel={t('common.done')}
        onConfirm={onConfirm}
      />
    </>
  );
}
