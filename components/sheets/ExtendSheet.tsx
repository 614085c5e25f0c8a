import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Note } from '@/components/common/Note';
import { DurationChips } from '@/components/forms/DurationChips';
import { DurationConfirmation } from '@/components/forms/DurationConfirmation';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { extendCode } from '@/store/thunks/codeThunks';
import type { Duration, TimedDuration } from '@/types/Duration';

import { Sheet } from './Sheet';

type ExtendSheetProps = { codeId: string; expiresAt: string; onClose: () => void };

export function ExtendSheet({ codeId, expiresAt, onClose }: ExtendSheetProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [duration, setDuration] = useState<Duration>({ kind: 'minutes', minutes: 30 });

  const [extendPass] = useAsyncAction(async (extension: TimedDuration) => {
    await dispatch(extendCode(codeId, extension));
    onClose();
  }, t('errors.saveFailed'));

  return (
    <Sheet title={t('detail.extendTitle')} onClose={onClose}>
      <DurationChips duration={duration} onChange={setDuration} extendedExpiry={expiresAt} />
      {duration.kind !== 'none' && (
        <DurationConfirmation
          duration={duration}
          extendedExpiry={expiresAt}
          buttonLabel={t('detail.extend')}
          onConfirm={extendPass}
        />
      )}
      <Note text={t('limitation.note')} />
    </Sheet>
  );
}
