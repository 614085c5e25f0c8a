import { screen } from '@testing-library/react-native';

import {
  deleteStoredPassword,
  getControl,
  installCodes,
  launchApp,
  listExportDestinations,
  openCode,
  phone,
  readExportedText,
  tapControls,
} from '@/tests/support/app';
import { ACTIVE_PASS, EXPIRED_PASS, PERMANENT_CODE, REVOKED_PASS } from '@/tests/support/records';

async function openPrintScreenForAllCodes() {
  await launchApp('/history');
  await tapControls('Select', 'Select all', 'Print');
}

test.each([
  ['US', { width: 612, height: 792 }],
  ['DE', { width: 595, height: 842 }],
])('defaults to the paper size of region %s', async (regionCode, expectedPageSize) => {
  const createPdf = jest.spyOn(phone.services.printer, 'createPdf');
  phone.device.regionCode = regionCode;
  await openCode(ACTIVE_PASS);
  await tapControls('Print', 'Print');
  expect(createPdf).toHaveBeenCalledWith(expect.any(String), expectedPageSize);
});

test('leaves the password text off by default', async () => {
  await openCode(ACTIVE_PASS);
  await tapControls('Print', 'Print');
  expect(readExportedText()).not.toContain('sunny-day-42');
});

test('shares a PDF with the chosen options', async () => {
  await openCode(ACTIVE_PASS);
  await tapControls('Print', 'Cards', 'Include password', 'Card language', 'Deutsch', 'Share PDF');
  expect(listExportDestinations()).toEqual(['share-sheet']);
  expect(readExportedText()).toMatch(/WLAN-Gastpass[^]*sunny-day-42/);
});

test('warns about the ended passes in a selection', async () => {
  await installCodes(ACTIVE_PASS, EXPIRED_PASS, REVOKED_PASS);
  await openPrintScreenForAllCodes();
  await tapControls('Print');
  expect(screen.getByText('2 of these passes have ended')).toBeOnTheScreen();
});

test('names a code whose password is unreadable and leaves it out', async () => {
  const [code] = await installCodes(ACTIVE_PASS, { ...ACTIVE_PASS, guestName: 'Room 5' });
  deleteStoredPassword(code.id);
  await openPrintScreenForAllCodes();
  await tapControls('Print');
  expect(screen.getByLabelText('1 code can’t be printed')).toHaveTextContent(/CafeNet · Room 4/);
  await tapControls('Continue with the rest');
  expect(new Set(readExportedText().match(/Room \d/g))).toEqual(new Set(['Room 5']));
});

test('prints nothing if no password is readable', async () => {
  const [code] = await installCodes(ACTIVE_PASS);
  deleteStoredPassword(code.id);
  await openPrintScreenForAllCodes();
  await tapControls('Print', 'Close');
  expect(listExportDestinations()).toEqual([]);
});

test('refuses more than 500 codes', async () => {
  await installCodes(...Array(501).fill(PERMANENT_CODE));
  await openPrintScreenForAllCodes();
  expect(screen.getByText(/up to 500 codes/)).toBeOnTheScreen();
  expect(getControl('Print')).toBeDisabled();
});
