import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/buttons/Button';
import { TextField } from '@/components/inputs/TextField';
import { RowGroup } from '@/components/lists/RowGroup';
import { validateName } from '@/domain/validation';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { renameNetwork } from '@/store/thunks/networkThunks';
import type { SavedNetwork } from '@/types/SavedNetwork';

import { Sheet } from './Sheet';

type RenameNetworkSheetProps = { network: SavedNetwork; onClose: () => void };

export function RenameNetworkSheet({ network, onClose }: RenameNetworkSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet
      title={t('network.rename')}
      subtitle={t('network.renameSubtitle', { ssid: network.ssid })}
      onClose={onClose}
    >
      <RenameNetworkForm network={network} onClose={onClose} />
    </Sheet>
  );
}

function RenameNetworkForm({ network, onClose }: RenameNetworkSheetProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [name, setName] = useState(network.name ?? '');
  const error = validateName(name);

  const [saveName] = useAsyncAction(async () => {
    await dispatch(renameNetwork(network.id, name));
    onClose();
  }, t('errors.saveFailed'));

  return (
    <>
      <RowGroup>
        <TextField
          isInSheet
          label={t('network.name')}
          placeholder={network.ssid}
          value={name}
          onChangeText={setName}
          error={error && t(`validation.${error}`)}
          returnKeyType="done"
        />
      </RowGroup>
      <Button label={t('common.save')} disabled={error !== null} onPress={saveName} />
    </>
  );
}
