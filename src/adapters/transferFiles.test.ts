import {readDir, unlink} from '@dr.pogodin/react-native-fs';
import {subHours} from 'date-fns/subHours';
import {
  getUncompressedSize,
  subscribe,
  unzip,
  zip,
} from 'react-native-zip-archive';
import {removeOldTransfers, transferFiles} from './transferFiles';

const mockHandle = {
  readBytes: jest.fn(),
  writeBytes: jest.fn(),
  close: jest.fn(),
};
const mockOpen = jest.fn(() => mockHandle);

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/My Cache',
  DocumentDirectoryPath: '/My Documents',
  TemporaryDirectoryPath: '/tmp',
  exists: async () => true,
  readDir: jest.fn(async folder => [{path: `${folder}/left`}]),
  unlink: jest.fn(),
}));
jest.mock('expo-file-system', () => {
  function Entry(...parts) {
    const uri = parts.map(part => part.uri ?? part).join('/');
    return {
      uri,
      parentDirectory: {uri: uri.replace(/\/[^/]+$/, '')},
      create: () => {},
      open: mockOpen,
    };
  }
  return {
    File: Entry,
    Directory: Entry,
    FileMode: {ReadOnly: 'r', WriteOnly: 'w'},
    Paths: {cache: 'file:///My%20Cache', availableDiskSpace: 1000},
  };
});
jest.mock('expo-image-manipulator', () => ({}));
jest.mock('react-native-share', () => ({}));
jest.mock('react-native-zip-archive', () => ({
  getUncompressedSize: jest.fn(),
  subscribe: jest.fn(() => ({remove: () => {}})),
  unzip: jest.fn(),
  zip: jest.fn(),
}));

const contents = {
  file: {uri: 'file:///My%20Cache/exports/diary.json'},
  photoIds: ['p1'],
};

beforeEach(() => jest.clearAllMocks());

test('the parts of an export are written in order, as UTF-8', async () => {
  await transferFiles.write('diary.csv', ['Björk,', '東京']);

  const written = Buffer.concat(mockHandle.writeBytes.mock.calls.flat());
  expect(written.toString()).toBe('Björk,東京');
});

test('an export that cannot be written is closed', async () => {
  mockHandle.writeBytes.mockImplementationOnce(() => {
    throw new Error('No space left on device');
  });

  await expect(transferFiles.write('diary.csv', ['a'])).rejects.toThrow();

  expect(mockHandle.close).toHaveBeenCalled();
});

test('an export that is cancelled halfway is removed', async () => {
  async function* parts() {
    yield 'Björk,';
    throw new Error('Cancelled');
  }

  await expect(transferFiles.write('diary.csv', parts())).rejects.toThrow();

  // Once to make room for it, and once afterwards.
  expect(unlink.mock.calls.flat()).toEqual([
    '/My Cache/exports',
    '/My Cache/exports',
  ]);
});

test('a part of a file is read from where it starts', async () => {
  mockHandle.readBytes.mockImplementationOnce(count => [
    mockHandle.offset,
    count,
  ]);

  expect(await transferFiles.readPart({uri: 'file:///picked'}, 10, 4)).toEqual([
    10, 4,
  ]);
});

test('reading a file needs no right to write to it', async () => {
  await transferFiles.readPart({uri: 'file:///picked'}, 0, 4);

  expect(mockOpen).toHaveBeenCalledWith('r');
});

test.each([
  ['iOS', [0, 0.5, 1, 1]],
  ['Android', [0, 1, 1, 1]],
])('on %s a zip’s progress rises file by file', async (_, reports) => {
  const onProgress = jest.fn();
  zip.mockImplementationOnce(async () => {
    const [listener] = subscribe.mock.lastCall;
    reports.forEach(progress => listener({progress}));
  });

  await transferFiles.zip('backup.zip', contents, {onProgress});

  expect(onProgress.mock.calls.flat()).toEqual([0.5, 1]);
});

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

test.each([
  ['an export from yesterday is removed', 'exports', 25, 1],
  ['a restore abandoned yesterday is removed', 'unzipped', 25, 1],
  ['an export from today is kept', 'exports', 1, 0],
  ['a library’s own cache is kept', 'image_cache', 25, 0],
])('%s', async (_, name, ageInHours, removedCount) => {
  readDir.mockResolvedValueOnce([
    {name, path: `/My Cache/${name}`, mtime: subHours(new Date(), ageInHours)},
  ]);

  await removeOldTransfers();

  expect(unlink).toHaveBeenCalledTimes(removedCount);
});
