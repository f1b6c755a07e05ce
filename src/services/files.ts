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
