import type {
  FilePicker,
  PickedFile,
  TemporaryFile,
} from '../../src/services/files';

export class FakeFilePicker implements FilePicker {
  /** The temporary copies that have not been discarded, by address. */
  readonly copies = new Map<string, Uint8Array>();
  nextPick: PickedFile | null = null;

  /** Sets the file that the user will pick next. */
  offer(name: string, content: string | Uint8Array): void {
    this.nextPick = this.keep(name, new Uint8Array(Buffer.from(content)));
  }

  keep(name: string, bytes: Uint8Array): PickedFile {
    const uri = `file:///cache/${name}`;
    this.copies.set(uri, bytes);
    return {name, uri, size: bytes.length};
  }

  clear(): void {
    this.copies.clear();
  }

  async pick(): Promise<PickedFile | null> {
    return this.nextPick;
  }

  async readBytes({uri}: PickedFile): Promise<Uint8Array> {
    const bytes = this.copies.get(uri);
    if (!bytes) {
      throw new Error(`No such file: ${uri}`);
    }
    return bytes;
  }

  async discard({uri}: TemporaryFile): Promise<void> {
    this.copies.delete(uri);
  }
}
