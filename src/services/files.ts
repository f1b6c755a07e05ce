export interface TemporaryFile {
  uri: string;
}

export interface PickedFile extends TemporaryFile {
  name: string;
  /** In bytes, so that a file that is too big can be refused unread. */
  size: number;
}

export interface FilePicker {
  /** Null when the user cancels. The file is a temporary copy: discard it once it has been read. */
  pick(): Promise<PickedFile | null>;
  readBytes(file: PickedFile): Promise<Uint8Array>;
  discard(file: TemporaryFile): Promise<void>;
}

/** How long work is followed and cancelled. Cancelled work rejects. */
export interface Watcher {
  signal?: AbortSignal;
  /** From 0 to 1. */
  onProgress?(share: number): void;
}

export type ShareOutcome = 'shared' | 'cancelled';

/** Files in the cache folder, on their way out of the app or into it. */
export interface TransferFiles {
  /** Writes the parts one after another, as UTF-8. What was written or zipped before is removed. */
  write(
    name: string,
    parts: AsyncIterable<string> | Iterable<string>,
  ): Promise<PickedFile>;
  /** Zips a file with these full-size photos, each under its own file name, from disk to disk. */
  zip(
    name: string,
    contents: {file: PickedFile; photoIds: string[]},
    watcher: Watcher,
  ): Promise<PickedFile>;
  share(file: PickedFile, mimeType: string): Promise<ShareOutcome>;
  /** Fewer bytes come back if the file ends first. */
  readPart(
    file: PickedFile,
    start: number,
    byteCount: number,
  ): Promise<Uint8Array>;
  /** The files in a zip, named without their folders. `FilePicker` reads and discards them. */
  unzip(file: PickedFile, watcher: Watcher): Promise<PickedFile[]>;
  /** Removes every temporary file that the app has made, here or anywhere else. */
  clearCache(): Promise<void>;
}
