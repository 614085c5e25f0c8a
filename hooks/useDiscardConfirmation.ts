import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useFeedback } from '@/context/FeedbackContext';

import { closeScreen } from './navigation';

/** Asks before the screen closes with unsaved input. The returned function closes it without asking. */
export function useDiscardConfirmation(hasUnsavedInput: boolean): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { requestConfirmation } = useFeedback();
  const isSavedRef = useRef(false);

  function confirmDiscard(): Promise<boolean> {
    return requestConfirmation({
      icon: 'pencil-off-outline',
      title: t('form.discardTitle'),
      message: t('form.discardMessage'),
      confirmLabel: t('common.discard'),
      isDestructive: true,
    });
  }

  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    if (isSavedRef.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return () => {
    isSavedRef.current = true;
    closeScreen();
  };
}
