import {range} from 'es-toolkit/math';
import {useId, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import Svg, {Defs, LinearGradient, Path, Rect, Stop} from 'react-native-svg';
import {PALETTES, type Gradient} from '../theme/colors';

const BEAMS = [
  'M20 -4L140 300H225Z',
  'M135 -4L10 300H85Z',
  'M165 -4L270 300H335Z',
  'M325 -4L165 300H240Z',
  'M372 -4L365 300H430Z',
];

// Uneven steps keep the heads and arms from looking like a pattern.
const HEADS = range(30)
  .map(
    index =>
      `M${index * 14 - 8} ${279 + ((index * 7) % 11)}a8 8 0 1 1 16 0v30h-16z`,
  )
  .join('');
const ARMS = range(11)
  .map(
    index =>
      `M${index * 38 + ((index * 13) % 17)} 285l${((index * 5) % 13) - 6} ${-24 - ((index * 7) % 12)}`,
  )
  .join('');

/** Spotlights over a crowd. It fills its parent, and stands in where there is no photo. */
export function StageArt({lights: [from, to]}: {lights: Gradient}): ReactNode {
  const id = useId();
  const {page: crowd, text: beam} = PALETTES.dark;
  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox="0 0 400 300"
      preserveAspectRatio="xMidYMax slice"
      style={StyleSheet.absoluteFill}>
      <Defs>
        <LinearGradient id={`${id}wash`} x1="0.1" y1="0" x2="0.7" y2="1">
          <Stop offset="0" stopColor={from} />
          <Stop offset="1" stopColor={to} />
        </LinearGradient>
        <LinearGradient id={`${id}beam`} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={beam} stopOpacity={0.42} />
          <Stop offset="1" stopColor={beam} stopOpacity={0.03} />
        </LinearGradient>
      </Defs>
      <Rect width={400} height={300} fill={`url(#${id}wash)`} />
      {BEAMS.map(shape => (
        <Path key={shape} d={shape} fill={`url(#${id}beam)`} />
      ))}
      <Path d={ARMS} stroke={crowd} strokeWidth={5} strokeLinecap="round" />
      <Path d={HEADS} fill={crowd} />
    </Svg>
  );
}
