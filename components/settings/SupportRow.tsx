import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionRow } from '@/components/lists/ActionRow';
import { useFeedback } from '@/context/FeedbackContext';
import { useServices } from '@/context/ServicesContext';
import { useAsyncAction } from '@/hooks/useAsyncAction';

export function SupportRow(): ReactNode {
  const { t } = useTranslation();
  const { appInfo, clipboard, mail } = useServices();
  const { requestConfirmation, showToast } = useFeedback();

  const [contactSupport] = useAsyncAction(async () => {
    const { supportEmail: address, version } = appInfo;
    const hasMailApp = await mail.composeMessage(
      address,
      t('settings.supportSubject', { version }),
    );
    if (hasMailApp) return;

    const shouldCopy = await requestConfirmation({
      icon: 'email-outline',
      title: t('settings.noMailTitle'),
      message: t('settings.noMailMessage', { address }),
      confirmLabel: t('settings.copyAddress'),
    });
    if (!shouldCopy) return;
    await clipboard.writeText(address);
    showToast(t('settings.addressCopied'));
  });

  return (
    <ActionRow icon="email-outline" label={t('settings.contactSupport')} onPress={contactSupport} />
  );
}
