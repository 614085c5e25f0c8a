import { mail } from '@/services/device/mail';

let mockPhone;

jest.mock('expo-mail-composer', () => ({
  isAvailableAsync: async () => mockPhone.hasComposer,
  async composeAsync(message) {
    if (!mockPhone.hasComposer) throw new Error('Mail services are not available');
    mockPhone.drafts.push(message);
    return { status: 'cancelled' };
  },
}));

jest.mock('expo-linking', () => ({
  async openURL(url) {
    if (!mockPhone.hasMailApp) throw new Error('Unable to open URL');
    mockPhone.drafts.push(url);
  },
}));

test('opens the system composer if it is available', async () => {
  mockPhone = { hasComposer: true, hasMailApp: true, drafts: [] };

  expect(await mail.composeMessage('help@porchlight.example', 'Q&A')).toBe(true);
  expect(mockPhone.drafts).toEqual([{ recipients: ['help@porchlight.example'], subject: 'Q&A' }]);
});

test('opens a percent-encoded mailto: URL if the composer is unavailable', async () => {
  mockPhone = { hasComposer: false, hasMailApp: true, drafts: [] };

  expect(await mail.composeMessage('help@porchlight.example', 'Q&A 1.0')).toBe(true);
  expect(mockPhone.drafts).toEqual(['mailto:help@porchlight.example?subject=Q%26A%201.0']);
});

test('returns false if the phone has no mail app', async () => {
  mockPhone = { hasComposer: false, hasMailApp: false, drafts: [] };

  expect(await mail.composeMessage('help@porchlight.example', 'Q&A')).toBe(false);
});
