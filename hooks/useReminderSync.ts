import { useEffect } from 'react';

import { syncReminders } from '@/store/thunks/reminderThunks';

import { useAppDispatch } from './useAppStore';
import { useIsAppActive } from './useIsActive';

/** Reconciles the reminders each time the app enters the foreground. */
export function useReminderSync(): void {
  const dispatch = useAppDispatch();
  const isAppActive = useIsAppActive();
  useEffect(() => {
    if (isAppActive) void dispatch(syncReminders());
  }, [dispatch, isAppActive]);
}
