import type {PhotoSize} from '../domain/photos';

/** Cancelling picks nothing. The addresses are temporary: store each photo at once. */
export type PhotoPick = {status: 'picked'; uris: string[]} | {status: 'denied'};

export interface PhotoPicker {
  pick(limit: number): Promise<PhotoPick>;
}

export interface PhotoFiles {
  /** Re-encodes the image into the app's own folder at each size, which drops its location data. */
  store(photoId: string, sourceUri: string): Promise<void>;
  uri(photoId: string, size: PhotoSize): string;
  /** Does nothing if the files are already gone. */
  remove(photoId: string): Promise<void>;
}
