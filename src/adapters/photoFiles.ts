import {
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
  unlink,
} from '@dr.pogodin/react-native-fs';
import {
  ImageManipulator,
  SaveFormat,
  type ImageRef,
} from 'expo-image-manipulator';
import {
  PHOTO_FOLDER,
  PHOTO_SIZES,
  photoPath,
  storedDimensions,
  type PhotoSize,
} from '../domain/photos';
import type {PhotoFiles} from '../services/photos';

function pathOf(photoId: string, size: PhotoSize): string {
  return `${DocumentDirectoryPath}/${photoPath(photoId, size)}`;
}

/** Writes a JPEG from the pixels alone, so no metadata comes along, and gives its temporary path. */
async function encode(image: ImageRef, size: PhotoSize): Promise<string> {
  const context = ImageManipulator.manipulate(image).resize(
    storedDimensions(image, size),
  );
  const resized = await context.renderAsync();
  const {uri} = await resized.saveAsync({
    format: SaveFormat.JPEG,
    compress: 0.85,
  });
  resized.release();
  context.release();
  return decodeURIComponent(new URL(uri).pathname);
}

export const photoFiles: PhotoFiles = {
  async store(photoId, sourceUri) {
    await mkdir(`${DocumentDirectoryPath}/${PHOTO_FOLDER}`);
    const context = ImageManipulator.manipulate(sourceUri);
    const original = await context.renderAsync();
    try {
      for (const size of PHOTO_SIZES) {
        await moveFile(await encode(original, size), pathOf(photoId, size));
      }
    } finally {
      // Left to the garbage collector, a run of decoded photos would exhaust the phone's memory.
      original.release();
      context.release();
    }
  },

  uri: (photoId, size) => encodeURI(`file://${pathOf(photoId, size)}`),

  async remove(photoId) {
    for (const path of PHOTO_SIZES.map(size => pathOf(photoId, size))) {
      if (await exists(path)) {
        await unlink(path);
      }
    }
  },
};
