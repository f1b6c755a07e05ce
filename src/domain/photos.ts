export const PHOTO_SIZES = ['full', 'small'] as const;
export type PhotoSize = (typeof PHOTO_SIZES)[number];

export const PHOTO_FOLDER = 'photos';

const LONGEST_SIDE: Record<PhotoSize, number> = {full: 2560, small: 400};

/** Relative to the app's own folder, which iOS moves on every update. */
export function photoPath(photoId: string, size: PhotoSize): string {
  return `${PHOTO_FOLDER}/${encodeURIComponent(photoId)}-${size}.jpg`;
}

interface Dimensions {
  width: number;
  height: number;
}

/** The dimensions at which a photo is stored. It is never enlarged. */
export function storedDimensions(
  {width, height}: Dimensions,
  size: PhotoSize,
): Dimensions {
  const scale = Math.min(1, LONGEST_SIDE[size] / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}
