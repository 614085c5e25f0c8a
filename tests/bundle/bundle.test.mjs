import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import { describe, test } from 'node:test';

/** Four text fonts and the icon font. On Android, expo-router also imports Material Symbols. */
const FONT_COUNTS = { ios: 5, android: 6 };

function readBuildJson(path) {
  return JSON.parse(readFileSync(`dist/${path}`, 'utf8'));
}

const { fileMetadata } = readBuildJson('metadata.json');

for (const platform of ['ios', 'android']) {
  const { bundle, assets } = fileMetadata[platform];
  const { sources } = readBuildJson(`${bundle}.map`);

  describe(`the ${platform} bundle`, () => {
    test('is Hermes bytecode of at most 7 MB', () => {
      const { size } = statSync(`dist/${bundle}`);
      assert.match(bundle, /\.hbc$/);
      assert.ok(size <= 7_000_000, `size is ${size} bytes`);
    });

    test('contains the app and no development code', () => {
      assert.ok(sources.includes('/AppRoot.tsx'));
      assert.deepEqual(
        sources.filter((source) => /^\/(dev|tests|benchmarks)\//.test(source)),
        [],
      );
    });

    test('contains only the six date locales', () => {
      const locales = sources.flatMap(
        (source) => source.match(/date-fns\/locale\/([\w-]+)\.c?js$/)?.[1] ?? [],
      );
      assert.deepEqual(locales.sort(), ['de', 'en-US', 'es', 'fr', 'it', 'pt-BR']);
    });

    test('ships no further font', () => {
      assert.equal(assets.filter(({ ext }) => ext === 'ttf').length, FONT_COUNTS[platform]);
    });
  });
}
