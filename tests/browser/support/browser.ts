import { createPhonePage, openApp } from '@/dev/automation/appPage';
import { launchChromium } from '@/dev/automation/chromium';

let browser;
let pageErrors;
let externalUrls;

beforeAll(async () => {
  browser = await launchChromium();
});

afterAll(() => browser.close());

beforeEach(() => {
  pageErrors = [];
  externalUrls = [];
});

// Any test fails if one of its pages reports an error or requests a URL outside the dev server.
afterEach(async () => {
  await Promise.all(browser.contexts().map((context) => context.close()));
  expect({ pageErrors, externalUrls }).toEqual({ pageErrors: [], externalUrls: [] });
});

/** Launches the app on a phone with no data. `options` are Playwright's context options. */
export async function launchApp(route = '/', options = {}) {
  const page = await createPhonePage(browser, process.env.DEV_SERVER_URL, options);
  await monitorPage(page);
  await openApp(page, route);
  return page;
}

export async function openDocument(html) {
  const page = await browser.newPage();
  await monitorPage(page);
  await page.setContent(html);
  await page.evaluate(() => document.fonts.ready);
  return page;
}

async function monitorPage(page) {
  page.on('pageerror', (error) => pageErrors.push(error.message));
  page.on('console', (message) => message.type() === 'error' && pageErrors.push(message.text()));
  await page.route(
    (url) => url.origin !== process.env.DEV_SERVER_URL,
    (route) => {
      externalUrls.push(route.request().url());
      return route.abort();
    },
  );
}
