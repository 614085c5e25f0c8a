import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NoticeCard } from '@/components/cards/NoticeCard';
import type { WifiCode } from '@/types/WifiCode';

import { PasswordChangeButton } from './PasswordChangeButton';

type EndedNoticeProps = {
  code: WifiCode;
  status: 'expired' | 'revoked';
  /** Whether the network's password has changed since the code got its own. */
  isOutdated: boolean;
};

export function EndedNotice({ code, status, isOutdated }: EndedNoticeProps): ReactNode {
  const { t } = useTranslation();
  if (isOutdated) {
    return (
      <NoticeCard
        icon="lock-check-outline"
        title={t('limitation.cutOffTitle')}
        message={t('limitation.cutOff')}
      />
    );
  }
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
