import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/buttons/Button';
import { AppText } from '@/components/common/AppText';
import { RowGroup } from '@/components/lists/RowGroup';
import { ValueRow } from '@/components/lists/ValueRow';
import { useFeedback } from '@/context/FeedbackContext';
import { openTab } from '@/hooks/navigation';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { restoreBackup } from '@/store/thunks/restoreThunks';
import type { RestoreSummary } from '@/types/Backup';

import type { OpenedBackup } from './OpenBackupForm';

/** The second step of a restore: the preview, and after the host confirms, the result. */
export function RestoreConfirmation({ backup, preview }: OpenedBackup): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { runWithProgress } = useFeedback();
  const [result, setResult] = useState<RestoreSummary | null>(null);
  const stage = result ? 'result' : 'preview';
  const { addedCount, repairedCount, skippedCount } = result ?? preview;
  const hasChanges = addedCount + repairedCount > 0;
  const title = hasChanges ? t(`restore.${stage}.title`) : t('restore.nothingTitle');
  useAnnouncement(title);

  const [startRestore] = useAsyncAction(async () => {
    setResult(
      await runWithProgress(t('restore.restoring'), (onProgress) =>
        dispatch(restoreBackup(backup, onProgress)),
      ),
    );
  }, t('restore.failed'));

  return (
    <>
      <AppText role="heading" size="subheading" font="bold">
        {title}
      </AppText>
      <RowGroup>
        <ValueRow label={t(`restore.${stage}.added`)} value={addedCount} />
        <ValueRow label={t(`restore.${stage}.repaired`)} value={repairedCount} />
        <ValueRow label={t(`restore.${stage}.skipped`)} value={skippedCount} />
      </RowGroup>
      {stage === 'preview' && hasChanges ? (
        <Button label={t('restore.confirm')} onPress={startRestore} />
      ) : (
        <Button label={t('common.done')} onPress={() => openTab('/history')} />
      )}
    </>
  );
}
