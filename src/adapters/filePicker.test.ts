import {filePicker} from './filePicker';

const mockFiles = new Set();

jest.mock('@react-native-documents/picker', () => ({}));
jest.mock('expo-file-system', () => ({
  File: function (uri) {
    return {
      exists: mockFiles.has(uri),
      delete() {
        if (!mockFiles.delete(uri)) {
          throw new Error('path does not exist');
        }
      },
    };
  },
}));

test('a discarded file is removed', async () => {
  mockFiles.add('file:///picked');

  await filePicker.discard({uri: 'file:///picked'});

  expect(mockFiles.size).toBe(0);
});

test('discarding a file that is not there is no error', async () => {
  await expect(
    filePicker.discard({uri: 'file:///unwritten.jpg'}),
  ).resolves.toBeUndefined();
});
