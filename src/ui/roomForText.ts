import {useWindowDimensions} from 'react-native';

const NARROW_BELOW = 360;
const CRAMPED_BELOW = 250;

/** The width of a phone that fits as many letters on a line at the usual text size. */
function useWidthForText(): number {
  const {width, fontScale} = useWindowDimensions();
  return width / Math.max(1, fontScale);
}

/** True on the smallest phones and with large text, where pictures give way to words. */
export function useIsNarrow(): boolean {
  return useWidthForText() < NARROW_BELOW;
}

/** True with text so large that a name needs a whole line, with nothing beside it. */
export function useIsCramped(): boolean {
  return useWidthForText() < CRAMPED_BELOW;
}
