import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/buttons/Button';
import { ButtonRow } from '@/components/buttons/ButtonRow';
import { ExtendSheet } from '@/components/sheets/ExtendSheet';
import { useFeedback } from '@/context/FeedbackContext';
import { canExtend } from '@/domain/codeLifecycle';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { revokeCode } from '@/store/thunks/codeThunks';
import type { WifiCode } from '@/types/WifiCode';

/** Extend and Revoke, for a code that is not revoked. */
export function PassActions({ code }: { code: WifiCode }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { requestConfirmation } = useFeedback();
  const [isExtending, setIsExtending] = useState(false);

  const [requestRevocation] = useAsyncAction(async () => {
    const isConfirmed = await requestConfirmation({
      icon: 'cancel',
      title: t('detail.revokeTitle'),
      message: `${t('limitation.note')}\n\n${t('detail.revokeFinal')}`,
      confirmLabel: t('detail.revoke'),
      isDestructive: true,
    });
    if (isConfirmed) await dispatch(revokeCode(code.id));
  }, t('errors.saveFailed'));

  return (
    <>
      <ButtonRow>
        {canExtend(code) && (
          <Button
            icon="clock-plus-outline"
            label={t('detail.extend')}
            variant="secondary"
            onPress={() => setIsExtending(true)}
          />
        )}
        <Button
          icon="cancel"
          label={t('detail.revoke')}
          variant="warning"
          onPress={requestRevocation}
        />
      </ButtonRow>
      {isExtending && canExtend(code) && (
        <ExtendSheet
          codeId={code.id}
          expiresAt={code.expiresAt}
          onClose={() => setIsExtending(false)}
        />
      )}
    </>
  );
}
