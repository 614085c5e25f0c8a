import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionRow } from '@/components/lists/ActionRow';
import { useFeedback } from '@/context/FeedbackContext';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { deleteAllData } from '@/store/thunks/settingsThunks';

export function DeleteAllRow(): ReactNode {
  const { t, i18n } = useTranslation();
  const dispatch = useAppDispatch();
  const { requestConfirmation, runWithProgress, showToast } = useFeedback();

  const [requestDeletion] = useAsyncAction(async () => {
    const isConfirmed = await requestConfirmation({
      icon: 'trash-can-outline',
      title: t('settings.deleteAllTitle'),
      message: t('settings.deleteAllMessage'),
      confirmLabel: t('settings.deleteAllConfirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await runWithProgress(t('settings.deletingAll'), (onProgress) =>
      dispatch(deleteAllData(onProgress)),
    );
    // `t` is bound to the language from before the deletion, which resets that setting.
    showToast(i18n.t('settings.deletedAll'));
  }, t('settings.deleteAllFailed'));

  return (
    <ActionRow
      icon="trash-can-outline"
      label={t('settings.deleteAll')}
      isDestructive
      onPress={requestDeletion}
    />
  );
}
