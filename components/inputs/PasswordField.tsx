import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform } from 'react-native';

import { RevealButton } from '@/components/buttons/RevealButton';
import { getCredentialHint } from '@/domain/validation';

import { TextField, type TextFieldProps } from './TextField';

/** The password is always revealed while it is edited, because iOS clears a masked field on typing. */
export function PasswordField(props: TextFieldProps & { value: string }): ReactNode {
  const { t } = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);
  const hint = props.error ? null : getCredentialHint(props.value);
  // On Android, `visible-password` overrides `secureTextEntry`.
  const androidKeyboardType = isRevealed ? 'visible-password' : 'default';

  function handleRevealChange(shouldReveal: boolean): void {
    if (!shouldReveal) Keyboard.dismiss();
    setIsRevealed(shouldReveal);
  }

  return (
    <TextField
      font="mono"
      autoCapitalize="none"
      keyboardType={Platform.OS === 'android' ? androidKeyboardType : 'ascii-capable'}
      secureTextEntry={!isRevealed}
      onFocus={() => setIsRevealed(true)}
      hint={hint && t(`hints.${hint}`)}
      accessory={<RevealButton isRevealed={isRevealed} onChange={handleRevealChange} />}
      {...props}
    />
  );
}
