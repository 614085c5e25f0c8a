import { useTranslation } from 'react-i18next';

import { useFeedback } from '@/context/FeedbackContext';
import { fillDraftFromNetwork } from '@/store/thunks/networkThunks';

import { useAppDispatch } from './useAppStore';
import { useAsyncAction } from './useAsyncAction';

/** The returned function fills the Create draft from a saved network. */
export function useNetworkFill(): (networkId: string) => void {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { showToast } = useFeedback();
  const [fillFromNetwork] = useAsyncAction(async (networkId: string) => {
    const hasPassword = await dispatch(fillDraftFromNetwork(networkId));
    if (!hasPassword) showToast(t('form.networkPasswordUnavailable'));
  });
  return fillFromNetwork;
}
