import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import type { DocumentPicker } from '@/types/Services';

export const documentPicker: DocumentPicker = {
  async pickFile(maxByteCount) {
    // A MIME type filter would hide backups, whose file extension neither system knows.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    const pickedDocument = assets?.[0];
    if (!pickedDocument) return { kind: 'canceled' };

    const cachedCopy = new File(pickedDocument.uri);
    try {
      if (cachedCopy.size > maxByteCount) return { kind: 'too-large' };
      return { kind: 'picked', bytes: await cachedCopy.bytes() };
    } finally {
      cachedCopy.delete();
    }
  },
};
