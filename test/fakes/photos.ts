import {strFromU8, strToU8} from 'fflate';
import {photoPath, type PhotoSize} from '../../src/domain/photos';
import type {
  PhotoFiles,
  PhotoPick,
  PhotoPicker,
} from '../../src/services/photos';
import type {Bytes} from '../../src/services/sync';
import {Listeners} from './Listeners';

export class FakePhotoPicker implements PhotoPicker {
  nextPick: PhotoPick = {status: 'picked', uris: ['file:///picked/stage.heic']};

  async pick(): Promise<PhotoPick> {
    return this.nextPick;
  }
}

export const UNREADABLE_PHOTO = 'file:///picked/damaged.jpg';

export class FakePhotoFiles implements PhotoFiles {
  /** The address that each stored photo came from, by its id. It also serves as the photo's bytes. */
  readonly stored = new Map<string, string>();
  private readonly arrivals = new Listeners<string>();

  onArrival = this.arrivals.add;

  async store(photoId: string, sourceUri: string): Promise<void> {
    if (sourceUri === UNREADABLE_PHOTO) {
      throw new Error('Could not decode the image.');
    }
    this.stored.set(photoId, sourceUri);
  }

  uri(photoId: string, size: PhotoSize): string {
    return `file:///app/${photoPath(photoId, size)}`;
  }

  async has(photoId: string): Promise<boolean> {
    return this.stored.has(photoId);
  }

  async read(photoId: string): Promise<Bytes> {
    const source = this.stored.get(photoId);
    if (source === undefined) {
      throw new Error(`There is no photo ${photoId}.`);
    }
    return strToU8(source);
  }

  async write(photoId: string, jpeg: Bytes): Promise<void> {
    await this.store(photoId, strFromU8(jpeg));
    this.arrivals.notify(photoId);
  }

  async remove(photoId: string): Promise<void> {
    this.stored.delete(photoId);
  }

  async removeAll(): Promise<void> {
    this.stored.clear();
  }
}
