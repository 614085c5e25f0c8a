import { screen } from '@testing-library/react-native';

import {
  deleteStoredPassword,
  failNextCall,
  installCodes,
  launchApp,
  openCode,
  phone,
  tapControls,
  typeNetwork,
  typeText,
} from '@/tests/support/app';
import { decodeQrCode } from '@/tests/support/decodeQrCode';
import { ACTIVE_PASS, CAFE_PAYLOAD, LOFT, REVOKED_PASS } from '@/tests/support/records';

async function openEditForm(description) {
  await openCode(description);
  await tapControls('More actions', 'Edit');
}

test('shows the edited credentials on Code Detail', async () => {
  await openEditForm(ACTIVE_PASS);
  await typeNetwork(LOFT);
  await tapControls('Save');
  expect(screen.getByText('Active')).toBeOnTheScreen();
  expect(await decodeQrCode()).toBe('WIFI:T:WPA;S:Harbor Loft;P:blue-anchor-27;;');
});

test('keeps the expiry if the duration is unchanged', async () => {
  await openEditForm({ ...ACTIVE_PASS, ageMinutes: 10 });
  await typeText('Guest name', 'Room 5');
  await tapControls('Save');
  expect(screen.getByText('00:20:00')).toBeOnTheScreen();
});

test('starts a changed duration at the save time', async () => {
  await openEditForm({ ...ACTIVE_PASS, ageMinutes: 10 });
  await tapControls('2 h', 'Save');
  expect(screen.getByText('02:00:00')).toBeOnTheScreen();
});

test('leaves the Create draft alone', async () => {
  await installCodes(ACTIVE_PASS);
  await launchApp();
  await typeText('Network name', 'Unfinished');
  await tapControls('History', /Room 4/, 'More actions', 'Edit', 'Save', 'Back', 'Create');
  expect(screen.getByLabelText('Network name')).toHaveDisplayValue('Unfinished');
});

test('offers only the label and the guest name of a revoked pass', async () => {
  await openEditForm(REVOKED_PASS);
  expect(screen.getAllByLabelText(/^(Label|Guest name)$/)).toHaveLength(2);
  expect(
    screen.queryAllByLabelText(/^(Network name|Security|Password|Hidden network|Duration)$/),
  ).toHaveLength(0);
});

test('asks before discarding changes', async () => {
  await openEditForm(ACTIVE_PASS);
  await typeText('Guest name', 'Room 5');
  await tapControls('Back');
  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  await tapControls('Discard');
  expect(screen.getByText('Room 4')).toBeOnTheScreen();
});

test('keeps the typed values if saving fails', async () => {
  await openEditForm(ACTIVE_PASS);
  await typeNetwork(LOFT);
  failNextCall(phone.services.database, 'runStatement');
  await tapControls('Save');
  expect(screen.getByText('That couldn’t be saved. Please try again.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Password')).toHaveDisplayValue('blue-anchor-27');
});

test('repairs an unavailable code with a re-entered password', async () => {
  const [code] = await installCodes(ACTIVE_PASS);
  deleteStoredPassword(code.id);
  await launchApp(`/code/${code.id}`);
  await tapControls('Re-enter password');
  await typeText('Password', 'sunny-day-42');
  await tapControls('Save', 'Full screen');
  expect(await decodeQrCode()).toBe(CAFE_PAYLOAD);
});
