import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconArtwork } from '@/components/artwork/IconArtwork';
import { BackupForm } from '@/components/backup/BackupForm';
import { Button } from '@/components/buttons/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { LoadingIndicator } from '@/components/common/LoadingIndicator';
import { ErrorNote } from '@/components/common/Note';
import { BackHeader } from '@/components/layout/Header';
import { ScrollScreen } from '@/components/layout/Screen';
import { useServices } from '@/context/ServicesContext';
import { RECOVERY_KEY_BYTES } from '@/domain/backup/recoveryKey';
import { openTab } from '@/hooks/navigation';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectCodes } from '@/store/selectors';

export default function BackupScreen(): ReactNode {
  const { t } = useTranslation();
  const hasCodes = useAppSelector((state) => selectCodes(state).length > 0);
  return (
    <ScrollScreen header={<BackHeader title={t('backup.title')} />}>
      {hasCodes ? (
        <BackupFormLoader />
      ) : (
        <EmptyState
          artwork={<IconArtwork icon="archive-arrow-up-outline" />}
          title={t('backup.emptyTitle')}
          message={t('backup.emptyMessage')}
        >
          <Button icon="plus" label={t('history.createCode')} onPress={() => openTab('/')} />
        </EmptyState>
      )}
    </ScrollScreen>
  );
}

/** Generates the recovery key, which exists only for as long as this screen. */
function BackupFormLoader(): ReactNode {
  const { t } = useTranslation();
  const { cryptography } = useServices();
  const [key, setKey] = useState<Uint8Array | 'loading' | 'failed'>('loading');

  useEffect(() => {
    cryptography.getRandomBytes(RECOVERY_KEY_BYTES).then(setKey, () => setKey('failed'));
  }, [cryptography]);

  if (key === 'loading') return <LoadingIndicator />;
  return key === 'failed' ? (
    <ErrorNote text={t('backup.failed')} />
  ) : (
    <BackupForm recoveryKey={key} />
  );
}
