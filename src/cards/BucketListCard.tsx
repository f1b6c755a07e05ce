import {sortBy, partition} from 'es-toolkit/array';
import {range} from 'es-toolkit/math';
import type {ReactNode} from 'react';
import {Circle, Path, Rect} from 'react-native-svg';
import {Badges} from './kit/Badges';
import {inTurn} from './kit/phrases';
import {Poster} from './kit/Poster';
import {At, disc, repeat, star} from './kit/shapes';
import type {CardProps} from './kit/stage';
import {Words} from './kit/Words';

const INK = '#1D1648';
const DAUB = '#FF5FA2';
const BALLS = ['#FF5FA2', '#FFD23F', '#56D6B0', '#FF8A4D', '#8FB4FF'] as const;
const MOST_SQUARES = 12;

/** A bingo card, daubed where a wish came true. */
export function BucketListCard({
  facts: {items},
  format,
}: CardProps<'bucketList'>): ReactNode {
  const [done, open] = partition(items, item => item.done);
  const shownDone = done.slice(
    0,
    Math.max(MOST_SQUARES / 2, MOST_SQUARES - open.length),
  );
  const squares = sortBy([...shownDone, ...open].slice(0, MOST_SQUARES), [
    'label',
  ]);
  const columns = squares.length > 6 ? 3 : 2;
  const rows = Math.max(2, Math.ceil(squares.length / columns));
  const width = 288 / columns;
  const height = 300 / rows;
  return (
    <Poster
      paper="#5A3BD8"
      ink={INK}
      markInk="#FFFFFF"
      over={
        <Badges
          badges={[
            {
              kind: 'bucketList',
              label: `${format.number(done.length)} of ${format.number(items.length)} ticked off`,
            },
          ]}
          y={518}
        />
      }>
      <Path
        d={repeat(28, index =>
          disc(
            (index % 4) * 110 + (Math.floor(index / 4) % 2) * 55 - 10,
            Math.floor(index / 4) * 98 + 24,
            26,
          ),
        )}
        fill="#6A4DE4"
      />
      <Rect x={24} y={80} width={312} height={438} rx={14} fill="#FFF9EC" />
      <Words text="My bucket list" face="serifItalic" y={108} size={34} />
      {Array.from('BINGO', (letter, index) => (
        <At key={letter} x={64 + index * 58} y={162}>
          <Circle
            r={26}
            fill={inTurn(BALLS, index)}
            stroke={INK}
            strokeWidth={2}
          />
          <Circle r={17} fill="#FFF9EC" />
          <Words text={letter} face="poster" x={0} y={0} size={23} />
        </At>
      ))}
      {range(rows * columns).map(index => {
        const item = squares[index];
        const radius = Math.min(width, height) / 2 - 4;
        return (
          <At
            key={index}
            x={36 + ((index % columns) + 0.5) * width}
            y={198 + (Math.floor(index / columns) + 0.5) * height}>
            <Rect
              x={-width / 2}
              y={-height / 2}
              width={width}
              height={height}
              fill="none"
              stroke={INK}
              strokeWidth={2}
            />
            {item?.done &&
              [-2, 3].map(slip => (
                <Circle
                  key={slip}
                  cx={slip}
                  cy={slip / 3}
                  r={radius}
                  fill={DAUB}
                  opacity={0.5}
                />
              ))}
            {item ? (
              <Words
                text={item.label}
                face="poster"
                x={0}
                y={0}
                width={width - 12}
                height={height - 14}
                size={columns > 2 ? 18 : 36}
              />
            ) : (
              <Path
                d={star(0, 2, radius * 0.7)}
                fill="#FFD23F"
                stroke={INK}
                strokeWidth={2}
              />
            )}
          </At>
        );
      })}
    </Poster>
  );
}
