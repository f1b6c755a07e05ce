export const LOOP_SECONDS = 3;

export type Motion = 'pop' | 'spin';

const POPS_IN_A_LOOP = 2;
/** As shares of the time between pops. */
const POP_LENGTH = 0.42;
const STAGGER = 0.28;

/** Depends on `time` alone, so a video's frames match the preview. At 0 and 1 everything is at rest, as in the image. */
export function poseAt(
  motion: Motion,
  time: number,
  place: number,
): {scale: number; degrees: number} {
  'worklet';
  if (motion === 'spin') {
    return {scale: 1, degrees: 360 * time};
  }
  const progress =
    (((time * POPS_IN_A_LOOP) % 1) - place * STAGGER) / POP_LENGTH;
  if (progress <= 0 || progress >= 1) {
    return {scale: 1, degrees: 0};
  }
  const swell = Math.sin(Math.PI * progress);
  return {
    scale: 1 + 0.11 * swell,
    degrees: 7 * swell * Math.sin(3 * Math.PI * progress),
  };
}
