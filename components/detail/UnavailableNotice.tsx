import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/buttons/Button';
import { ButtonRow } from '@/components/buttons/ButtonRow';
import { NoticeCard } from '@/components/cards/NoticeCard';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { WifiCode } from '@/types/WifiCode';

export function UnavailableNotice({
  code,
  onRetry,
}: {
  code: WifiCode;
  onRetry: () => void;
}): ReactNode {
  const { t } = useTranslation();
  useAnnouncement(t('detail.unavailableTitle'));
  return (
    <NoticeCard
      icon="key-alert-outline"
      title={t('detail.unavailableTitle')}
      message={t('detail.unavailableMessage')}
    >
      <ButtonRow>
        <Button label={t('common.retry')} variant="secondary" onPress={onRetry} />
        {code.revokedAt === null && (
          <Button
            label={t('detail.reenterPassword')}
            onPress={() => router.navigate(`/code/${code.id}/edit`)}
          />
        )}
      </ButtonRow>
    </NoticeCard>
  );
}
