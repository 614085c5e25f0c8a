import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/buttons/Button';
import { ButtonRow } from '@/components/buttons/ButtonRow';
import { IconCircle } from '@/components/common/IconCircle';
import { PasswordRow } from '@/components/lists/PasswordRow';
import { RowGroup } from '@/components/lists/RowGroup';
import { ValueRow } from '@/components/lists/ValueRow';
import { LIGHT_BACKDROP_COLOR } from '@/constants/colors';
import { useColors } from '@/context/AppearanceContext';
import { useServices } from '@/context/ServicesContext';
import { getCardGradient } from '@/domain/cardGradient';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { saveScannedCode } from '@/store/thunks/createThunks';
import type { WifiNetwork } from '@/types/WifiNetwork';

import { Sheet } from './Sheet';

type ScanResultSheetProps = { network: WifiNetwork; onClose: () => void };

export function ScanResultSheet({ network, onClose }: ScanResultSheetProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const dispatch = useAppDispatch();
  const { haptics } = useServices();

  const [saveCode] = useAsyncAction(async () => {
    const codeId = await dispatch(saveScannedCode(network));
    haptics.signalSuccess();
    onClose();
    router.push(`/code/${codeId}`);
  }, t('errors.saveFailed'));

  return (
    <Sheet
      title={t('scan.foundTitle')}
      subtitle={t('scan.foundSubtitle')}
      icon={
        <IconCircle
          icon="wifi"
          color={colors.onCard}
          backgroundColor={getCardGradient(network.ssid)[0]}
        />
      }
      backdropColor={LIGHT_BACKDROP_COLOR}
      onClose={onClose}
    >
      <RowGroup>
        <ValueRow label={t('fields.network')} value={network.ssid} />
        <ValueRow label={t('fields.security')} value={t(`security.${network.security}`)} />
        <ValueRow
          label={t('fields.hidden')}
          value={network.hidden ? t('scan.yes') : t('scan.no')}
        />
        {network.password !== null && (
          <PasswordRow password={network.password} isInitiallyRevealed />
        )}
      </RowGroup>
      <ButtonRow>
        <Button label={t('common.discard')} variant="secondary" onPress={onClose} />
        <Button label={t('common.save')} onPress={saveCode} />
      </ButtonRow>
    </Sheet>
  );
}
