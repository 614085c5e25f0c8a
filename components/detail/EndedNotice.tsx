import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NoticeCard } from '@/components/cards/NoticeCard';
import type { WifiCode } from '@/types/WifiCode';

import { PasswordChangeButton } from './PasswordChangeButton';

export function EndedNotice({
  code,
  status,
}: {
  code: WifiCode;
  status: 'expired' | 'revoked';
}): ReactNode {
  const { t } = useTranslation();
  const title =
    code.guestName === null
      ? t('limitation.title')
      : t('limitation.namedTitle', { guest: code.guestName });
  return (
    <NoticeCard icon="alert-circle-outline" title={title} message={t(`limitation.${status}`)}>
      <PasswordChangeButton code={code} variant="primary" />
    </NoticeCard>
  );
}
