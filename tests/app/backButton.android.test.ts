import { screen } from '@testing-library/react-native';

import {
  getControl,
  installCodes,
  launchApp,
  openCode,
  pressBackButton,
  tapControls,
} from '@/tests/support/app';
import { ACTIVE_PASS } from '@/tests/support/records';

test('leaves select mode', async () => {
  await installCodes(ACTIVE_PASS);
  await launchApp();
  await tapControls('History', 'Select');
  await pressBackButton();
  expect(getControl('Select')).toBeOnTheScreen();
});

test('closes only the topmost sheet', async () => {
  await openCode(ACTIVE_PASS);
  await tapControls('Extend', 'Custom');
  await pressBackButton();
  expect(screen.getByText('Extend pass')).toBeOnTheScreen();
});

test('cancels a dialog', async () => {
  await openCode(ACTIVE_PASS);
  await tapControls('Revoke');
  await pressBackButton();
  expect(screen.getByText('Active')).toBeOnTheScreen();
});
