// Regenerates the pictures in docs/images from the sample data: `npm run screenshots`.

import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { createPhonePage } from './appPage';
import { launchChromium } from './chromium';
import { startDevServer } from './devServer';
import { composeStrip } from './imageStrip';
import { captureDarkScreens, captureMainScreens, capturePrintouts } from './screenshotScenes';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../docs/images');

const STRIPS = [
  {
    fileName: 'overview.png',
    colorScheme: 'light',
    frame: 'phone',
    captureImages: captureMainScreens,
  },
  {
    fileName: 'overview-dark.png',
    colorScheme: 'dark',
    frame: 'phone',
    captureImages: captureDarkScreens,
  },
  { fileName: 'print.png', colorScheme: 'light', frame: 'paper', captureImages: capturePrintouts },
] as const;

async function writeScreenshots(): Promise<void> {
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  const browser = await launchChromium();
  const server = await startDevServer({ isProduction: true });
  try {
    for (const { fileName, colorScheme, frame, captureImages } of STRIPS) {
      const page = await createPhonePage(browser, server.url, { colorScheme });
      const strip = await composeStrip(browser, await captureImages(page), frame);
      await writeFile(path.join(OUTPUT_DIRECTORY, fileName), strip);
    }
  } finally {
    await browser.close();
    await server.stop();
  }
}

void writeScreenshots();
