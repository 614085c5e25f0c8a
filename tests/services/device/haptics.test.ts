import { notificationAsync, selectionAsync } from 'expo-haptics';

import { haptics } from '@/services/device/haptics';

jest.mock('expo-haptics', () => ({
  NotificationFeedbackType: { Success: 'success' },
  notificationAsync: jest.fn().mockResolvedValue(),
  selectionAsync: jest.fn().mockResolvedValue(),
}));

test('signals success with the success pattern', () => {
  haptics.signalSuccess();

  expect(notificationAsync.mock.calls).toEqual([['success']]);
});

test('signals a selection with the selection pattern', () => {
  haptics.signalSelection();

  expect(selectionAsync).toHaveBeenCalledTimes(1);
});
