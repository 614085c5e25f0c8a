import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { LoadingIndicator } from '@/components/common/LoadingIndicator';
import { ProgressBar } from '@/components/common/ProgressBar';

import { Dialog } from './Dialog';

type ProgressDialogProps = {
  title: string;
  /** Null until the task reports progress. */
  percent: number | null;
};

export function ProgressDialog({ title, percent }: ProgressDialogProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Dialog title={title}>
      {percent === null ? (
        <LoadingIndicator />
      ) : (
        <>
          <View
            accessible
            role="progressbar"
            aria-label={title}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={percent}
          >
            <ProgressBar fraction={percent / 100} color="accent" />
          </View>
          <AppText size="label" color="textMuted">
            {t('common.percent', { value: percent })}
          </AppText>
        </>
      )}
    </Dialog>
  );
}
