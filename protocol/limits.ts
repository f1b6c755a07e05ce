const MEGABYTE = 1024 * 1024;

export const MAX_PAGE_RECORDS = 500;
export const MAX_PAGE_BYTES = MEGABYTE;
export const MAX_PHOTO_BYTES = 15 * MEGABYTE;

/** Photos stop short of the quota, so that the edit which removes some of them can still be pushed. */
export const PHOTO_SHARE_OF_QUOTA = 0.95;
