import type {
  FilePicker,
  PickedFile,
  TemporaryFile,
} from '../../src/services/files';

export class FakeFilePicker implements FilePicker {
  /** The temporary copies that have not been discarded, by address. */
  readonly copies = new Map<string, Uint8Array>();
  private nextPick: PickedFile | null = null;

  /** Sets the file that the user will pick next. */
  offer(name: string, content: string | Uint8Array): void {
    const bytes = new Uint8Array(Buffer.from(content));
    this.nextPick = {name, uri: `file:///cache/${name}`, size: bytes.length};
    this.copies.set(this.nextPick.uri, bytes);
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
