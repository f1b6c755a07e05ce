import type {FilePicker} from '../../src/services/files';
import {chooseFiles} from './chooseFiles';

export const browserFilePicker: FilePicker = {
  async pick() {
    const [file] = await chooseFiles({});
    return file
      ? {name: file.name, size: file.size, uri: URL.createObjectURL(file)}
      : null;
  },
  readBytes: async ({uri}) => (await fetch(uri)).bytes(),
  discard: async ({uri}) => URL.revokeObjectURL(uri),
};
