import type {PhotoSize} from '../domain/photos';
import type {Unsubscribe} from './device';
import type {Bytes} from './sync';

/** Cancelling picks nothing. The addresses are temporary: store each photo at once. */
export type PhotoPick = {status: 'picked'; uris: string[]} | {status: 'denied'};

export interface PhotoPicker {
  pick(limit: number): Promise<PhotoPick>;
}

export interface PhotoFiles {
  /** Re-encodes a picked image into the app's own folder at each size, which drops its location data, and removes the picker's copy. */
  store(photoId: string, sourceUri: string): Promise<void>;
  uri(photoId: string, size: PhotoSize): string;
  has(photoId: string): Promise<boolean>;
  /** The full-size JPEG. */
  read(photoId: string): Promise<Bytes>;
  /** Stores what `read` gave on another device, byte for byte, and makes the small size from it. */
  write(photoId: string, jpeg: Bytes): Promise<void>;
  /** Calls back after each `write`, since a photo can arrive long after its show. */
  onArrival(listener: (photoId: string) => void): Unsubscribe;
  /** Does nothing if the files are already gone. */
  remove(photoId: string): Promise<void>;
  removeAll(): Promise<void>;
}
