import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

const IMAGE_NAME_PATTERN = /\.(avif|bmp|gif|heic|heif|jpe?g|png|tiff?|webp)$/i;

/** The resizer writes to the cache. On iOS, the picker and the camera write to `tmp` instead. */
function listPhotoDirectories(): Directory[] {
  if (Platform.OS !== 'ios') return [Paths.cache];
  return [Paths.cache, new Directory(Paths.cache.parentDirectory.parentDirectory, 'tmp')];
}

export function resolveUri(storedUri: string): string {
  return new File(Paths.cache, Paths.basename(storedUri)).uri;
}

export function deleteFile(uri: string): void {
  const file = new File(uri);
  if (file.exists) file.delete();
}

export function deleteLocalPhotosExcept(keptUris: string[]): void {
  const keptNames = new Set(keptUris.map((uri) => Paths.basename(uri)));
  for (const directory of listPhotoDirectories()) {
    for (const entry of directory.exists ? directory.list() : []) {
      if (IMAGE_NAME_PATTERN.test(entry.name) && !keptNames.has(entry.name)) entry.delete();
    }
  }
}
