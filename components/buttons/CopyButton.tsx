import type { ReactNode } from 'react';

import { useFeedback } from '@/context/FeedbackContext';
import { useServices } from '@/context/ServicesContext';
import { useAsyncAction } from '@/hooks/useAsyncAction';

import { IconButton } from './IconButton';

type CopyButtonProps = { text: string; label: string; successMessage: string };

export function CopyButton({ text, label, successMessage }: CopyButtonProps): ReactNode {
  const { clipboard } = useServices();
  const { showToast } = useFeedback();
  const [copyText] = useAsyncAction(async () => {
    await clipboard.writeText(text);
    showToast(successMessage);
  });
  return (
    <IconButton
      icon="content-copy"
      label={label}
      backgroundColor="transparent"
      onPress={copyText}
    />
  );
}
