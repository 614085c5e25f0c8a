import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { SCANNER_COLORS } from '@/constants/colors';
import { GAP, PILL_RADIUS, SCREEN_GUTTER } from '@/constants/spacing';
import { useColors } from '@/context/AppearanceContext';
import type { PayloadErrorCode } from '@/domain/wifiPayload';
import { useAnnouncement } from '@/hooks/useAnnouncement';

type ScannerFrameProps = { detectedSsid: string | undefined; error: PayloadErrorCode | null };

const FRAME_SIZE = 220;
const CORNERS_PATH =
  'M3 46V21A18 18 0 0 1 21 3h25M174 3h25a18 18 0 0 1 18 18v25M217 174v25a18 18 0 0 1-18 18h-25M46 217H21a18 18 0 0 1-18-18v-25';

/** The aiming frame, and below it the instruction, the detected network or the reason for a rejection. */
export function ScannerFrame({ detectedSsid, error }: ScannerFrameProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const errorMessage = error && t(`scan.errors.${error}`);
  useAnnouncement(errorMessage);
  const textColor = detectedSsid ? SCANNER_COLORS.onDetected : colors.onCard;
  return (
    <View style={styles.container}>
      <View style={styles.spacer} />
      <View style={styles.frame}>
        <Svg aria-hidden width="100%" height="100%" viewBox={`0 0 ${FRAME_SIZE} ${FRAME_SIZE}`}>
          <Path
            d={CORNERS_PATH}
            fill="none"
            stroke={detectedSsid ? SCANNER_COLORS.detected : colors.onCard}
            strokeWidth={5}
            strokeLinecap="round"
          />
        </Svg>
      </View>
      <View
        style={[
          styles.caption,
          { backgroundColor: detectedSsid ? SCANNER_COLORS.detected : SCANNER_COLORS.scrim },
        ]}
      >
        <Icon name={error ? 'alert-circle-outline' : 'wifi'} size={17} color={textColor} />
        <AppText size="label" font="medium" style={{ color: textColor }}>
          {detectedSsid ?? errorMessage ?? t('scan.instruction')}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'center', padding: SCREEN_GUTTER },
  // With large text, the spacer and then the frame shrink to keep the caption on the screen.
  spacer: { height: 40, flexShrink: 100 },
  frame: { width: FRAME_SIZE, height: FRAME_SIZE, flexShrink: 1, marginBottom: 20 },
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP.small,
    maxWidth: '100%',
    paddingHorizontal: GAP.large,
    paddingVertical: GAP.small,
    borderRadius: PILL_RADIUS,
  },
});
