import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppIcon } from '@/components/artwork/AppIcon';
import { NoticeCard } from '@/components/cards/NoticeCard';
import { AppText } from '@/components/common/AppText';
import { BackHeader } from '@/components/layout/Header';
import { ScrollScreen } from '@/components/layout/Screen';
import { GAP } from '@/constants/spacing';
import { useServices } from '@/context/ServicesContext';

export default function AboutScreen(): ReactNode {
  const { t } = useTranslation();
  const { version } = useServices().appInfo;
  return (
    <ScrollScreen header={<BackHeader title={t('about.title')} />}>
      <View style={styles.identity}>
        <AppIcon />
        <AppText size="title" font="bold">
          {t('about.appName')}
        </AppText>
        <AppText isCentered>{t('about.tagline')}</AppText>
        <AppText size="label" color="textMuted">
          {t('about.version', { version })}
        </AppText>
      </View>
      <NoticeCard
        icon="alert-circle-outline"
        title={t('about.limitationTitle')}
        message={t('limitation.note')}
      />
      <NoticeCard
        icon="shield-check-outline"
        title={t('about.privacyTitle')}
        message={t('about.privacyMessage')}
      />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: GAP.small, padding: GAP.large },
});
