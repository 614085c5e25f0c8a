import type { Page } from 'playwright-core';

import { fillField, openApp, pressControl } from './appPage';
import { exportFile, loadRecords } from './devPanel';

// Fixed times keep the pictures the same from run to run.
const CREATION_TIME = '2027-01-08T09:41:00+01:00';
const CAPTURE_TIME = '2027-01-08T09:41:19+01:00';
const TRANSITION_DELAY_MS = 1000;

export async function captureMainScreens(page: Page): Promise<Buffer[]> {
  await openSampleData(page);
  const history = await captureScreen(page);

  await startDraft(page, 'Harbor Loft', '30 min');
  await fillField(page, 'Label', 'Upstairs');
  await fillField(page, 'Guest name', 'Room 4');
  const create = await captureScreen(page);

  await pressControl(page, 'tab', 'History');
  await pressControl(page, 'button', /Room 4/);
  const detail = await captureScreen(page);

  await pressControl(page, 'button', 'Share card');
  await pressControl(page, 'switch', 'Include password');
  const card = await captureScreen(page);
  return [create, detail, card, history];
}

export async function captureDarkScreens(page: Page): Promise<Buffer[]> {
  await openSampleData(page);
  await pressControl(page, 'button', 'Select');
  for (const name of [/Room 4/, /Table 12/, /Front desk/])
    await pressControl(page, 'checkbox', name);
  const selection = await captureScreen(page);

  await pressControl(page, 'button', 'Stop selecting');
  await pressControl(page, 'button', /Room 2/);
  const expiredPass = await captureScreen(page);

  await openApp(page, '/settings');
  const settings = await captureScreen(page);

  await startDraft(page, 'CafeNet', '2 h');
  await enterEightGuests(page, 'Table');
  const guestList = await captureScreen(page);
  return [selection, expiredPass, guestList, settings];
}

export async function capturePrintouts(page: Page): Promise<Buffer[]> {
  await openSampleData(page);
  await pressControl(page, 'button', /Studio 5G/);
  const sign = await capturePrintout(page);

  await openApp(page);
  await startDraft(page, 'Harbor Loft', '24 h');
  await enterEightGuests(page, 'Room');
  await pressControl(page, 'button', 'Save 8 passes');
  const cards = await capturePrintout(page);
  return [sign, cards];
}

async function openSampleData(page: Page): Promise<void> {
  await page.clock.setFixedTime(CREATION_TIME);
  await openApp(page);
  await loadRecords(page, 'Load sample data');
  await page.clock.setFixedTime(CAPTURE_TIME);
  await openApp(page, '/history');
}

async function startDraft(page: Page, networkName: string, duration: string): Promise<void> {
  await pressControl(page, 'tab', 'Create');
  await pressControl(page, 'radio', networkName);
  await pressControl(page, 'radio', duration);
}

async function enterEightGuests(page: Page, namePrefix: string): Promise<void> {
  const guestNames = Array.from({ length: 8 }, (_, index) => `${namePrefix} ${index + 1}`);
  await pressControl(page, 'button', 'Several guests');
  // Focusing the input while the sheet slides in would scroll the whole page.
  await page.waitForTimeout(TRANSITION_DELAY_MS);
  await fillField(page, 'Guest names', guestNames.join('\n'));
}

async function captureScreen(page: Page): Promise<Buffer> {
  await page.evaluate(() => document.querySelector<HTMLElement>(':focus')?.blur());
  await page.waitForTimeout(TRANSITION_DELAY_MS);
  return page.screenshot();
}

/** Starts on a screen with a Print button. The printout then replaces the app in `page`. */
async function capturePrintout(page: Page): Promise<Buffer> {
  await pressControl(page, 'button', 'Print');
  await pressControl(page, 'radio', 'A4');
  await pressControl(page, 'switch', 'Include password');
  const html = await exportFile(page, 'Print');

  await page.goto('about:blank');
  await page.setContent(html.toString());
  return page.locator('.page').screenshot();
}
