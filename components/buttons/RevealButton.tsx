import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from './IconButton';

type RevealButtonProps = { isRevealed: boolean; onChange: (isRevealed: boolean) => void };

export function RevealButton({ isRevealed, onChange }: RevealButtonProps): ReactNode {
  const { t } = useTranslation();
  return (
    <IconButton
      icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
      label={isRevealed ? t('fields.hidePassword') : t('fields.showPassword')}
      backgroundColor="transparent"
      onPress={() => onChange(!isRevealed)}
    />
  );
}
