import { locateByRole, openApp, pressControl } from '@/dev/automation/appPage';
import { loadRecords } from '@/dev/automation/devPanel';
import de from '@/locales/de.json';

import { launchApp } from './support/browser';
import { findHorizontalOverflows, measureControls } from './support/layout';

const PASS = /Room 4/;

/** A route is open after loading `url` and pressing `buttons`, once it shows `expectedButton`. */
const ROUTES = [
  { name: 'Create', url: '/', expectedButton: de.common.save },
  { name: 'History', expectedButton: PASS },
  { name: 'Scan', url: '/scan', expectedButton: de.scan.importImage },
  { name: 'Settings', url: '/settings', expectedButton: de.settings.deleteAll },
  { name: 'About', url: '/about', expectedButton: de.common.back },
  { name: 'Back up', url: '/backup', expectedButton: de.backup.share },
  { name: 'Restore', url: '/restore', expectedButton: de.restore.open },
  { name: 'Not found', url: '/unknown', expectedButton: de.common.back },
  { name: 'Code Detail', buttons: [PASS], expectedButton: de.detail.shareCard },
  { name: 'Card Preview', buttons: [PASS, de.detail.shareCard], expectedButton: de.common.share },
  { name: 'Full screen', buttons: [PASS, de.detail.fullScreen], expectedButton: de.common.close },
  { name: 'Print', buttons: [PASS, de.common.print], expectedButton: de.print.sharePdf },
  { name: 'Edit', buttons: [PASS, de.detail.menu, de.detail.edit], expectedButton: de.common.save },
  {
    name: 'Password change',
    buttons: [PASS, de.network.passwordChanged],
    expectedButton: /2 Codes/,
  },
];

describe.each(ROUTES)('$name in German at 320×568', ({ url, buttons = [], expectedButton }) => {
  let page;

  beforeEach(async () => {
    page = await launchApp('/', { locale: 'de-DE', viewport: { width: 320, height: 568 } });
    await loadRecords(page, 'Load sample data');
    if (url) await openApp(page, url);
    for (const name of buttons) await pressControl(page, 'button', name);
    await locateByRole(page, 'button', expectedButton).waitFor();
  });

  test('has no horizontal overflow', async () => {
    expect(await findHorizontalOverflows(page)).toEqual([]);
  });

  test('has no control smaller than 44×44', async () => {
    const controls = await measureControls(page);

    expect(controls.filter(({ width, height }) => width < 44 || height < 44)).toEqual([]);
  });
});
