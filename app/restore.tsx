import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { OpenBackupForm, type OpenedBackup } from '@/components/backup/OpenBackupForm';
import { RestoreConfirmation } from '@/components/backup/RestoreConfirmation';
import { BackHeader } from '@/components/layout/Header';
import { ScrollScreen } from '@/components/layout/Screen';

export default function RestoreScreen(): ReactNode {
  const { t } = useTranslation();
  const [openedBackup, setOpenedBackup] = useState<OpenedBackup | null>(null);
  return (
    <ScrollScreen header={<BackHeader title={t('restore.title')} />}>
      {openedBackup ? (
        <RestoreConfirmation {...openedBackup} />
      ) : (
        <OpenBackupForm onOpen={setOpenedBackup} />
      )}
    </ScrollScreen>
  );
}
