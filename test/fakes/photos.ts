import {photoPath, type PhotoSize} from '../../src/domain/photos';
import type {
  PhotoFiles,
  PhotoPick,
  PhotoPicker,
} from '../../src/services/photos';

export class FakePhotoPicker implements PhotoPicker {
  nextPick: PhotoPick = {status: 'picked', uris: ['file:///picked/stage.heic']};

  async pick(): Promise<PhotoPick> {
    return this.nextPick;
  }
}

export const UNREADABLE_PHOTO = 'file:///picked/damaged.jpg';

export class FakePhotoFiles implements PhotoFiles {
  /** The address that each stored photo came from, by its id. */
  readonly stored = new Map<string, string>();

  async store(photoId: string, sourceUri: string): Promise<void> {
    if (sourceUri === UNREADABLE_PHOTO) {
      throw new Error('Could not decode the image.');
    }
    this.stored.set(photoId, sourceUri);
  }

  uri(photoId: string, size: PhotoSize): string {
    return `file:///app/${photoPath(photoId, size)}`;
  }

  async remove(photoId: string): Promise<void> {
    this.stored.delete(photoId);
  }
}
