import { shallowEqual } from 'react-redux';

import { indexById } from '@/domain/recordChanges';
import { planReminders, type Reminder } from '@/domain/reminderPlan';
import { i18n } from '@/services/i18n';
import type { Notifications, ScheduledNotification } from '@/types/Services';

import type { AppThunk } from '..';
import { commitChanges } from '../operations/commitChanges';
import { createQueuedThunk, type TaskContext } from '../operations/queuedThunk';
import { selectCodes } from '../selectors';

/** Makes the system's pending notifications match the records. Never rejects. */
export function syncReminders(): AppThunk {
  return createQueuedThunk(async (context) => {
    const { startupStatus, settings, records } = context.getState();
    const { notifications, clock, crashReporter } = context.services;
    // Until the records are loaded, the plan would be empty and cancel every reminder.
    if (startupStatus !== 'ready') return;
    try {
      const isEnabled = settings.expiryReminders && (await notifications.getPermission()).granted;
      const reminders = isEnabled ? planReminders(records.codes, clock.getNowMs(), i18n.t) : [];
      await reconcileNotifications(
        notifications,
        reminders.map(({ notification }) => notification),
      );
      await saveNotificationIds(context, reminders);
    } catch (error) {
      crashReporter.record(error);
    }
  });
}

/** Shows the system prompt if reminders are on and the system still allows it. Never rejects. */
export function requestReminderPermission(): AppThunk {
  return async (dispatch, getState, { services: { notifications, crashReporter } }) => {
    if (!getState().settings.expiryReminders) return;
    try {
      const { granted, canAskAgain } = await notifications.getPermission();
      if (granted || !canAskAgain) return;
      await updateChannelName(notifications);
      await notifications.requestPermission();
      await dispatch(syncReminders());
    } catch (error) {
      crashReporter.record(error);
    }
  };
}

function updateChannelName(notifications: Notifications): Promise<void> {
  return notifications.setChannelName(i18n.t('settings.reminders'));
}

async function reconcileNotifications(
  notifications: Notifications,
  planned: readonly ScheduledNotification[],
): Promise<void> {
  const scheduledById = indexById(await notifications.listScheduled());
  const plannedById = indexById(planned);
  for (const id of scheduledById.keys()) {
    if (!plannedById.has(id)) await notifications.cancel(id);
  }
  const unscheduled = planned.filter(
    (notification) => !shallowEqual(scheduledById.get(notification.id), notification),
  );
  if (unscheduled.length > 0) await updateChannelName(notifications);
  for (const notification of unscheduled) await notifications.schedule(notification);
}

async function saveNotificationIds(
  context: TaskContext,
  reminders: readonly Reminder[],
): Promise<void> {
  const notificationIds = new Map(
    reminders.flatMap(({ notification, codes }) => codes.map(({ id }) => [id, notification.id])),
  );
  const getNotificationId = (codeId: string): string | null => notificationIds.get(codeId) ?? null;
  const updatedCodes = selectCodes(context.getState())
    .filter((code) => code.notificationId !== getNotificationId(code.id))
    .map((code) => ({ ...code, notificationId: getNotificationId(code.id) }));
  if (updatedCodes.length > 0) await commitChanges(context, { updatedCodes });
}
