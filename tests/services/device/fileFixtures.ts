import { File, Paths } from 'expo-file-system';

// Under Jest, expo-file-system runs on its own in-memory implementation of the native module.

export function createCacheFile(relativePath: string, content: string | Uint8Array = 'content') {
  const file = new File(Paths.cache, relativePath);
  file.create({ intermediates: true });
  file.write(content);
  return file;
}

export function deleteAllFiles() {
  for (const entry of [...Paths.cache.list(), ...Paths.document.list()]) entry.delete();
}
