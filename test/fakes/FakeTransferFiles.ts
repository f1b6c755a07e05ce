import {concatBytes} from '@noble/hashes/utils.js';
import {strToU8, unzipSync, zipSync} from 'fflate';
import {photoFileName} from '../../src/importing/backup/format';
import type {
  PickedFile,
  ShareOutcome,
  TransferFiles,
} from '../../src/services/files';
import type {PhotoFiles} from '../../src/services/photos';

/** Where temporary files are kept. The file picker must be able to read them. */
export interface CacheFolder {
  keep(name: string, bytes: Uint8Array): PickedFile;
  readBytes(file: PickedFile): Promise<Uint8Array>;
  clear(): void;
}

/** Makes and opens real zips, in memory. */
export class FakeTransferFiles implements TransferFiles {
  lastShared: {name: string; bytes: Uint8Array} | null = null;
  nextOutcome: ShareOutcome = 'shared';
  private readonly cache: CacheFolder;
  private readonly photoFiles: PhotoFiles;

  constructor(cache: CacheFolder, photoFiles: PhotoFiles) {
    this.cache = cache;
    this.photoFiles = photoFiles;
  }

  async write(
    name: string,
    parts: AsyncIterable<string> | Iterable<string>,
  ): Promise<PickedFile> {
    const written = [];
    for await (const part of parts) {
      written.push(strToU8(part));
    }
    return this.cache.keep(name, concatBytes(...written));
  }

  async zip(
    name: string,
    {file, photoIds}: {file: PickedFile; photoIds: string[]},
  ): Promise<PickedFile> {
    const entries = {[file.name]: await this.cache.readBytes(file)};
    for (const id of photoIds) {
      entries[photoFileName(id)] = await this.photoFiles.read(id);
    }
    return this.cache.keep(name, zipSync(entries, {level: 1}));
  }

  async share(file: PickedFile): Promise<ShareOutcome> {
    this.lastShared = {
      name: file.name,
      bytes: await this.cache.readBytes(file),
    };
    return this.nextOutcome;
  }

  async readPart(
    file: PickedFile,
    start: number,
    byteCount: number,
  ): Promise<Uint8Array> {
    return (await this.cache.readBytes(file)).subarray(
      start,
      start + byteCount,
    );
  }

  async unzip(file: PickedFile): Promise<PickedFile[]> {
    return Object.entries(unzipSync(await this.cache.readBytes(file)))
      .filter(([path]) => !path.endsWith('/'))
      .map(([path, bytes]) => this.cache.keep(path.replace(/.*\//, ''), bytes));
  }

  async clearCache(): Promise<void> {
    this.cache.clear();
  }
}
