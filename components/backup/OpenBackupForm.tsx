import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/buttons/Button';
import { NoticeCard } from '@/components/cards/NoticeCard';
import { ErrorNote } from '@/components/common/Note';
import { TextField } from '@/components/inputs/TextField';
import { ActionRow } from '@/components/lists/ActionRow';
import { RowGroup } from '@/components/lists/RowGroup';
import { useFeedback } from '@/context/FeedbackContext';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { openBackup, pickBackupFile, previewRestore } from '@/store/thunks/restoreThunks';
import type { Backup, BackupErrorCode, RestoreSummary } from '@/types/Backup';

export type OpenedBackup = { backup: Backup; preview: RestoreSummary };

/** The first step of a restore: the file and its recovery key. */
export function OpenBackupForm({
  onOpen,
}: {
  onOpen: (openedBackup: OpenedBackup) => void;
}): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { runWithProgress } = useFeedback();
  const [file, setFile] = useState<Uint8Array | null>(null);
  const [keyText, setKeyText] = useState('');
  const [error, setError] = useState<BackupErrorCode | null>(null);

  const [chooseFile] = useAsyncAction(async () => {
    const result = await dispatch(pickBackupFile());
    if (result === null) return;
    setFile(result.ok ? result.file : null);
    setError(result.ok ? null : result.error);
  }, t('restore.readFailed'));

  const [openFile] = useAsyncAction(async () => {
    if (!file) return;
    await runWithProgress(t('restore.opening'), async (onProgress) => {
      const result = await dispatch(openBackup(file, keyText));
      if (!result.ok) return setError(result.error);
      onOpen({
        backup: result.backup,
        preview: await dispatch(previewRestore(result.backup, onProgress)),
      });
    });
  }, t('restore.readFailed'));

  function handleKeyChange(text: string): void {
    setKeyText(text);
    if (file) setError(null);
  }

  return (
    <>
      <NoticeCard
        icon="backup-restore"
        title={t('restore.introTitle')}
        message={t('restore.intro')}
      />
      <RowGroup>
        <ActionRow
          icon={file ? 'file-check-outline' : 'file-outline'}
          label={file ? t('restore.fileChosen') : t('restore.chooseFile')}
          onPress={chooseFile}
        />
        <TextField
          multiline
          label={t('backup.key')}
          value={keyText}
          onChangeText={handleKeyChange}
          font="mono"
          autoCapitalize="characters"
          keyboardType="ascii-capable"
          returnKeyType="done"
          submitBehavior="blurAndSubmit"
        />
      </RowGroup>
      {error && <ErrorNote text={t(`restore.errors.${error}`)} />}
      <Button
        label={t('restore.open')}
        disabled={file === null || keyText === ''}
        onPress={openFile}
      />
    </>
  );
}
