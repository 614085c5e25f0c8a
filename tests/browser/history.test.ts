import { locateApp, locateByRole, pressControl } from '@/dev/automation/appPage';
import { loadRecords } from '@/dev/automation/devPanel';

import { launchApp } from './support/browser';

test('History stays virtualized while another screen covers it', async () => {
  const page = await launchApp();
  await loadRecords(page, 'Generate 100');
  const rows = locateApp(page).getByLabel(/ · (Permanent|Active|Expired|Revoked)$/);
  await rows.first().click();
  await pressControl(page, 'button', 'Share card');
  await locateByRole(page, 'button', 'Share').waitFor();

  expect(await rows.count()).toBeLessThan(30);
});
