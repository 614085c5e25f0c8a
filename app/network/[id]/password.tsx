import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PasswordChangeForm } from '@/components/forms/PasswordChangeForm';
import { DeletedCodeScreen } from '@/components/layout/DeletedCodeScreen';
import { BackHeader } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectNetwork } from '@/store/selectors';

export default function PasswordChangeScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const network = useAppSelector((state) => selectNetwork(state, id));
  if (!network) return <DeletedCodeScreen />;
  return (
    <Screen>
      <BackHeader title={t('network.passwordTitle')} />
      <PasswordChangeForm network={network} />
    </Screen>
  );
}
