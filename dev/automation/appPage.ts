import type { Browser, BrowserContextOptions, Locator, Page } from 'playwright-core';

const PHONE_VIEWPORT = { width: 390, height: 844 };

/** Allows for building the bundle with an empty Metro cache on a slow machine. */
const LAUNCH_TIMEOUT_MS = 600_000;

type Role = Parameters<Page['getByRole']>[0];

/** Returns a blank page that simulates a phone with no data. Closing it discards its storage. */
export function createPhonePage(
  browser: Browser,
  serverUrl: string,
  options: BrowserContextOptions = {},
): Promise<Page> {
  return browser.newPage({
    baseURL: serverUrl,
    viewport: PHONE_VIEWPORT,
    locale: 'en-US',
    timezoneId: 'Europe/Berlin',
    reducedMotion: 'reduce',
    permissions: ['clipboard-read', 'clipboard-write'],
    ...options,
  });
}

/** Launches the app at `route` and waits for its first screen. */
export async function openApp(page: Page, route: string = '/'): Promise<void> {
  await page.goto(route, { timeout: LAUNCH_TIMEOUT_MS });
  await waitForLaunch(page);
}

export async function waitForLaunch(page: Page): Promise<void> {
  await locateApp(page).locator('[aria-label]').last().waitFor({ timeout: LAUNCH_TIMEOUT_MS });
}

/** The app without the dev panel. */
export function locateApp(page: Page): Locator {
  return page.locator('main.dev-phone');
}

/** Like a screen reader, this skips covered screens and whatever is behind a sheet or a dialog. */
export function locateByRole(page: Page, role: Role, name: string | RegExp): Locator {
  return locateApp(page).getByRole(role, { name, exact: true });
}

export function pressControl(page: Page, role: Role, name: string | RegExp): Promise<void> {
  return locateByRole(page, role, name).click();
}

export function fillField(page: Page, name: string, text: string): Promise<void> {
  return locateByRole(page, 'textbox', name).fill(text);
}
