import { screen } from '@testing-library/react-native';

import {
  failNextCall,
  getControl,
  launchApp,
  listHistoryRows,
  phone,
  tapControls,
  typeNetwork,
  typeText,
} from '@/tests/support/app';
import { CAFE } from '@/tests/support/records';

async function openGuestList(text) {
  await launchApp();
  await typeNetwork(CAFE);
  await tapControls('2 h', 'Several guests');
  await typeText('Guest names', text);
}

test('saves one pass for each name, in the order typed', async () => {
  await openGuestList('Table 1\nTable 2');
  expect(screen.getByText('2 guests')).toBeOnTheScreen();
  await tapControls('Save 2 passes', 'Not now');
  expect(listHistoryRows()).toEqual(['CafeNet · Table 1 · Active', 'CafeNet · Table 2 · Active']);
});

test('pastes below the names that are already typed', async () => {
  phone.device.clipboardText = 'Table 2';
  await openGuestList('Table 1');
  await tapControls('Paste');
  expect(screen.getByLabelText('Guest names')).toHaveProp('value', 'Table 1\nTable 2');
});

test('names the line of a name that is too long', async () => {
  await openGuestList(`Table 1\n\n${'x'.repeat(41)}`);
  expect(screen.getByText('A name on line 3 has more than 40 characters.')).toBeOnTheScreen();
  expect(getControl('Save')).toBeDisabled();
});

test('keeps the list when the sheet closes', async () => {
  await openGuestList('Table 1');
  await tapControls('Close', 'Several guests');
  expect(screen.getByLabelText('Guest names')).toHaveDisplayValue('Table 1');
});

test('keeps the list and shows an error if saving fails', async () => {
  await openGuestList('Table 1\nTable 2');
  failNextCall(phone.services.database, 'runStatement');
  await tapControls('Save 2 passes');
  expect(screen.getByText(/None were added/)).toBeOnTheScreen();
  expect(getControl('Save 2 passes')).toBeEnabled();
});

test('names what the form lacks', async () => {
  await launchApp();
  await tapControls('Several guests');
  await typeText('Guest names', 'Table 1');
  expect(screen.getByText(/finish the form first. Enter the network name/)).toBeOnTheScreen();
  expect(getControl('Save 1 pass')).toBeDisabled();
});

test('keeps the list when the host saves a single code', async () => {
  await openGuestList('Table 1');
  await tapControls('Close', 'Save', 'Back', 'Several guests');
  expect(screen.getByLabelText('Guest names')).toHaveDisplayValue('Table 1');
});

test('clears the list once its passes are saved', async () => {
  await openGuestList('Table 1');
  await tapControls('Save 1 pass', 'Not now', 'Create', 'Several guests');
  expect(screen.getByLabelText('Guest names')).toHaveDisplayValue('');
});
