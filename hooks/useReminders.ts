import { router } from 'expo-router';
import { useEffect } from 'react';

import { useServices } from '@/context/ServicesContext';
import { resetHistory } from '@/store/reducers/historySlice';
import { syncReminders } from '@/store/thunks/reminderThunks';

import { openTab } from './navigation';
import { useAppDispatch } from './useAppStore';
import { useIsAppActive } from './useIsActive';

/** Reconciles the reminders on foregrounding, and opens what a tapped reminder refers to. */
export function useReminders(): void {
  const dispatch = useAppDispatch();
  const { notifications } = useServices();
  const isAppActive = useIsAppActive();

  useEffect(() => {
    if (isAppActive) void dispatch(syncReminders());
  }, [dispatch, isAppActive]);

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
