// Jest does not apply `moduleNameMapper` to this file.
import { createPhonePage, openApp } from '../../../dev/automation/appPage';
import { launchChromium } from '../../../dev/automation/chromium';
import { startDevServer } from '../../../dev/automation/devServer';

/** Starts the server and loads the app once, so that no test waits for the bundle to build. */
export default async function setUpServer() {
  globalThis.devServer = await startDevServer({ isProduction: true });
  process.env.DEV_SERVER_URL = globalThis.devServer.url;

  const browser = await launchChromium();
  try {
    await openApp(await createPhonePage(browser, process.env.DEV_SERVER_URL));
  } finally {
    await browser.close();
  }
}
