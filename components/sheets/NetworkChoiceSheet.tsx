import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionRow } from '@/components/lists/ActionRow';
import { RowGroup } from '@/components/lists/RowGroup';
import type { WifiNetwork } from '@/types/WifiNetwork';

import { Sheet } from './Sheet';

type NetworkChoiceSheetProps = {
  networks: readonly WifiNetwork[];
  onChoose: (network: WifiNetwork) => void;
  onClose: () => void;
};

export function NetworkChoiceSheet({
  networks,
  onChoose,
  onClose,
}: NetworkChoiceSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet title={t('scan.chooseTitle')} subtitle={t('scan.chooseSubtitle')} onClose={onClose}>
      <RowGroup>
        {networks.map((network, index) => (
          <ActionRow
            key={index}
            icon="wifi"
            label={network.ssid}
            value={t(`security.${network.security}`)}
            onPress={() => onChoose(network)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
