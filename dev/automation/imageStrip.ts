import type { Browser } from 'playwright-core';

const STYLES = `
  main { display: flex; gap: 36px; width: max-content; padding: 12px; }
  .phone { border-radius: 24px; box-shadow: 0 0 0 7px #2b2623, 0 0 0 8px #6f655d; }
  .paper { box-shadow: 0 0 0 1px #c9c1b9; }
`;

/** Returns a PNG file with `images` side by side on a transparent background. */
export async function composeStrip(
  browser: Browser,
  images: readonly Buffer[],
  frame: 'phone' | 'paper',
): Promise<Buffer> {
  const elements = images.map(
    (image) => `<img class="${frame}" src="data:image/png;base64,${image.toString('base64')}">`,
  );
  const page = await browser.newPage();
  await page.setContent(`<style>${STYLES}</style><main>${elements.join('')}</main>`);
  return page.locator('main').screenshot({ omitBackground: true });
}
