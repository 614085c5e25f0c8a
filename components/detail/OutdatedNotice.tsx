import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/buttons/Button';
import { NoticeCard } from '@/components/cards/NoticeCard';
import { useFeedback } from '@/context/FeedbackContext';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { updateCodePassword } from '@/store/thunks/networkThunks';

/** Flags a code whose password differs from its saved network's. */
export function OutdatedNotice({ codeId }: { codeId: string }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { showToast } = useFeedback();

  const [updatePassword] = useAsyncAction(async () => {
    await dispatch(updateCodePassword(codeId));
    showToast(t('detail.passwordUpdated'));
  }, t('errors.saveFailed'));

  return (
    <NoticeCard
      icon="key-change"
      title={t('detail.outdatedTitle')}
      message={t('detail.outdatedMessage')}
    >
      <Button label={t('detail.updatePassword')} onPress={updatePassword} />
    </NoticeCard>
  );
}
