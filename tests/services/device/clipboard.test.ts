import { clipboard } from '@/services/device/clipboard';

jest.mock('expo-clipboard', () => {
  let content = '';
  return {
    getStringAsync: async () => content,
    setStringAsync: async (text) => {
      content = text;
      return true;
    },
  };
});

test('reads back the written text unchanged', async () => {
  await clipboard.writeText(' sunny-day-42 ');

  expect(await clipboard.readText()).toBe(' sunny-day-42 ');
});
