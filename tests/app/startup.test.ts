import { screen } from '@testing-library/react-native';

import {
  failNextCall,
  getControl,
  installCodes,
  launchApp,
  listHistoryRows,
  phone,
  tapControls,
} from '@/tests/support/app';
import { ACTIVE_PASS } from '@/tests/support/records';

test('offers Retry if the database does not open, and loses nothing', async () => {
  await installCodes(ACTIVE_PASS);
  failNextCall(phone.services.database, 'open');
  await launchApp();
  expect(screen.getByText('Your codes couldn’t be opened')).toBeOnTheScreen();
  await tapControls('Retry', 'History');
  expect(listHistoryRows()).toEqual(['CafeNet · Room 4 · Active']);
});

test('asks for an update if the database is from a newer version', async () => {
  phone.device.sqlite.exec('PRAGMA user_version = 99');
  await launchApp();
  expect(screen.getByText(/saved by a newer version of Porchlight/)).toBeOnTheScreen();
});

test('offers a way back from an unknown link', async () => {
  await launchApp('/unknown');
  await tapControls('Back');
  expect(getControl('History')).toBeOnTheScreen();
});
