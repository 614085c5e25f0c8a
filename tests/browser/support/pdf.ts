import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { decodeQrCodes } from './decodeQrCodes';

// `pdfinfo` and `pdftoppm` are part of Poppler.

export function renderPdf(printout) {
  return printout.pdf({ preferCSSPageSize: true });
}

/** Returns Poppler's name for the page size, such as `A4` or `letter`. */
export function getPaperName(pdf) {
  const info = execFileSync('pdfinfo', ['-'], { input: pdf, encoding: 'utf8' });
  return info.match(/^Page size:.*\((\w+)\)$/m)?.[1];
}

/** Rasterizes `pdf` at 150 dpi and returns the payloads on each page. */
export function decodePages(pdf) {
  const directory = mkdtempSync(path.join(tmpdir(), 'porchlight-'));
  try {
    execFileSync('pdftoppm', ['-r', '150', '-png', '-', 'page'], { input: pdf, cwd: directory });
    const images = readdirSync(directory)
      .sort()
      .map((fileName) => readFileSync(path.join(directory, fileName)));
    return Promise.all(images.map(decodeQrCodes));
  } finally {
    rmSync(directory, { recursive: true });
  }
}
