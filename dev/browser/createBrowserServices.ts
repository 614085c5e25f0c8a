import { locale } from '@/services/device/locale';
import type { Services, Size } from '@/types/Services';
import { fromByteArray } from 'base64-js';
import { Asset } from 'expo-asset';
import { toPng } from 'html-to-image';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';
import zxingWasm from 'zxing-wasm/reader/zxing_reader.wasm';

import { createFakeServices } from '../createFakeServices';
import type { FakeDevice } from '../fakes/fakeDevice';
import { createFakeDocumentPicker } from '../fakes/fakeFiles';

/** The fake services, with real files, images, clipboard and locale from the browser. */
export function createBrowserServices(device: FakeDevice): Services {
  // By default, the decoder downloads its WebAssembly file from a CDN.
  prepareZXingModule({ overrides: { locateFile: () => Asset.fromModule(zxingWasm).uri } });
  return {
    ...createFakeServices(device),
    locale,
    assets: {
      readBase64: async (assetModule) =>
        fromByteArray(await readBytes(await fetch(Asset.fromModule(assetModule).uri))),
    },
    clipboard: navigator.clipboard,
    documentPicker: createFakeDocumentPicker(async () => {
      const file = await pickFile('');
      return file && readBytes(file);
    }),
    imageScanner: { scanPickedImage },
    viewCapture: {
      capturePng: (view, pixelSize) => captureElement(view as unknown as HTMLElement, pixelSize),
    },
  };
}

async function readBytes(source: Blob | Response): Promise<Uint8Array> {
  return new Uint8Array(await source.arrayBuffer());
}

function pickFile(accept: string): Promise<File | null> {
  const input = Object.assign(document.createElement('input'), { type: 'file', accept });
  return new Promise((resolve) => {
    input.onchange = () => resolve(input.files?.[0] ?? null);
    input.oncancel = () => resolve(null);
    input.click();
  });
}

async function scanPickedImage(): Promise<string[] | null> {
  const file = await pickFile('image/*');
  if (!file) return null;
  const results = await readBarcodes(file, { formats: ['QRCode'] });
  if (results.some(({ isValid }) => !isValid)) throw new Error('file is not a decodable image');
  return results.map(({ text }) => text);
}

async function captureElement(element: HTMLElement, { width, height }: Size): Promise<string> {
  const dataUrl = await toPng(element, {
    canvasWidth: width,
    canvasHeight: height,
    pixelRatio: 1,
    includeQueryParams: true,
    style: { margin: '0' },
  });
  return dataUrl.replace('data:image/png;base64,', '');
}
