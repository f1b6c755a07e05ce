import type {ReactNode} from 'react';
import {G, Path, Rect} from 'react-native-svg';
import {periodLabel} from '../domain/period';
import {joinKnown} from '../domain/words';
import {PhotoWindow} from './kit/PhotoWindow';
import {Layer, Poster} from './kit/Poster';
import {disc, repeat} from './kit/shapes';
import type {CardProps} from './kit/stage';
import {Label, Words} from './kit/Words';

const INK = '#17130F';

type Print = [
  x: number,
  y: number,
  width: number,
  height: number,
  degrees: number,
];

/** For one photo, for two, and so on. */
const LAYOUTS: Print[][] = [
  [[36, 120, 288, 370, -3]],
  [
    [24, 120, 250, 200, -4],
    [86, 310, 250, 190, 4],
  ],
  [
    [28, 116, 300, 196, -3],
    [18, 318, 158, 180, 3],
    [186, 306, 156, 186, -4],
  ],
  [
    [18, 118, 186, 196, -4],
    [204, 104, 140, 180, 5],
    [20, 328, 140, 170, 4],
    [162, 300, 180, 192, -3],
  ],
  [
    [16, 116, 196, 170, -4],
    [212, 92, 134, 160, 5],
    [14, 298, 140, 196, 3],
    [164, 258, 180, 122, -3],
    [162, 388, 180, 116, 4],
  ],
];

/** Prints in a scrapbook. */
export function CollageCard({
  facts: {period, shows},
  photos,
  format,
}: CardProps<'collage'>): ReactNode {
  const prints = LAYOUTS[Math.min(photos.length, LAYOUTS.length) - 1] ?? [];
  const under = (
    <>
      <Layer>
        <Path
          d="M0 0H360V40L300 62L250 44L180 70L110 48L50 72L0 54z"
          fill="#FF4F2E"
        />
        <Path
          d={repeat(90, dot =>
            disc(
              (dot % 18) * 21 + (Math.floor(dot / 18) % 2) * 10,
              582 + Math.floor(dot / 18) * 14,
              1.5 + Math.floor(dot / 18) * 1.2,
            ),
          )}
          fill={INK}
        />
      </Layer>
      {prints.map(([x, y, width, height, degrees], index) => (
        <PhotoWindow
          key={index}
          photo={photos[index]}
          frame={{x, y, width, height}}
          degrees={degrees}
          hasBorder
        />
      ))}
    </>
  );
  return (
    <Poster paper="#D8BC92" ink={INK} under={under}>
      <G transform="rotate(-5 130 116)">
        <Rect x={20} y={92} width={216} height={52} fill={INK} />
        <Words
          text="I was there"
          face="poster"
          x={128}
          y={118}
          width={196}
          size={40}
          ink="#FFFFFF"
        />
      </G>
      <G transform="rotate(-2 180 512)">
        <Rect x={50} y={496} width={260} height={32} fill="#FFE14A" />
        <Label
          text={joinKnown([
            periodLabel(period, format),
            format.count(shows, 'show'),
          ])}
          y={512}
          width={240}
          size={14}
        />
      </G>
    </Poster>
  );
}
