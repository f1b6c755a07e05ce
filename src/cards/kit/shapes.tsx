import {range} from 'es-toolkit/math';
import {useId, type ReactNode} from 'react';
import {Defs, G, LinearGradient, Path, Stop} from 'react-native-svg';
import {CARD, type Frame} from './stage';

/** Draws its children with this point as their origin. */
export function At({
  x = 0,
  y = 0,
  children,
}: {
  x?: number;
  y?: number;
  children: ReactNode;
}): ReactNode {
  return <G transform={`translate(${x} ${y})`}>{children}</G>;
}

/** "x y" for a point on a circle. A turn of 0 is straight up, and 1 is once round. */
export function pointAt(
  x: number,
  y: number,
  radius: number,
  turn: number,
): string {
  const angle = 2 * Math.PI * turn;
  return `${(x + radius * Math.sin(angle)).toFixed(1)} ${(y - radius * Math.cos(angle)).toFixed(1)}`;
}

/** Many shapes as one path, which a phone draws much faster than many elements. */
export function repeat(
  count: number,
  shape: (index: number) => string,
): string {
  return range(count).map(shape).join('');
}

export function disc(x: number, y: number, radius: number): string {
  return `M${x - radius} ${y}a${radius} ${radius} 0 1 0 ${2 * radius} 0a${radius} ${radius} 0 1 0 ${-2 * radius} 0z`;
}

export function box({x, y, width, height}: Frame, radius: number = 0): string {
  const corner = (right: number, down: number): string =>
    radius > 0
      ? `a${radius} ${radius} 0 0 1 ${right * radius} ${down * radius}`
      : '';
  const across = width - 2 * radius;
  const along = height - 2 * radius;
  return `M${x + radius} ${y}h${across}${corner(1, 1)}v${along}${corner(-1, 1)}h${-across}${corner(-1, -1)}v${-along}${corner(1, -1)}z`;
}

export function star(
  x: number,
  y: number,
  outer: number,
  inner: number = outer * 0.42,
  points: number = 5,
): string {
  return `M${range(2 * points)
    .map(index =>
      pointAt(x, y, index % 2 ? inner : outer, index / (2 * points)),
    )
    .join('L')}z`;
}

/** Wedges that fan out from a point, with gaps as wide as themselves. */
export function rays(
  x: number,
  y: number,
  radius: number,
  count: number,
): string {
  return repeat(
    count,
    index =>
      `M${x} ${y}L${pointAt(x, y, radius, (index - 0.25) / count)}L${pointAt(x, y, radius, (index + 0.25) / count)}z`,
  );
}

interface WashProps {
  colors: string[];
  /** One for each colour. */
  opacities?: number[];
  /** The whole card, unless given. */
  shape?: string;
  isSlanted?: boolean;
}

/** A shape filled with a gradient, from the top down. */
export function Wash({
  colors,
  opacities = [],
  shape = box(CARD),
  isSlanted = false,
}: WashProps): ReactNode {
  const id = useId();
  return (
    <>
      <Defs>
        <LinearGradient id={id} x1="0" y1="0" x2={isSlanted ? '1' : '0'} y2="1">
          {colors.map((color, index) => (
            <Stop
              key={index}
              offset={index / (colors.length - 1)}
              stopColor={color}
              stopOpacity={opacities[index] ?? 1}
            />
          ))}
        </LinearGradient>
      </Defs>
      <Path d={shape} fill={`url(#${id})`} />
    </>
  );
}

/** Darkens a photo by these amounts, from the top down, so that white words read on it. */
export function Shade({opacities}: {opacities: number[]}): ReactNode {
  return <Wash colors={opacities.map(() => '#07070C')} opacities={opacities} />;
}

/** Decoration: it encodes nothing. */
export function Barcode({ink, ...frame}: Frame & {ink: string}): ReactNode {
  const bars = Math.floor(frame.width / 4.4);
  return (
    <Path
      fill={ink}
      d={repeat(bars, bar =>
        box({
          ...frame,
          x: frame.x + (bar * frame.width) / bars,
          width: 0.9 + ((bar * bar * 7 + bar) % 11) / 4,
        }),
      )}
    />
  );
}

/** A centred row of five stars. An unrated show has none. */
export function Rating({
  rating,
  x,
  y,
  ink,
}: {
  rating: number | null;
  x: number;
  y: number;
  ink: string;
}): ReactNode {
  const stars = (count: number): string =>
    repeat(count, index => star(x + (index - 2) * 14, y, 6));
  return (
    rating !== null && (
      <>
        <Path d={stars(5)} fill="none" stroke={ink} strokeWidth={0.7} />
        <Path d={stars(rating)} fill={ink} />
      </>
    )
  );
}
