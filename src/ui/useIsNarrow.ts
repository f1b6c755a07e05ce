import {useWindowDimensions} from 'react-native';

const NARROW_BELOW = 360;

/** True on the smallest phones, where pictures give way to words. */
export function useIsNarrow(): boolean {
  return useWindowDimensions().width < NARROW_BELOW;
}
