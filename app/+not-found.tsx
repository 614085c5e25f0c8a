import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MessageScreen } from '@/components/layout/MessageScreen';
import { closeScreen } from '@/hooks/navigation';

export default function NotFoundScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <MessageScreen
      icon="link-variant-off"
      title={t('errors.notFoundTitle')}
      message={t('errors.notFoundMessage')}
      actionLabel={t('common.back')}
      onAction={closeScreen}
    />
  );
}
