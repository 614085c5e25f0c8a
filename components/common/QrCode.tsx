import { memo, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import QrCodeSvg from 'react-native-qrcode-svg';

import { QR_COLORS } from '@/constants/colors';
import {
  QR_ERROR_CORRECTION_LEVEL,
  QR_MIN_MODULES,
  QR_QUIET_ZONE_MODULES,
} from '@/constants/qrCode';

type QrCodeProps = {
  /** Null reserves the space while the payload loads. */
  payload: string | null;
  /** In points, with the quiet zone. */
  size: number;
  /** Receives the square, opaque view for export. */
  viewRef?: Ref<View>;
};

export const QrCode = memo(function QrCode({ payload, size, viewRef }: QrCodeProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={[styles.frame, { width: size, height: size, borderRadius: size / 16 }]}>
      {payload !== null && (
        <View
          ref={viewRef}
          collapsable={false}
          accessible
          role="img"
          aria-label={t('fields.qrCode')}
          accessibilityIgnoresInvertColors
          style={styles.image}
        >
          <QrCodeSvg
            value={payload}
            size={size}
            ecl={QR_ERROR_CORRECTION_LEVEL}
            quietZone={(size * QR_QUIET_ZONE_MODULES) / QR_MIN_MODULES}
            color={QR_COLORS.foreground}
            backgroundColor={QR_COLORS.background}
          />
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  frame: { alignSelf: 'center', overflow: 'hidden', backgroundColor: QR_COLORS.background },
  image: { backgroundColor: QR_COLORS.background },
});
