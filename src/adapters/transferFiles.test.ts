import {unlink} from '@dr.pogodin/react-native-fs';
import {getUncompressedSize, unzip, zip} from 'react-native-zip-archive';
import {transferFiles} from './transferFiles';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/My Cache',
  DocumentDirectoryPath: '/My Documents',
  TemporaryDirectoryPath: '/tmp',
  exists: async () => true,
  readDir: async folder => [{path: `${folder}/left`}],
  unlink: jest.fn(),
}));
jest.mock('expo-file-system', () => {
  function Entry(...parts) {
    const uri = parts.map(part => part.uri ?? part).join('/');
    return {
      uri,
      parentDirectory: {uri: uri.replace(/\/[^/]+$/, '')},
      create: () => {},
    };
  }
  return {
    File: Entry,
    Directory: Entry,
    Paths: {cache: 'file:///My%20Cache', availableDiskSpace: 1000},
  };
});
jest.mock('expo-image-manipulator', () => ({}));
jest.mock('react-native-share', () => ({}));
jest.mock('react-native-zip-archive', () => ({
  getUncompressedSize: jest.fn(),
  subscribe: () => ({remove: () => {}}),
  unzip: jest.fn(),
  zip: jest.fn(),
}));

const contents = {
  file: {uri: 'file:///My%20Cache/exports/diary.json'},
  photoIds: ['p1'],
};

beforeEach(() => jest.clearAllMocks());

test('photos are zipped from where they lie, by their plain paths', async () => {
  await transferFiles.zip('backup.zip', contents, {});

  expect(zip).toHaveBeenCalledWith(
    ['/My Cache/exports/diary.json', '/My Documents/photos/p1-full.jpg'],
    '/My Cache/exports/backup.zip',
    expect.anything(),
  );
});

test('a zip that fails is not left to fill the phone', async () => {
  zip.mockRejectedValueOnce(new Error('ENOSPC'));

  await expect(transferFiles.zip('backup.zip', contents, {})).rejects.toThrow(
    'ENOSPC',
  );

  expect(unlink).toHaveBeenCalledWith('/My Cache/exports');
});

test('a zip that would not fit is not unzipped', async () => {
  getUncompressedSize.mockResolvedValueOnce(1001);

  await expect(
    transferFiles.unzip({uri: 'file:///picked'}, {}),
  ).rejects.toThrow(/No space left/);

  expect(unzip).not.toHaveBeenCalled();
});

test('clearing the cache goes on past an item that the system protects', async () => {
  unlink.mockRejectedValueOnce(new Error('EPERM'));

  await transferFiles.clearCache();

  expect(unlink.mock.calls.flat()).toEqual([
    '/My Cache/left',
    '/tmp/left',
    '/My Documents/Inbox/left',
  ]);
});
