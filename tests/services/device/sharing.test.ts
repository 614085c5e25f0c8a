import { shareAsync } from 'expo-sharing';

import { sharing } from '@/services/device/sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

test('shares the file with its MIME type', async () => {
  await sharing.shareFile('file:///cache/card.png', 'image/png');

  expect(shareAsync).toHaveBeenLastCalledWith('file:///cache/card.png', { mimeType: 'image/png' });
});

test('rejects if the share sheet cannot open', async () => {
  shareAsync.mockRejectedValueOnce(new Error('Another share request is being processed'));

  await expect(sharing.shareFile('file:///cache/card.png', 'image/png')).rejects.toThrow(
    'Another share request',
  );
});
