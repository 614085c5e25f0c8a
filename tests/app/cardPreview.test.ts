import { screen } from '@testing-library/react-native';

import {
  failNextCall,
  listExportDestinations,
  openCode,
  phone,
  tapControls,
} from '@/tests/support/app';
import { ACTIVE_PASS, EXPIRED_PASS, REVOKED_PASS } from '@/tests/support/records';

test('shows the password text once the host includes it', async () => {
  await openCode(ACTIVE_PASS, '/card');
  await tapControls('Include password');
  expect(screen.getByText('sunny-day-42')).toBeOnTheScreen();
});

test('says that the QR code contains the password', async () => {
  await openCode(ACTIVE_PASS, '/card');
  expect(screen.getByText(/The QR code contains the password/)).toBeOnTheScreen();
});

test('translates the card without changing the app language', async () => {
  await openCode(ACTIVE_PASS, '/card');
  await tapControls('Card language', 'Deutsch');
  expect(screen.getByText('WLAN-Gastpass')).toBeOnTheScreen();
  expect(screen.getByText('Guest card')).toBeOnTheScreen();
});

test.each([
  ['the card', '/card', 'Save to Photos'],
  ['the QR code', '', 'Save QR to Photos'],
])('saves %s to Photos', async (_image, subroute, label) => {
  await openCode(ACTIVE_PASS, subroute);
  await tapControls(label);
  expect(listExportDestinations()).toEqual(['photos']);
  expect(screen.getByText('Saved to Photos')).toBeOnTheScreen();
});

test('links to the system settings if the photo permission is denied', async () => {
  phone.device.permissions.photos = 'denied';
  await openCode(ACTIVE_PASS, '/card');
  await tapControls('Save to Photos', 'Open system settings');
  expect(phone.device.systemSettingsOpenCount).toBe(1);
});

test.each([
  ['Share', EXPIRED_PASS, 'This pass has expired'],
  ['Save to Photos', REVOKED_PASS, 'This pass was revoked'],
])('warns before "%s" exports an ended pass', async (label, pass, expectedTitle) => {
  await openCode(pass, '/card');
  await tapControls(label);
  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  await tapControls('Cancel');
  expect(listExportDestinations()).toEqual([]);
});

test('shares an ended pass once the host accepts the warning', async () => {
  await openCode(EXPIRED_PASS, '/card');
  await tapControls('Share', 'Continue anyway');
  expect(listExportDestinations()).toEqual(['share-sheet']);
});

test('puts no user text in the file name', async () => {
  await openCode(ACTIVE_PASS, '/card');
  await tapControls('Share');
  expect(phone.device.exportedFiles[0].uri).toMatch(/\/porchlight-\d+\.png$/);
});

test.each([
  ['viewCapture', 'capturePng', 'Share', /The card couldn’t be shared/],
  ['sharing', 'shareFile', 'Share', /The card couldn’t be shared/],
  ['photoLibrary', 'saveImage', 'Save to Photos', /The image couldn’t be saved/],
])('shows a message if %s.%s fails', async (serviceName, methodName, label, expectedMessage) => {
  await openCode(ACTIVE_PASS, '/card');
  failNextCall(phone.services[serviceName], methodName);
  await tapControls(label);
  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});
