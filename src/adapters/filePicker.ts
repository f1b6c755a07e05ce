import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import {File} from 'expo-file-system';
import type {FilePicker, PickedFile} from '../services/files';

export async function copyToCache(
  uri: string,
  name: string,
): Promise<PickedFile> {
  // The copy's address comes back percent-encoded, which a plain name makes harmless.
  const [copy] = await keepLocalCopy({
    files: [{uri, fileName: 'picked'}],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(copy.copyError);
  }
  return {name, uri: copy.localUri, size: new File(copy.localUri).size};
}

export const filePicker: FilePicker = {
  async pick() {
    try {
      // Android often mislabels passes and spreadsheets, so every file is offered.
      const [{uri, name}] = await pick({type: types.allFiles});
      return await copyToCache(uri, name ?? 'The file');
    } catch (error) {
      if (
        isErrorWithCode(error) &&
        error.code === errorCodes.OPERATION_CANCELED
      ) {
        return null;
      }
      throw error;
    }
  },
  readBytes: ({uri}) => new File(uri).bytes(),
  async discard({uri}) {
    const file = new File(uri);
    // For an iCloud photo that it could not download, the photo picker names a file that it never wrote.
    if (file.exists) {
      file.delete();
    }
  },
};
