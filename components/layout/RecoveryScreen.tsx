import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/context/ServicesContext';

import { MessageScreen } from './MessageScreen';

/** Replaces the app after a rendering error. It never shows `error`, which can quote user text. */
export function RecoveryScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation();
  const { crashReporter } = useServices();
  useEffect(() => crashReporter.record(error), [crashReporter, error]);
  return (
    <MessageScreen
      icon="alert-circle-outline"
      title={t('errors.crashTitle')}
      message={t('errors.crashMessage')}
      actionLabel={t('common.retry')}
      onAction={retry}
    />
  );
}
