import type { LocalFile } from '../../src/device/types';

export async function createFormData(fieldName: string, file: LocalFile): Promise<FormData> {
  const response = await fetch(file.uri);
  const formData = new FormData();
  // React Native percent-encodes the name of a part.
  formData.append(fieldName, await response.blob(), encodeURIComponent(file.name));
  return formData;
}
