import {
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
} from '@dr.pogodin/react-native-fs';
import {noop} from 'es-toolkit/function';
import {File, Paths} from 'expo-file-system';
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
import {pathIn, removeIfThere} from './paths';

const FOLDER_PATH = `${DocumentDirectoryPath}/${PHOTO_FOLDER}`;

const arrivalListeners = new Set<(photoId: string) => void>();

export function pathOf(photoId: string, size: PhotoSize): string {
  return `${DocumentDirectoryPath}/${photoPath(photoId, size)}`;
}

function uriOf(photoId: string, size: PhotoSize): string {
  return encodeURI(`file://${pathOf(photoId, size)}`);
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
  return pathIn(uri);
}

async function storeSizes(
  photoId: string,
  sourceUri: string,
  sizes: readonly PhotoSize[],
): Promise<void> {
  await mkdir(FOLDER_PATH);
  const context = ImageManipulator.manipulate(sourceUri);
  const original = await context.renderAsync();
  try {
    for (const size of sizes) {
      await moveFile(await encode(original, size), pathOf(photoId, size));
    }
  } finally {
    // Left to the garbage collector, a run of decoded photos would exhaust the phone's memory.
    original.release();
    context.release();
  }
}

async function remove(photoId: string): Promise<void> {
  for (const path of PHOTO_SIZES.map(size => pathOf(photoId, size))) {
    await removeIfThere(path);
  }
}

export const photoFiles: PhotoFiles = {
  async store(photoId, sourceUri) {
    try {
      await storeSizes(photoId, sourceUri, PHOTO_SIZES);
    } finally {
      // The picker's copy still says where it was taken. One that will not go is no reason to lose the photo.
      await removeIfThere(pathIn(sourceUri)).catch(noop);
    }
  },

  uri: uriOf,
  has: photoId => exists(pathOf(photoId, 'full')),
  read: photoId => new File(uriOf(photoId, 'full')).bytes(),

  async write(photoId, jpeg) {
    const arrival = new File(Paths.cache, `${encodeURIComponent(photoId)}.jpg`);
    arrival.write(jpeg);
    // iOS will not move a file onto one that an interrupted attempt left.
    await remove(photoId);
    await storeSizes(photoId, arrival.uri, ['small']);
    // Last, so that `has` is true only of a photo that is all there.
    await moveFile(pathIn(arrival.uri), pathOf(photoId, 'full'));
    arrivalListeners.forEach(listener => listener(photoId));
  },

  onArrival(listener) {
    arrivalListeners.add(listener);
    return () => arrivalListeners.delete(listener);
  },

  remove,
  removeAll: () => removeIfThere(FOLDER_PATH),
};
