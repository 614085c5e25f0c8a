import { fillField, locateByRole, pressControl } from '@/dev/automation/appPage';

export const TYPICAL_PASS = {
  ssid: 'CafeNet',
  password: 'sunny-day-42',
  guestName: 'Room 4',
  isHidden: false,
  payload: 'WIFI:T:WPA;S:CafeNet;P:sunny-day-42;;',
};

/** Every value is at its limit, and the payload escapes every character of the credentials. */
export const LONGEST_PASS = {
  ssid: ';,:"'.repeat(8),
  password: '\\;"'.repeat(21),
  guestName: 'W'.repeat(40),
  isHidden: true,
  payload: `WIFI:T:WPA;S:${'\\;\\,\\:\\"'.repeat(8)};P:${'\\\\\\;\\"'.repeat(21)};H:true;;`,
};

export const PASS_CASES = [
  ['a typical pass', TYPICAL_PASS],
  ['the longest pass', LONGEST_PASS],
];

/** Fills in Create for a 2-hour pass. */
export async function fillPassForm(page, { ssid, password, guestName, isHidden }) {
  await fillField(page, 'Network name', ssid);
  await fillField(page, 'Password', password);
  if (isHidden) await pressControl(page, 'switch', 'Hidden network');
  await fillField(page, 'Guest name', guestName);
  await pressControl(page, 'radio', '2 h');
}

/** Goes from Create to the new pass's Code Detail. */
export async function createPass(page, pass) {
  await fillPassForm(page, pass);
  await pressControl(page, 'button', 'Save');
  await locateByRole(page, 'button', 'Share card').waitFor();
}
