import {del, delMany, entries, get, set} from 'idb-keyval';
import {
  PHOTO_FOLDER,
  PHOTO_SIZES,
  photoPath,
  storedDimensions,
  type PhotoSize,
} from '../../src/domain/photos';
import type {PhotoFiles} from '../../src/services/photos';
import {Listeners} from '../../test/fakes/Listeners';

async function encode(sourceUri: string, size: PhotoSize): Promise<Blob> {
  const image = new Image();
  image.src = sourceUri;
  await image.decode();

  const {width, height} = storedDimensions(image, size);
  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext('2d')?.drawImage(image, 0, 0, width, height);
  return canvas.convertToBlob({type: 'image/jpeg', quality: 0.85});
}

/** Photos as JPEG blobs in IndexedDB. */
export async function openBrowserPhotoFiles(): Promise<PhotoFiles> {
  const stored = (await entries<string, Blob>()).filter(([path]) =>
    path.startsWith(PHOTO_FOLDER),
  );
  const urls = new Map(
    stored.map(([path, blob]) => [path, URL.createObjectURL(blob)]),
  );

  const arrivals = new Listeners<string>();

  const keep = async (path: string, blob: Blob): Promise<void> => {
    await set(path, blob);
    urls.set(path, URL.createObjectURL(blob));
  };

  return {
    async store(photoId, sourceUri) {
      for (const size of PHOTO_SIZES) {
        await keep(photoPath(photoId, size), await encode(sourceUri, size));
      }
    },

    has: async photoId => urls.has(photoPath(photoId, 'full')),

    async read(photoId) {
      const blob = await get<Blob>(photoPath(photoId, 'full'));
      if (!blob) {
        throw new Error(`There is no photo ${photoId}.`);
      }
      return new Uint8Array(await blob.arrayBuffer());
    },

    async write(photoId, jpeg) {
      const full = new Blob([jpeg], {type: 'image/jpeg'});
      const small = await encode(URL.createObjectURL(full), 'small');
      await keep(photoPath(photoId, 'small'), small);
      await keep(photoPath(photoId, 'full'), full);
      arrivals.notify(photoId);
    },

    onArrival: arrivals.add,

    uri: (photoId, size) =>
      urls.get(photoPath(photoId, size)) ?? photoPath(photoId, size),

    async remove(photoId) {
      for (const size of PHOTO_SIZES) {
        await del(photoPath(photoId, size));
        urls.delete(photoPath(photoId, size));
      }
    },

    async removeAll() {
      await delMany([...urls.keys()]);
      urls.clear();
    },
  };
}
