import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { NetworkCard } from '@/components/cards/NetworkCard';
import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { QrCode } from '@/components/common/QrCode';
import { useColors } from '@/context/AppearanceContext';
import { hasEnded } from '@/domain/codeStatus';
import { joinDetails } from '@/domain/text';
import { buildWifiPayload } from '@/domain/wifiPayload';
import { useAppSelector } from '@/hooks/useAppStore';
import type { CodeNetworkState } from '@/hooks/useCodeNetwork';
import { selectNetworkAliases } from '@/store/selectors';
import type { CodeStatus, WifiCode } from '@/types/WifiCode';

import { Countdown } from './Countdown';

const QR_SIZE = 252;
const ENDED_QR_SIZE = 180;

type CodeCardProps = {
  code: WifiCode;
  status: CodeStatus;
  networkState: CodeNetworkState;
  qrViewRef: Ref<View>;
};

export function CodeCard({ code, status, networkState, qrViewRef }: CodeCardProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const alias = useAppSelector((state) => selectNetworkAliases(state).get(code.networkId));
  const details = joinDetails(
    t(`security.${code.security}`),
    code.hidden && t('fields.hidden'),
    code.label,
    alias,
  );
  return (
    <NetworkCard ssid={code.ssid} details={details} status={status}>
      {networkState.kind !== 'unavailable' && (
        <QrCode
          payload={
            networkState.kind === 'available' ? buildWifiPayload(networkState.network) : null
          }
          size={hasEnded(status) ? ENDED_QR_SIZE : QR_SIZE}
          viewRef={qrViewRef}
        />
      )}
      {code.guestName !== null && (
        <View style={styles.guest}>
          <Icon name="account-outline" size={20} color={colors.onCard} />
          <AppText size="subheading" font="medium" color="onCard">
            {code.guestName}
          </AppText>
        </View>
      )}
      <Countdown code={code} />
    </NetworkCard>
  );
}

const styles = StyleSheet.create({
  guest: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
});
