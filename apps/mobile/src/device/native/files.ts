import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { v4 as createUuid } from 'uuid';

import type { FilesAdapter, LocalFile, TextFile } from '../types';

const TEXT_FILE_DIRECTORY_NAME = 'TextFiles';
/** The document picker copies the chosen file to its own directory in the cache. */
const TEMPORARY_DIRECTORY_NAMES = [TEXT_FILE_DIRECTORY_NAME, 'DocumentPicker'];
const UNKNOWN_MIME_TYPE = 'application/octet-stream';
/** A name can hold a group's name. These characters are special in a path or in a file URI. */
const RESERVED_CHARACTERS = /[\\/:*?"<>|#%]/g;

async function writeTextFile({ name, mimeType, text }: TextFile): Promise<LocalFile> {
  const safeName = name.replace(RESERVED_CHARACTERS, '_');
  // Its own directory keeps the name, which the share sheet shows, free of a unique suffix.
  const file = new File(Paths.cache, TEXT_FILE_DIRECTORY_NAME, createUuid(), safeName);
  file.create({ intermediates: true });
  file.write(text);
  return { uri: file.uri, name: safeName, mimeType };
}

export const files: FilesAdapter = {
  // Providers report CSV and KML under many types, so a type filter would hide valid files.
  async pickFile() {
    const asset = (await getDocumentAsync()).assets?.[0];
    if (!asset) return null;
    const { uri, name, mimeType = UNKNOWN_MIME_TYPE, size = null } = asset;
    return { uri, name, mimeType, byteCount: size };
  },

  writeTextFile,

  async shareTextFile(textFile) {
    const { uri, mimeType } = await writeTextFile(textFile);
    await shareAsync(uri, { mimeType });
  },

  async createFormData(fieldName, { uri, name, mimeType }) {
    // React Native's XMLHttpRequest reads a part of this shape from disk. The DOM types omit it.
    const filePart = { uri, name, type: mimeType };
    const formData = new FormData();
    formData.append(fieldName, filePart as unknown as Blob);
    return formData;
  },

  deleteTemporaryFiles() {
    for (const name of TEMPORARY_DIRECTORY_NAMES) {
      const directory = new Directory(Paths.cache, name);
      if (directory.exists) directory.delete();
    }
  },
};
