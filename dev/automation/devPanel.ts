import type { Page } from 'playwright-core';

import { pressControl, waitForLaunch } from './appPage';

type DataButtonLabel = 'Load sample data' | 'Generate 100' | 'Generate 10000';

// The panel is hidden at phone width, so these functions never wait for it to be visible.

/** Installs records and waits for the app to relaunch on History. */
export async function loadRecords(page: Page, buttonLabel: DataButtonLabel): Promise<void> {
  await Promise.all([
    page.waitForEvent('load'),
    page.locator('.dev-panel').getByText(buttonLabel, { exact: true }).dispatchEvent('click'),
  ]);
  await waitForLaunch(page);
}

/** Presses a button of the app and returns the file it shares, saves or prints. A printout is HTML. */
export async function exportFile(page: Page, buttonName: string): Promise<Buffer> {
  const links = page.locator('.dev-panel').getByLabel('Exported files').locator('a');
  const fileIndex = await links.count();
  await pressControl(page, 'button', buttonName);
  const bytes = await links.nth(fileIndex).evaluate(async ({ href }: HTMLAnchorElement) => {
    const response = await fetch(href);
    return new Uint8Array(await response.arrayBuffer());
  });
  return Buffer.from(bytes);
}
