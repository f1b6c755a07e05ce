import type {ReactNode} from 'react';
import {G, Path, Rect} from 'react-native-svg';
import {periodLabel} from '../domain/period';
import {inTurn, unitOf} from './kit/phrases';
import {Poster} from './kit/Poster';
import {box, disc, repeat} from './kit/shapes';
import type {CardProps} from './kit/stage';
import {Label, Words} from './kit/Words';

const INKS = ['#B5262E', '#1F4E9E', '#17694A', '#6B2F94', '#A8480F'] as const;
const COVER = '#5A1626';
const GOLD = '#E8C77A';

/** An outer and an inner border for each shape of stamp. */
const BORDERS = [
  [
    box({x: -66, y: -40, width: 132, height: 80}, 8),
    box({x: -62, y: -36, width: 124, height: 72}, 5),
  ],
  [
    box({x: -68, y: -41, width: 136, height: 82}, 41),
    box({x: -64, y: -37, width: 128, height: 74}, 37),
  ],
  ['M-50 -40H50L70 0L50 40H-50L-70 0z', 'M-47 -36H47L65 0L47 36H-47L-65 0z'],
] as const;

/** The stamps zigzag down the page. These are for one stamp, for two, and so on. */
const LAYOUTS = [
  {scale: 2, sway: 0},
  {scale: 1.56, sway: 30},
  {scale: 1.16, sway: 60},
  {scale: 1.06, sway: 74},
  {scale: 1.02, sway: 76},
  {scale: 0.96, sway: 76},
];
const FULL_PAGE = {scale: 0.76, sway: 72};

/** A passport page, with a stamp for each country. */
export function PassportCard({
  facts: {period, rows, totals},
  format,
}: CardProps<'passport'>): ReactNode {
  const {scale, sway} = LAYOUTS[rows.length - 1] ?? FULL_PAGE;
  const step = (310 - 96 * scale) / Math.max(1, rows.length - 1);
  const code = `${totals.countries}<${unitOf(totals.countries, 'country', 'countries')}<<${totals.cities}<${unitOf(totals.cities, 'city', 'cities')}<<${totals.shows}<${unitOf(totals.shows, 'show')}`;
  return (
    <Poster paper={COVER} ink="#2A2420" markInk={GOLD}>
      <Path
        d={`${disc(180, 42, 20)}M160 42h40M180 22q-18 20 0 40q18 -20 0 -40M40 590h280M40 595h280`}
        fill="none"
        stroke={GOLD}
        strokeWidth={1.3}
      />
      <Rect x={20} y={80} width={320} height={452} rx={16} fill="#F3ECD9" />
      <Path
        d={repeat(
          31,
          wave =>
            `M20 ${170 + wave * 10}q20 -12 40 0${repeat(7, () => 't40 0')}`,
        )}
        fill="none"
        stroke="#7FB0A544"
        strokeWidth={0.7}
      />
      <Words text="Gig passport" face="serif" y={112} size={38} ink={COVER} />
      <Label
        text={`${format.count(totals.countries, 'country', 'countries')} · ${periodLabel(period, format)}`}
        y={147}
      />
      {rows.map(({id, name, count}, index) => {
        const x = 180 + (index % 2 ? sway : -sway);
        const y = 323 + (index - (rows.length - 1) / 2) * step;
        const ink = inTurn(INKS, index);
        const [outer, inner] = inTurn<readonly string[]>(BORDERS, index);
        return (
          <G
            key={id}
            opacity={0.9}
            transform={`translate(${x} ${y}) rotate(${inTurn([-7, 6, 4, -8, -3], index)}) scale(${scale})`}>
            <Path d={outer} fill="none" stroke={ink} strokeWidth={2.6} />
            <Path
              d={inner}
              fill="none"
              stroke={ink}
              strokeWidth={0.8}
              strokeDasharray={index % 2 ? '2 2' : undefined}
            />
            <Label text={`Admitted · ${id}`} x={0} y={-25} size={7} ink={ink} />
            <Words
              text={name}
              face={index % 2 ? 'serif' : 'poster'}
              caps
              x={0}
              y={0}
              width={108}
              height={34}
              size={25}
              ink={ink}
            />
            <Label
              text={format.count(count, 'show')}
              x={0}
              y={25}
              width={84}
              size={9}
              ink={ink}
            />
          </G>
        );
      })}
      {['P<LOUD<YEARS<<MUSIC<FAN', code].map((text, index) => (
        <Words
          key={index}
          text={text.padEnd(40, '<')}
          caps
          y={498 + index * 16}
          width={292}
          size={12}
        />
      ))}
    </Poster>
  );
}
