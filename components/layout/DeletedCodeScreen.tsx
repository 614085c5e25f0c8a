import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { openTab } from '@/hooks/navigation';

import { MessageScreen } from './MessageScreen';

export function DeletedCodeScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <MessageScreen
      icon="qrcode-remove"
      title={t('detail.deletedTitle')}
      message={t('detail.deletedMessage')}
      actionLabel={t('detail.backToHistory')}
      onAction={() => openTab('/history')}
    />
  );
}
