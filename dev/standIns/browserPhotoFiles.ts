import {del, entries, set} from 'idb-keyval';
import {
  PHOTO_FOLDER,
  PHOTO_SIZES,
  photoPath,
  storedDimensions,
} from '../../src/domain/photos';
import type {PhotoFiles} from '../../src/services/photos';

/** Photos as JPEG blobs in IndexedDB. */
export async function openBrowserPhotoFiles(): Promise<PhotoFiles> {
  const stored = (await entries<string, Blob>()).filter(([path]) =>
    path.startsWith(PHOTO_FOLDER),
  );
  const urls = new Map(
    stored.map(([path, blob]) => [path, URL.createObjectURL(blob)]),
  );

  return {
    async store(photoId, sourceUri) {
      const image = new Image();
      image.src = sourceUri;
      await image.decode();

      for (const size of PHOTO_SIZES) {
        const {width, height} = storedDimensions(image, size);
        const canvas = new OffscreenCanvas(width, height);
        canvas.getContext('2d')?.drawImage(image, 0, 0, width, height);
        const blob = await canvas.convertToBlob({
          type: 'image/jpeg',
          quality: 0.85,
        });
        await set(photoPath(photoId, size), blob);
        urls.set(photoPath(photoId, size), URL.createObjectURL(blob));
      }
    },

    uri: (photoId, size) =>
      urls.get(photoPath(photoId, size)) ?? photoPath(photoId, size),

    async remove(photoId) {
      for (const size of PHOTO_SIZES) {
        await del(photoPath(photoId, size));
        urls.delete(photoPath(photoId, size));
      }
    },
  };
}
