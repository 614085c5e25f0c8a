import type { ReactNode } from 'react';

import { Button } from '@/components/buttons/Button';
import { ErrorNote, Note } from '@/components/common/Note';
import { useLocalization } from '@/context/LocalizationContext';
import { getEndMs, getStartMs, validateDuration } from '@/domain/duration';
import { formatEnd } from '@/domain/timeFormat';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import type { TimedDuration } from '@/types/Duration';

type DurationConfirmationProps = {
  duration: TimedDuration;
  /** The expiry that `duration` extends, or null if it starts now. */
  extendedExpiry: string | null;
  buttonLabel: string;
  onConfirm: (duration: TimedDuration) => void;
};

/** Shows when `duration` would end, or why it is out of range, above a button that accepts it. */
export function DurationConfirmation({
  duration,
  extendedExpiry,
  buttonLabel,
  onConfirm,
}: DurationConfirmationProps): ReactNode {
  const localization = useLocalization();
  const nowMs = useCurrentTime();
  const startMs = getStartMs(extendedExpiry, nowMs);
  const rangeError = validateDuration(duration, startMs);
  const error =
    rangeError === 'duration-too-short' && startMs > nowMs ? 'extension-too-short' : rangeError;
  return (
    <>
      {error ? (
        <ErrorNote text={localization.t(`validation.${error}`)} />
      ) : (
        <Note
          icon="clock-outline"
          color="text"
          text={formatEnd(getEndMs(duration, startMs), nowMs, localization)}
        />
      )}
      <Button label={buttonLabel} disabled={error !== null} onPress={() => onConfirm(duration)} />
    </>
  );
}
