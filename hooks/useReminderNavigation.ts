import { router } from 'expo-router';
import { useEffect } from 'react';

import { useServices } from '@/context/ServicesContext';
import { resetHistory } from '@/store/reducers/historySlice';

import { openTab } from './navigation';
import { useAppDispatch } from './useAppStore';

/** Opens the pass of a tapped reminder, or History's Expired filter for a group of passes. */
export function useReminderNavigation(): void {
  const dispatch = useAppDispatch();
  const { notifications } = useServices();

  useEffect(
    () =>
      notifications.subscribeToTaps((codeId) => {
        if (codeId !== null) {
          router.push(`/code/${codeId}`);
        } else {
          dispatch(resetHistory('expired'));
          openTab('/history');
        }
      }),
    [dispatch, notifications],
  );
}
