import { existsSync } from 'node:fs';
import path from 'node:path';
import { chromium, type Browser } from 'playwright-core';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Launches the headless browser that `CHROMIUM_PATH` names, or else the first one on `PATH`. */
export function launchChromium(): Promise<Browser> {
  return chromium.launch({
    executablePath: process.env.CHROMIUM_PATH || findExecutable(),
    // Phones draw text without hinting and without subpixel antialiasing.
    args: ['--disable-gpu', '--disable-quic', '--font-render-hinting=none', '--disable-lcd-text'],
  });
}

function findExecutable(): string {
  const executablePath = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap((directory) => EXECUTABLE_NAMES.map((name) => path.join(directory, name)))
    .find((candidate) => existsSync(candidate));
  if (executablePath) return executablePath;
  throw new Error(`none of ${EXECUTABLE_NAMES.join(', ')} is on PATH, and CHROMIUM_PATH is unset`);
}
