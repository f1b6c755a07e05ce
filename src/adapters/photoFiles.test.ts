import {moveFile, unlink} from '@dr.pogodin/react-native-fs';
import {photoFiles} from './photoFiles';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/My Documents',
  exists: async path => path === '/picked.heic',
  mkdir: jest.fn(),
  moveFile: jest.fn(),
  unlink: jest.fn(),
}));
jest.mock('expo-file-system', () => ({
  Paths: {cache: 'file:///My%20Cache'},
  File: function (...parts) {
    return {uri: parts.join('/'), write: () => {}};
  },
}));
jest.mock('expo-image-manipulator', () => {
  const context = ({width, height}) => ({
    resize: context,
    release: () => {},
    renderAsync: async () => ({
      width,
      height,
      release: () => {},
      saveAsync: async () => ({
        uri: `file:///My%20Cache/${width}x${height}.jpg`,
      }),
    }),
  });
  return {
    SaveFormat: {JPEG: 'jpeg'},
    ImageManipulator: {manipulate: () => context({width: 3000, height: 4000})},
  };
});

beforeEach(() => jest.clearAllMocks());

test('a photo is re-encoded at two sizes into the app’s folder', async () => {
  await photoFiles.store('p1', 'file:///picked.heic');

  expect(moveFile.mock.calls).toEqual([
    ['/My Cache/1920x2560.jpg', '/My Documents/photos/p1-full.jpg'],
    ['/My Cache/300x400.jpg', '/My Documents/photos/p1-small.jpg'],
  ]);
});

test('the picker’s copy is removed once the photo is stored', async () => {
  await photoFiles.store('p1', 'file:///picked.heic');

  expect(unlink.mock.calls).toEqual([['/picked.heic']]);
});

test('the picker’s copy is removed if the photo cannot be stored', async () => {
  moveFile.mockRejectedValueOnce(new Error('ENOSPC'));

  await expect(photoFiles.store('p1', 'file:///picked.heic')).rejects.toThrow();

  expect(unlink).toHaveBeenCalledWith('/picked.heic');
});

test('a photo from another device is not re-encoded, and lands after its small size', async () => {
  await photoFiles.write('p1', new Uint8Array([1]));

  expect(moveFile.mock.calls).toEqual([
    ['/My Cache/300x400.jpg', '/My Documents/photos/p1-small.jpg'],
    ['/My Cache/p1.jpg', '/My Documents/photos/p1-full.jpg'],
  ]);
});

test('a photo’s address is a valid file URL', () => {
  expect(photoFiles.uri('p1', 'small')).toBe(
    'file:///My%20Documents/photos/p1-small.jpg',
  );
});
