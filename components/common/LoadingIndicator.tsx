import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useColors } from '@/context/AppearanceContext';

export function LoadingIndicator(): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.container}>
      <ActivityIndicator size="large" color={colors.accent} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center' },
});
