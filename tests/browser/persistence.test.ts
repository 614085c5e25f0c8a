import { locateByRole, openApp, pressControl } from '@/dev/automation/appPage';

import { launchApp } from './support/browser';
import { decodeQrCodes } from './support/decodeQrCodes';
import { createPass, TYPICAL_PASS } from './support/passes';

test('a pass reopened from History after a reload scans from the screen', async () => {
  const page = await launchApp();
  await createPass(page, TYPICAL_PASS);

  await openApp(page);
  await pressControl(page, 'tab', 'History');
  await pressControl(page, 'button', 'CafeNet · Room 4 · Active');
  await locateByRole(page, 'img', 'Wi-Fi QR code').waitFor();

  expect(await decodeQrCodes(await page.screenshot())).toEqual([
    'WIFI:T:WPA;S:CafeNet;P:sunny-day-42;;',
  ]);
});
