import {sum} from 'es-toolkit/math';
import type {ReactNode} from 'react';
import {Circle, Path, Rect} from 'react-native-svg';
import {periodLabel} from '../domain/period';
import {inTurn} from './kit/phrases';
import {Poster} from './kit/Poster';
import {At, repeat, star} from './kit/shapes';
import type {CardProps} from './kit/stage';
import {Label, Words} from './kit/Words';

const INK = '#14110F';
const BANDS = ['#FF4D2E', '#FF9EC4', '#FFD23F', '#56D6B0', '#8FB4FF'] as const;
const WEIGHTS = [1.9, 1.35, 1.1, 0.95, 0.85];

/** A letterpress bill: the more often seen, the larger the type. */
export function TopArtistsCard({
  facts: {period, rows},
  format,
}: CardProps<'topArtists'>): ReactNode {
  const artists = rows.slice(0, WEIGHTS.length);
  const edgeOf = (index: number): number =>
    176 +
    (354 * sum(WEIGHTS.slice(0, index))) /
      sum(WEIGHTS.slice(0, artists.length));
  return (
    <Poster paper={INK} ink={INK} markInk="#FFF6E5">
      <Path
        d={repeat(
          7,
          index =>
            star(48 + index * 44, 52, 10) + star(48 + index * 44, 596, 10),
        )}
        fill="#FFF6E5"
      />
      <Words
        text="My headliners"
        face="serifItalic"
        y={114}
        size={50}
        ink="#FFF6E5"
      />
      <Label
        text={`Most seen · ${periodLabel(period, format)}`}
        y={156}
        ink="#FFF6E5"
      />
      {artists.map(({id, name, count}, index) => {
        const height = edgeOf(index + 1) - edgeOf(index) - 4;
        return (
          <At key={id} y={edgeOf(index) + height / 2}>
            <Rect
              y={-height / 2}
              width={360}
              height={height}
              fill={inTurn(BANDS, index)}
            />
            <Words
              text={String(index + 1)}
              face="serifItalic"
              x={26}
              y={0}
              size={26}
            />
            <Words
              text={name}
              face="poster"
              left={48}
              y={0}
              width={236}
              height={height - 8}
              size={Math.min(96, height * 0.64)}
            />
            <Circle cx={318} cy={0} r={20} fill={INK} />
            <Words
              text={`${format.number(count)}×`}
              face="poster"
              x={318}
              y={0}
              width={30}
              size={18}
              ink={inTurn(BANDS, index)}
            />
          </At>
        );
      })}
    </Poster>
  );
}
