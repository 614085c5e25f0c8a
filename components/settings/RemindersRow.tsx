import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionRow } from '@/components/lists/ActionRow';
import { SwitchRow } from '@/components/lists/SwitchRow';
import { useServices } from '@/context/ServicesContext';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { usePermission } from '@/hooks/usePermission';
import { useSystemSettings } from '@/hooks/useSystemSettings';
import { selectHasTimedPass } from '@/store/selectors';
import { requestReminderPermission } from '@/store/thunks/reminderThunks';
import { changeSetting } from '@/store/thunks/settingsThunks';

export function RemindersRow(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const openSettings = useSystemSettings();
  const isOn = useAppSelector((state) => state.settings.expiryReminders);
  const hasTimedPass = useAppSelector(selectHasTimedPass);
  const [hasPromptedHere, setHasPromptedHere] = useState(false);
  const [permission, refreshPermission] = usePermission(useServices().notifications);
  // Android reports the same permission before the first prompt and after the first refusal.
  const hasPrompted = hasTimedPass || hasPromptedHere;
  const isDenied =
    permission !== null && !permission.granted && (hasPrompted || !permission.canAskAgain);

  const [saveIsOn] = useAsyncAction(async (shouldRemind: boolean) => {
    await dispatch(changeSetting('expiryReminders', shouldRemind));
    if (!shouldRemind) return;
    await dispatch(requestReminderPermission());
    await refreshPermission();
    setHasPromptedHere(true);
  }, t('errors.saveFailed'));

  return (
    <>
      <SwitchRow
        icon="bell-outline"
        label={t('settings.reminders')}
        isOn={isOn}
        onChange={saveIsOn}
      />
      {isOn && isDenied && (
        <ActionRow
          icon="bell-off-outline"
          color="error"
          label={t('settings.notificationsOff')}
          onPress={openSettings}
        />
      )}
    </>
  );
}
