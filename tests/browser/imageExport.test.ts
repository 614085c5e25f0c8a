import { locateApp, pressControl } from '@/dev/automation/appPage';
import { exportFile } from '@/dev/automation/devPanel';

import { launchApp } from './support/browser';
import { decodeQrCodes } from './support/decodeQrCodes';
import { convertToJpeg, inspectImage } from './support/images';
import { findOverflowingTexts } from './support/layout';
import { createPass, PASS_CASES } from './support/passes';

describe.each(PASS_CASES)('the card of %s', (_, pass) => {
  let page;

  beforeEach(async () => {
    page = await launchApp();
    await createPass(page, pass);
    await pressControl(page, 'button', 'Share card');
    await pressControl(page, 'switch', 'Include password');
  });

  test('scans at full size', async () => {
    const png = await exportFile(page, 'Share');

    expect(await decodeQrCodes(png)).toEqual([pass.payload]);
  });

  test('scans as a quality-60 JPEG that is 600 pixels wide', async () => {
    const png = await exportFile(page, 'Share');

    const jpeg = await convertToJpeg(page, png, { width: 600, quality: 0.6 });

    expect(await decodeQrCodes(jpeg)).toEqual([pass.payload]);
  });

  test('is opaque and at least 1,080 pixels wide', async () => {
    const { isOpaque, width } = await inspectImage(page, await exportFile(page, 'Share'));

    expect(isOpaque).toBe(true);
    expect(width).toBeGreaterThanOrEqual(1080);
  });

  test('shows every value within its edges', async () => {
    // The card is the innermost element that has all three values.
    const card = locateApp(page)
      .locator('div')
      .filter({ hasText: pass.guestName })
      .filter({ hasText: pass.ssid })
      .filter({ hasText: pass.password })
      .last();

    expect(await findOverflowingTexts(card)).toEqual([]);
  });
});

describe.each(PASS_CASES)('the QR code of %s, saved to Photos,', (_, pass) => {
  let page;
  let png;

  beforeEach(async () => {
    page = await launchApp();
    await createPass(page, pass);
    png = await exportFile(page, 'Save QR to Photos');
  });

  test('scans', async () => {
    expect(await decodeQrCodes(png)).toEqual([pass.payload]);
  });

  test('is opaque and at least 1,080 pixels wide', async () => {
    const { isOpaque, width } = await inspectImage(page, png);

    expect(isOpaque).toBe(true);
    expect(width).toBeGreaterThanOrEqual(1080);
  });
});
