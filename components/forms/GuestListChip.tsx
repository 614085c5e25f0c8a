import { memo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/buttons/Chip';
import { Sheet } from '@/components/sheets/Sheet';

import { GuestListForm } from './GuestListForm';

/** Opens the sheet that saves the Create draft for several guests. */
export const GuestListChip = memo(function GuestListChip(): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = (): void => setIsOpen(false);
  return (
    <>
      <Chip
        icon="account-multiple-plus-outline"
        label={t('guestList.title')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('guestList.title')} subtitle={t('guestList.subtitle')} onClose={closeSheet}>
          <GuestListForm onSaved={closeSheet} />
        </Sheet>
      )}
    </>
  );
});
