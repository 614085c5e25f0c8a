import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/buttons/Button';
import { ButtonRow } from '@/components/buttons/ButtonRow';
import { AppText } from '@/components/common/AppText';
import { IconCircle } from '@/components/common/IconCircle';
import { useColors } from '@/context/AppearanceContext';
import type { Confirmation } from '@/context/FeedbackContext';

import { Dialog } from './Dialog';

type ConfirmationDialogProps = {
  confirmation: Confirmation;
  onAnswer: (isConfirmed: boolean) => void;
};

export function ConfirmationDialog({ confirmation, onAnswer }: ConfirmationDialogProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const {
    icon,
    title,
    message,
    confirmLabel,
    cancelLabel = t('common.cancel'),
    isDestructive,
  } = confirmation;
  return (
    <Dialog
      title={title}
      icon={<IconCircle icon={icon} color={isDestructive ? colors.error : colors.accent} />}
      onDismiss={() => onAnswer(false)}
    >
      <AppText color="textMuted">{message}</AppText>
      <ButtonRow>
        {cancelLabel !== null && (
          <Button label={cancelLabel} variant="secondary" onPress={() => onAnswer(false)} />
        )}
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'destructive' : 'primary'}
          onPress={() => onAnswer(true)}
        />
      </ButtonRow>
    </Dialog>
  );
}
