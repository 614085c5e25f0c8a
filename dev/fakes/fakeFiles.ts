import type { DocumentPicker, Services } from '@/types/Services';
import { toByteArray } from 'base64-js';

import type { ExportedFile, FakeDevice } from './fakeDevice';
import { createFakePermission } from './fakePermission';

type FileServices = Pick<Services, 'fileCache' | 'photoLibrary' | 'printer' | 'sharing'>;

/** The services that write temporary files and hand them to the system. */
export function createFakeFileServices(device: FakeDevice): FileServices {
  async function writeFile(fileName: string, content: Uint8Array | string): Promise<string> {
    const uri = `file:///cache/${fileName}`;
    device.cachedFiles.set(uri, typeof content === 'string' ? toByteArray(content) : content);
    return uri;
  }

  async function exportFile(destination: ExportedFile['destination'], uri: string): Promise<void> {
    const bytes = device.cachedFiles.get(uri);
    if (!bytes) throw new Error(`no cached file has uri ${uri}`);
    device.exportedFiles.push({ destination, uri, bytes });
  }

  return {
    fileCache: { writeFile, clear: async () => device.cachedFiles.clear() },
    sharing: { shareFile: (uri) => exportFile('share-sheet', uri) },
    printer: {
      // There is no PDF renderer here, so the file holds the HTML.
      createPdf: (html) => writeFile('print.html', new TextEncoder().encode(html)),
      printPdf: (uri) => exportFile('printer', uri),
    },
    photoLibrary: {
      async saveImage(uri) {
        const { granted } = await createFakePermission(device, 'photos').requestPermission();
        if (!granted) return 'denied';
        await exportFile('photos', uri);
        return 'saved';
      },
    },
  };
}

/** `pickBytes` returns null if the user cancels. */
export function createFakeDocumentPicker(
  pickBytes: () => Promise<Uint8Array | null>,
): DocumentPicker {
  return {
    async pickFile(maxByteCount) {
      const bytes = await pickBytes();
      if (!bytes) return { kind: 'canceled' };
      return bytes.length > maxByteCount ? { kind: 'too-large' } : { kind: 'picked', bytes };
    },
  };
}
