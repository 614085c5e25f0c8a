import { locateApp, locateByRole, pressControl } from '@/dev/automation/appPage';

import { launchApp } from './support/browser';
import { createPass, TYPICAL_PASS } from './support/passes';

test('the screen takes taps while a toast shows', async () => {
  const page = await launchApp();
  await createPass(page, TYPICAL_PASS);
  await pressControl(page, 'button', 'Copy password');
  await locateApp(page).getByText('Password copied').waitFor();

  // `force` clicks at the button's position at once, instead of waiting for the toast to close.
  await locateByRole(page, 'button', 'Show password').click({ force: true });

  expect(await locateApp(page).innerText()).toContain('sunny-day-42');
});
