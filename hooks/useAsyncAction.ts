import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFeedback } from '@/context/FeedbackContext';
import { useServices } from '@/context/ServicesContext';
import { DurationRangeError } from '@/domain/duration';

/**
 * Wraps `action` for use as an event handler. The handler ignores calls while one is pending, and
 * turns a rejection into a toast with `failureMessage`.
 */
export function useAsyncAction<Parameters extends unknown[]>(
  action: (...parameters: Parameters) => Promise<void>,
  failureMessage?: string,
): [runAction: (...parameters: Parameters) => void, isPending: boolean] {
  const { t } = useTranslation();
  const { showToast } = useFeedback();
  const { crashReporter } = useServices();
  // A second tap can arrive before the render that follows `setIsPending`.
  const isPendingRef = useRef(false);
  const [isPending, setIsPending] = useState(false);

  async function runAction(...parameters: Parameters): Promise<void> {
    if (isPendingRef.current) return;
    isPendingRef.current = true;
    setIsPending(true);
    try {
      await action(...parameters);
    } catch (error) {
      if (error instanceof DurationRangeError) {
        showToast(t(`validation.${error.code}`));
      } else {
        crashReporter.record(error);
        showToast(failureMessage ?? t('errors.actionFailed'));
      }
    } finally {
      isPendingRef.current = false;
      setIsPending(false);
    }
  }

  return [runAction, isPending];
}
