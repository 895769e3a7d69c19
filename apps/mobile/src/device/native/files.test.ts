import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { files } from './files';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const LIST = { uri: 'file:///cache/1.csv', name: '東京.csv', mimeType: 'text/csv' };

test('returns the chosen file', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ ...LIST, size: 120 }] });

  expect(await files.pickFile()).toEqual({ ...LIST, byteCount: 120 });
});

test('returns null when the user cancels the picker', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await files.pickFile()).toBeNull();
});

test('shares a file that holds the text', async () => {
  await files.shareTextFile({ name: 'Lunch.csv', mimeType: 'text/csv', text: '麺屋' });

  const [uri] = shareAsync.mock.lastCall;
  expect(await new File(uri).text()).toBe('麺屋');
});

test('a slash in the name does not become a directory', async () => {
  const { uri } = await files.writeTextFile({ name: '../A/B.csv', mimeType: 'text/csv', text: '' });

  expect(uri).toMatch(/\/\.\._A_B\.csv$/);
});

test('the form data refers to the file by URI', async () => {
  const append = jest.spyOn(FormData.prototype, 'append');

  await files.createFormData('file', LIST);

  expect(append).toHaveBeenCalledWith('file', { uri: LIST.uri, name: LIST.name, type: 'text/csv' });
});

test('deletes the files that it wrote', async () => {
  const { uri } = await files.writeTextFile({ name: 'Lunch.csv', mimeType: 'text/csv', text: '' });

  files.deleteTemporaryFiles();

  expect(new File(uri).exists).toBe(false);
});
