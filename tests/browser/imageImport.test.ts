import { toString as renderQrCode } from 'qrcode';

import { locateApp, locateByRole, pressControl } from '@/dev/automation/appPage';

import { launchApp, openDocument } from './support/browser';
import { pickFile } from './support/files';

const PAYLOAD_2G = 'WIFI:T:WPA;S:Attic 2G;P:paper-kite-24;;';
const PAYLOAD_5G = 'WIFI:T:WPA;S:Attic 5G;P:paper-kite-88;;';

/** Returns a PNG file with one QR code for each of `payloads`. */
async function createImage(payloads) {
  const svgs = payloads.map((payload) => renderQrCode(payload, { type: 'svg', width: 300 }));
  const page = await openDocument((await Promise.all(svgs)).join(''));
  return page.screenshot();
}

async function importFile(file) {
  const page = await launchApp('/scan');
  await pickFile(page, 'Import image', file);
  return page;
}

const readResultSheet = (page) => locateByRole(page, 'dialog', 'Wi-Fi code found').innerText();
const readToast = (page) => locateApp(page).locator('[aria-live]').innerText();

test('an image with a Wi-Fi code shows its network', async () => {
  const page = await importFile(await createImage([PAYLOAD_5G]));

  expect(await readResultSheet(page)).toMatch(/Attic 5G.*paper-kite-88/s);
});

test.each([
  ['Attic 2G', 'paper-kite-24'],
  ['Attic 5G', 'paper-kite-88'],
])('an image with two Wi-Fi codes lets the host choose %s', async (ssid, password) => {
  const page = await importFile(await createImage([PAYLOAD_2G, PAYLOAD_5G]));

  await pressControl(page, 'button', ssid);

  expect(await readResultSheet(page)).toContain(password);
});

test('an image without a QR code is reported as having none', async () => {
  const page = await importFile(await createImage([]));

  expect(await readToast(page)).toBe('No QR code found in this image');
});

test('a file that is not an image is reported as unreadable', async () => {
  const page = await importFile(Buffer.from('plain text'));

  expect(await readToast(page)).toBe(
    'This image couldn’t be read. Try another one, or use the camera.',
  );
});
