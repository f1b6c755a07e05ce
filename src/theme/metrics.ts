export const space = {
  xs: 4,
  sm: 8,
  md: 12,
  card: 16,
  gutter: 20,
  group: 24,
} as const;

export const radius = {thumbnail: 12, card: 16, chip: 20, sheet: 24} as const;

/** A header is this tall whichever buttons it holds, so that titles stay put between screens. */
export const HEADER_HEIGHT = 68;

/** The least height and width of anything that can be tapped. */
export const TAP_SIZE = 44;
