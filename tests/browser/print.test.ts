import { fillField, pressControl } from '@/dev/automation/appPage';
import { exportFile } from '@/dev/automation/devPanel';

import { launchApp, openDocument } from './support/browser';
import { findOverflowingTexts } from './support/layout';
import { createPass, fillPassForm, LONGEST_PASS, PASS_CASES, TYPICAL_PASS } from './support/passes';
import { decodePages, getPaperName, renderPdf } from './support/pdf';

/** Prints from the Print screen with the password text, and opens the exported document. */
async function submitPrintScreen(page, layout, paper) {
  await pressControl(page, 'radio', layout);
  await pressControl(page, 'radio', paper);
  await pressControl(page, 'switch', 'Include password');
  const html = await exportFile(page, 'Print');
  return openDocument(html.toString());
}

async function printPass(pass, layout, paper) {
  const page = await launchApp();
  await createPass(page, pass);
  await pressControl(page, 'button', 'Print');
  return submitPrintScreen(page, layout, paper);
}

async function printNineGuests(layout, paper) {
  const guestNames = Array.from({ length: 9 }, (_, index) => `Table ${index + 1}`);
  const page = await launchApp();
  await fillPassForm(page, TYPICAL_PASS);
  await pressControl(page, 'button', 'Several guests');
  await fillField(page, 'Guest names', guestNames.join('\n'));
  await pressControl(page, 'button', 'Save 9 passes');
  await pressControl(page, 'button', 'Print');
  return submitPrintScreen(page, layout, paper);
}

describe.each([
  { layout: 'Sign', codesPerPage: 1, nineGuestCodeCounts: [1, 1, 1, 1, 1, 1, 1, 1, 1] },
  { layout: 'Cards', codesPerPage: 8, nineGuestCodeCounts: [8, 1] },
])('the $layout layout', ({ layout, codesPerPage, nineGuestCodeCounts }) => {
  describe.each([
    { paper: 'A4', popplerName: 'A4' },
    { paper: 'Letter', popplerName: 'letter' },
  ])('on $paper paper', ({ paper, popplerName }) => {
    test('has that page size', async () => {
      const pdf = await renderPdf(await printPass(TYPICAL_PASS, layout, paper));

      expect(getPaperName(pdf)).toBe(popplerName);
    });

    test.each(PASS_CASES)('prints %s on one page, where every code scans', async (_, pass) => {
      const pdf = await renderPdf(await printPass(pass, layout, paper));

      expect(await decodePages(pdf)).toEqual([Array(codesPerPage).fill(pass.payload)]);
    });

    test('prints one code for each of nine guests, with no empty page', async () => {
      const pages = await decodePages(await renderPdf(await printNineGuests(layout, paper)));

      expect(pages.map((payloads) => payloads.length)).toEqual(nineGuestCodeCounts);
    });

    test('keeps the longest values within the edges of each sign or card', async () => {
      const printout = await printPass(LONGEST_PASS, layout, paper);

      expect(await findOverflowingTexts(printout.locator('article, .page'))).toEqual([]);
    });
  });

  test('prints markup in a guest name as text', async () => {
    const guestName = '<img src=x onerror=alert(1)>';

    const printout = await printPass({ ...TYPICAL_PASS, guestName }, layout, 'A4');

    expect(await printout.locator('h2').first().innerText()).toBe('<img src=x onerror=alert(1)>');
  });
});
