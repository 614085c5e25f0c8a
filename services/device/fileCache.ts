import { Directory, File, Paths } from 'expo-file-system';

import type { FileCache } from '@/types/Services';

const EXPORT_DIRECTORY_NAME = 'Exports';

/** Written by expo-print, expo-image-picker and expo-document-picker. */
const LIBRARY_DIRECTORY_NAMES = ['Print', 'ImagePicker', 'DocumentPicker'];

export const fileCache: FileCache = {
  async writeFile(fileName, content) {
    const file = new File(Paths.cache, EXPORT_DIRECTORY_NAME, fileName);
    file.create({ intermediates: true, overwrite: true });
    // `encoding` applies only to string content.
    file.write(content, { encoding: 'base64' });
    return file.uri;
  },

  // The rest of the cache stays: on Android it holds the font files that are in use.
  async clear() {
    for (const directoryName of [EXPORT_DIRECTORY_NAME, ...LIBRARY_DIRECTORY_NAMES]) {
      const directory = new Directory(Paths.cache, directoryName);
      if (directory.exists) directory.delete();
    }
  },
};
