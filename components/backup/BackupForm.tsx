import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/buttons/Button';
import { CopyButton } from '@/components/buttons/CopyButton';
import { NoticeCard } from '@/components/cards/NoticeCard';
import { Note } from '@/components/common/Note';
import { CheckRow } from '@/components/lists/CheckRow';
import { RowGroup } from '@/components/lists/RowGroup';
import { SecretRow } from '@/components/lists/SecretRow';
import { useFeedback } from '@/context/FeedbackContext';
import { useServices } from '@/context/ServicesContext';
import { formatRecoveryKey } from '@/domain/backup/recoveryKey';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { createBackup } from '@/store/thunks/backupThunks';

export function BackupForm({ recoveryKey }: { recoveryKey: Uint8Array }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { sharing } = useServices();
  const { requestConfirmation, runWithProgress } = useFeedback();
  const [isKeyStored, setIsKeyStored] = useState(false);
  const keyText = formatRecoveryKey(recoveryKey);

  function confirmUnreadableCodes(count: number): Promise<boolean> {
    return requestConfirmation({
      icon: 'key-alert-outline',
      title: t('backup.unreadableTitle', { count }),
      message: t('backup.unreadableMessage'),
      confirmLabel: t('sharing.continue'),
    });
  }

  const [shareBackup, isPending] = useAsyncAction(async () => {
    const { uri, unreadableCodeCount } = await runWithProgress(
      t('backup.preparing'),
      (onProgress) => dispatch(createBackup(recoveryKey, onProgress)),
    );
    if (unreadableCodeCount > 0 && !(await confirmUnreadableCodes(unreadableCodeCount))) return;
    await sharing.shareFile(uri, 'application/octet-stream');
  }, t('backup.failed'));

  return (
    <>
      <NoticeCard
        icon="archive-arrow-up-outline"
        title={t('backup.introTitle')}
        message={t('backup.intro')}
      />
      <RowGroup>
        <SecretRow label={t('backup.key')} text={keyText}>
          <CopyButton
            text={keyText}
            label={t('backup.copyKey')}
            successMessage={t('backup.keyCopied')}
          />
        </SecretRow>
        <CheckRow
          role="checkbox"
          label={t('backup.stored')}
          isChecked={isKeyStored}
          onPress={() => setIsKeyStored(!isKeyStored)}
        />
      </RowGroup>
      <Note text={t('backup.keyNote')} />
      <Button
        icon="share-variant-outline"
        label={t('backup.share')}
        disabled={!isKeyStored || isPending}
        onPress={shareBackup}
      />
    </>
  );
}
