import { useEffect } from 'react';
import { AppState } from 'react-native';

import { syncReminders } from '@/store/thunks/reminderThunks';

import { useAppDispatch } from './useAppStore';

/** Reconciles the reminders each time the app returns to the foreground. `loadApp` covers launch. */
export function useReminderSync(): void {
  const dispatch = useAppDispatch();
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void dispatch(syncReminders());
    });
    return () => subscription.remove();
  }, [dispatch]);
}
