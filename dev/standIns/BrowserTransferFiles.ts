import type {PickedFile, ShareOutcome} from '../../src/services/files';
import type {PhotoFiles} from '../../src/services/photos';
import {
  FakeTransferFiles,
  type CacheFolder,
} from '../../test/fakes/FakeTransferFiles';
import {browserFilePicker} from './browserFilePicker';

const uris: string[] = [];

const blobs: CacheFolder = {
  keep(name, bytes) {
    const uri = URL.createObjectURL(new Blob([new Uint8Array(bytes)]));
    uris.push(uri);
    return {name, uri, size: bytes.length};
  },
  readBytes: browserFilePicker.readBytes,
  clear: () => uris.splice(0).forEach(uri => URL.revokeObjectURL(uri)),
};

/** Downloads what a phone would hand to its share sheet. */
export class BrowserTransferFiles extends FakeTransferFiles {
  constructor(photoFiles: PhotoFiles) {
    super(blobs, photoFiles);
  }

  async share({name, uri}: PickedFile): Promise<ShareOutcome> {
    Object.assign(document.createElement('a'), {
      href: uri,
      download: name,
    }).click();
    return 'shared';
  }
}
