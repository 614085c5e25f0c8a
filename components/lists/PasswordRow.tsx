import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CopyButton } from '@/components/buttons/CopyButton';
import { RevealButton } from '@/components/buttons/RevealButton';

import { SecretRow } from './SecretRow';

/** A fixed length, so that the mask does not disclose the password's length. */
const MASK = '•'.repeat(12);

type PasswordRowProps = { password: string; isInitiallyRevealed?: boolean };

export function PasswordRow({
  password,
  isInitiallyRevealed = false,
}: PasswordRowProps): ReactNode {
  const { t } = useTranslation();
  const [isRevealed, setIsRevealed] = useState(isInitiallyRevealed);
  return (
    <SecretRow
      label={t('fields.password')}
      text={isRevealed ? password : MASK}
      spokenText={isRevealed ? undefined : t('fields.passwordHidden')}
    >
      <RevealButton isRevealed={isRevealed} onChange={setIsRevealed} />
      <CopyButton
        text={password}
        label={t('detail.copyPassword')}
        successMessage={t('detail.passwordCopied')}
      />
    </SecretRow>
  );
}
