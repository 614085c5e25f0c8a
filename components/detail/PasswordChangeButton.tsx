import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/buttons/Button';
import type { WifiCode } from '@/types/WifiCode';

type PasswordChangeButtonProps = { code: WifiCode; variant: 'primary' | 'secondary' };

/** Renders nothing for an open network, which has no password to change. */
export function PasswordChangeButton({ code, variant }: PasswordChangeButtonProps): ReactNode {
  const { t } = useTranslation();
  if (code.security === 'nopass') return null;
  return (
    <Button
      icon="router-wireless"
      label={t('network.passwordChanged')}
      variant={variant}
      onPress={() => router.navigate(`/network/${code.networkId}/password`)}
    />
  );
}
