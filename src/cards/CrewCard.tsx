import type {ReactNode} from 'react';
import {G, Path, Rect} from 'react-native-svg';
import {periodLabel} from '../domain/period';
import {inTurn} from './kit/phrases';
import {Poster} from './kit/Poster';
import {box, disc, repeat} from './kit/shapes';
import type {CardProps} from './kit/stage';
import {Label, Words} from './kit/Words';

const STICKERS = [
  '#E0312B',
  '#1F6FE0',
  '#0E8A55',
  '#8A3FD6',
  '#D4570A',
] as const;

type Sticker = [x: number, y: number, scale: number, degrees: number];

/** For one companion, for two, and so on. */
const LAYOUTS: Sticker[][] = [
  [[180, 350, 1.7, -6]],
  [
    [170, 276, 1.45, -5],
    [194, 446, 1.3, 4],
  ],
  [
    [180, 290, 1.6, -4],
    [104, 450, 0.88, -5],
    [258, 456, 0.88, 5],
  ],
  [
    [164, 262, 1.25, -4],
    [104, 384, 0.86, 3],
    [258, 376, 0.86, -5],
    [190, 478, 0.86, 4],
  ],
  [
    [180, 262, 1.25, -3],
    [104, 382, 0.85, 4],
    [257, 380, 0.85, -4],
    [104, 480, 0.85, -3],
    [257, 478, 0.85, 4],
  ],
];

/** Name stickers on a flight case. */
export function CrewCard({
  facts: {period, rows},
  format,
  hidesNames,
}: CardProps<'crew'>): ReactNode {
  return (
    <Poster paper="#1A1B20" ink="#FFFFFF">
      <Path
        d={repeat(64, line => `M0 ${line * 16 - 360}l360 360m0 -360l-360 360`)}
        stroke="#FFFFFF0D"
      />
      <Rect
        width={360}
        height={640}
        fill="none"
        stroke="#B9BDC6"
        strokeWidth={30}
      />
      <Path
        d={
          disc(0, 0, 54) +
          disc(360, 0, 54) +
          disc(0, 640, 54) +
          disc(360, 640, 54) +
          box({x: 128, y: 576, width: 104, height: 64}, 8)
        }
        fill="#DFE2E8"
        stroke="#7D828D"
        strokeWidth={2}
      />
      <Path
        d={
          repeat(
            9,
            rivet =>
              disc(7, 80 + rivet * 60, 3) + disc(353, 80 + rivet * 60, 3),
          ) + box({x: 146, y: 594, width: 68, height: 14}, 7)
        }
        fill="#5C606A"
      />
      <Words text="My crew" face="poster" y={122} size={76} tracking={0.04} />
      <Path d="M30 122H330" stroke="#1A1B20" strokeWidth={3} />
      <Label
        text={`Handle with care · ${periodLabel(period, format)}`}
        y={172}
        ink="#FFD23F"
      />
      {rows.map(({id, name, count}, index) => {
        const [x, y, scale, degrees] = LAYOUTS[rows.length - 1]?.[index] ?? [];
        return (
          <G
            key={id}
            transform={`translate(${x} ${y}) rotate(${degrees}) scale(${scale})`}>
            <Rect
              x={-85}
              y={-52}
              width={170}
              height={104}
              rx={10}
              fill={inTurn(STICKERS, index)}
            />
            <Words
              text="Hello"
              face="poster"
              x={0}
              y={-39}
              size={17}
              tracking={0.1}
            />
            <Label text="my name is" x={0} y={-25} size={7} />
            <Rect x={-85} y={-18} width={170} height={48} fill="#FFFDF8" />
            <Words
              text={hidesNames ? `Friend no. ${index + 1}` : name}
              face="serifItalic"
              x={0}
              y={5}
              width={154}
              height={42}
              size={34}
              ink="#16161A"
            />
            <Label
              text={`${format.count(count, 'night')} out`}
              x={0}
              y={41}
              width={154}
              size={11}
            />
          </G>
        );
      })}
    </Poster>
  );
}
