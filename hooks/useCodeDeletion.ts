import { useTranslation } from 'react-i18next';

import { useFeedback } from '@/context/FeedbackContext';
import { deleteCodes } from '@/store/thunks/codeThunks';

import { useAppDispatch } from './useAppStore';
import { useAsyncAction } from './useAsyncAction';

/** The returned function deletes `codeIds` after a confirmation, then calls `onDeleted`. */
export function useCodeDeletion(codeIds: readonly string[], onDeleted: () => void): () => void {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { requestConfirmation, runWithProgress, showToast } = useFeedback();

  const [requestDeletion] = useAsyncAction(async () => {
    const count = codeIds.length;
    const isConfirmed = await requestConfirmation({
      icon: 'trash-can-outline',
      title: t('history.deleteTitle', { count }),
      message: t('history.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await runWithProgress(t('history.deleting'), (onProgress) =>
      dispatch(deleteCodes(codeIds, onProgress)),
    );
    onDeleted();
    showToast(t('history.deleted', { count }));
  }, t('history.deleteFailed'));

  return requestDeletion;
}
