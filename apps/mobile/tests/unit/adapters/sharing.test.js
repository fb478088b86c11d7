import { Directory, File } from 'expo-file-system';
import * as Sharing from 'expo-sharing';

import { sharing } from '../../../src/services/adapters/sharing';

jest.mock('expo-clipboard', () => ({}));
jest.mock('expo-file-system', () => {
  const createEntry = (parent, name) => ({
    uri: `${parent.uri}/${name}`,
    exists: true,
    create: jest.fn(),
    write: jest.fn(),
    delete: jest.fn(),
  });
  return {
    Paths: { cache: { uri: 'file:///cache' } },
    Directory: jest.fn(createEntry),
    File: jest.fn(createEntry),
  };
});
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

beforeEach(() => jest.clearAllMocks());

test('shareFile writes the content to a cache file and shares that file', async () => {
  await sharing.shareFile({ fileName: 'history.csv', mimeType: 'text/csv', content: 'date' });
  expect(File.mock.results[0].value.write).toHaveBeenCalledWith('date', { encoding: 'utf8' });
  expect(Sharing.shareAsync).toHaveBeenCalledWith('file:///cache/shared/history.csv', {
    mimeType: 'text/csv',
  });
});

test('deleteSharedFiles deletes the directory of shared files', async () => {
  await sharing.deleteSharedFiles();
  const directory = Directory.mock.results[0].value;
  expect(directory.uri).toBe('file:///cache/shared');
  expect(directory.delete).toHaveBeenCalledTimes(1);
});
