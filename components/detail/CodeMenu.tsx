import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/buttons/IconButton';
import { ActionRow } from '@/components/lists/ActionRow';
import { RowGroup } from '@/components/lists/RowGroup';
import { RenameNetworkSheet } from '@/components/sheets/RenameNetworkSheet';
import { Sheet } from '@/components/sheets/Sheet';
import { closeScreen, openTab } from '@/hooks/navigation';
import { useAppSelector } from '@/hooks/useAppStore';
import { useCodeDeletion } from '@/hooks/useCodeDeletion';
import { useNetworkFill } from '@/hooks/useNetworkFill';
import { selectNetwork } from '@/store/selectors';
import type { WifiCode } from '@/types/WifiCode';

/** Code Detail's overflow button and its menu. */
export function CodeMenu({ code }: { code: WifiCode }): ReactNode {
  const { t } = useTranslation();
  const network = useAppSelector((state) => selectNetwork(state, code.networkId));
  const [activeSheet, setActiveSheet] = useState<'menu' | 'rename' | null>(null);
  const fillFromNetwork = useNetworkFill();
  const requestDeletion = useCodeDeletion([code.id], closeScreen);
  const closeSheet = (): void => setActiveSheet(null);

  function createMenuHandler(action: () => void): () => void {
    return () => {
      closeSheet();
      action();
    };
  }

  function startNewPass(): void {
    fillFromNetwork(code.networkId);
    openTab('/');
  }

  return (
    <>
      <IconButton
        icon="dots-vertical"
        label={t('detail.menu')}
        onPress={() => setActiveSheet('menu')}
      />
      {activeSheet === 'menu' && (
        <Sheet title={network?.name ?? code.ssid} onClose={closeSheet}>
          <RowGroup>
            <ActionRow
              icon="plus-circle-outline"
              label={t('detail.newPass')}
              onPress={createMenuHandler(startNewPass)}
            />
            <ActionRow
              icon="rename-outline"
              label={t('network.rename')}
              onPress={() => setActiveSheet('rename')}
            />
            {code.security !== 'nopass' && (
              <ActionRow
                icon="router-wireless"
                label={t('network.passwordChanged')}
                onPress={createMenuHandler(() =>
                  router.navigate(`/network/${code.networkId}/password`),
                )}
              />
            )}
          </RowGroup>
          <RowGroup>
            <ActionRow
              icon="pencil-outline"
              label={t('detail.edit')}
              onPress={createMenuHandler(() => router.navigate(`/code/${code.id}/edit`))}
            />
            <ActionRow
              icon="trash-can-outline"
              label={t('common.delete')}
              isDestructive
              onPress={createMenuHandler(requestDeletion)}
            />
          </RowGroup>
        </Sheet>
      )}
      {activeSheet === 'rename' && network && (
        <RenameNetworkSheet network={network} onClose={closeSheet} />
      )}
    </>
  );
}
