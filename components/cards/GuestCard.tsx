import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { AppText, type AppTextProps } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { QrCode } from '@/components/common/QrCode';
import { CARD_PADDING, GAP } from '@/constants/spacing';
import { useColors } from '@/context/AppearanceContext';
import { useLocalization } from '@/context/LocalizationContext';
import { getCardGradient } from '@/domain/cardGradient';
import { createCardTextBuilder } from '@/domain/cardText';
import { buildWifiPayload } from '@/domain/wifiPayload';
import { createLocalization } from '@/services/i18n';
import type { CardOptions, PrintableCode } from '@/types/Print';

import { GradientCard } from './GradientCard';

const QR_SIZE = 240;
const NOTCH_SIZE = 28;
/** A longer guest name gets smaller type, so that it does not dominate the card. */
const MAX_LARGE_NAME_LENGTH = 18;

/** The ticket that a guest receives as an image. */
export function GuestCard({
  code,
  network,
  options,
}: PrintableCode & { options: CardOptions }): ReactNode {
  const colors = useColors();
  const buildCardText = createCardTextBuilder(
    createLocalization(options.language, useLocalization().uses24HourClock),
    options.includePassword,
  );
  const text = buildCardText({ code, network });
  const notch = <View style={[styles.notch, { backgroundColor: colors.background }]} />;
  return (
    <GradientCard gradient={getCardGradient(network.ssid)} style={styles.card}>
      <View>
        <View style={styles.title}>
          <Icon name="wifi" size={16} color={colors.onCard} />
          <CardText size="label" font="medium">
            {text.cardTitle}
          </CardText>
        </View>
        <CardText
          size={text.guestName.length > MAX_LARGE_NAME_LENGTH ? 'heading' : 'title'}
          font="bold"
          isCentered
        >
          {text.guestName}
        </CardText>
      </View>
      <QrCode payload={buildWifiPayload(network)} size={QR_SIZE} />
      <CardText isCentered>{text.instruction}</CardText>
      <View style={styles.perforation}>
        {notch}
        <View style={styles.dashes}>
          <Svg width="100%" height={2}>
            <Line
              x1={0}
              y1={1}
              x2="100%"
              y2={1}
              stroke={colors.onCard}
              strokeOpacity={0.5}
              strokeWidth={2}
              strokeDasharray="6 4"
            />
          </Svg>
        </View>
        {notch}
      </View>
      <View style={styles.fields}>
        {text.fields.map(({ kind, label, value }) => (
          <View key={kind} style={styles.field}>
            <CardText size="caption">{label}</CardText>
            <CardText font={kind === 'password' ? 'mono' : 'medium'}>{value}</CardText>
          </View>
        ))}
      </View>
    </GradientCard>
  );
}

/** The image goes to a guest, so the host's font size setting does not apply to it. */
function CardText(props: AppTextProps): ReactNode {
  return <AppText color="onCard" allowFontScaling={false} {...props} />;
}

const styles = StyleSheet.create({
  card: { gap: GAP.small, paddingBottom: 20, overflow: 'hidden' },
  title: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  perforation: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP.small,
    marginHorizontal: -CARD_PADDING.paddingHorizontal - NOTCH_SIZE / 2,
    marginVertical: -GAP.tiny,
  },
  notch: { width: NOTCH_SIZE, height: NOTCH_SIZE, borderRadius: NOTCH_SIZE / 2 },
  dashes: { flex: 1 },
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP.medium },
  field: { flexGrow: 1, maxWidth: '100%' },
});
