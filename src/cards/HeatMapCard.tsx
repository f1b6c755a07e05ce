import {maxBy, uniq} from 'es-toolkit/array';
import type {ReactNode} from 'react';
import {Path, Rect} from 'react-native-svg';
import {ALL_TIME, monthsOf, showsWithin, yearsOf} from '../domain/period';
import {textWidth} from './kit/fitText';
import {unitOf} from './kit/phrases';
import {Poster} from './kit/Poster';
import {At, box, repeat} from './kit/shapes';
import type {CardProps} from './kit/stage';
import {Label, Words} from './kit/Words';

const LIME = '#C4FF3D';
const GRID_HEIGHT = 204;
const SHADES = 4;

/** Every month of the diary as a bank of lights. */
export function HeatMapCard({
  facts: {months},
  format,
}: CardProps<'heatMap'>): ReactNode {
  const years = yearsOf(months);
  const cells = years.flatMap(year => monthsOf(year));
  const showsIn = (month: string): number => months[month] ?? 0;
  const busiest = maxBy(cells, showsIn) ?? '';
  // Brightness goes by rank, or one festival would leave every other month dim.
  const levels = uniq(cells.map(showsIn))
    .filter(Boolean)
    .sort((first, second) => first - second);
  // A young diary spreads each year over two rows, so that its lights stay large.
  const columns = years.length > 2 ? 12 : 6;
  const width = 276 / columns;
  const height = GRID_HEIGHT / (cells.length / columns);
  const gap = Math.min(3, height / 5);
  const yearsPerLabel = Math.ceil(12 / height);
  const facts = [
    ['Busiest month', format.month(busiest)],
    [
      'Months with a show',
      `${cells.filter(showsIn).length} of ${cells.length}`,
    ],
  ];
  const shows = showsWithin(months, ALL_TIME);
  return (
    <Poster paper="#0C0F0A" ink="#FFFFFF">
      <Path
        d={repeat(30, bar =>
          repeat(1 + ((bar * bar * 5 + bar) % 7), step =>
            box({x: 1 + bar * 12, y: 633 - step * 8, width: 10, height: 6}),
          ),
        )}
        fill="#26331A"
      />
      <Words
        text={format.count(years.length, 'year')}
        face="poster"
        left={28}
        y={112}
        size={52}
        ink={LIME}
      />
      <Words
        text="of loud"
        face="poster"
        left={28}
        y={164}
        size={52}
        ink={LIME}
      />
      {columns === 12 &&
        cells
          .slice(0, 12)
          .map((month, index) => (
            <Words
              key={month}
              text={format.monthInitial(month)}
              x={57 + (index + 0.5) * width}
              y={206}
              width={20}
              size={9}
              ink="#A5B096"
            />
          ))}
      {cells.map((month, index) => (
        <At
          key={month}
          x={58 + (index % columns) * width}
          y={216 + Math.floor(index / columns) * height}>
          <Rect
            width={width - 3}
            height={height - gap}
            rx={gap + 1}
            fill={LIME}
            opacity={
              showsIn(month) > 0
                ? 0.25 +
                  0.75 *
                    Math.min(
                      1,
                      (levels.indexOf(showsIn(month)) + 1) /
                        Math.min(SHADES, levels.length),
                    )
                : 0.09
            }
          />
          {index % (12 * yearsPerLabel) === 0 && (
            <Words
              text={`’${month.slice(2, 4)}`}
              left={-30}
              y={height / 2}
              size={11}
            />
          )}
          {columns === 6 && (
            <Label
              text={format.monthName((index % 12) + 1)}
              x={21}
              y={height / 2}
              width={38}
              ink={showsIn(month) > 0 ? '#0C0F0A' : '#A5B096'}
            />
          )}
        </At>
      ))}
      {facts.map(([name, value], index) => (
        <At key={name} y={438 + index * 19}>
          <Words text={name} caps left={28} y={0} size={12} />
          <Words text={value} caps right={331} y={0} width={160} size={12} />
        </At>
      ))}
      <Words
        text={format.number(shows)}
        face="poster"
        left={28}
        y={502}
        size={58}
      />
      <Words
        text={unitOf(shows, 'show')}
        face="poster"
        left={38 + 58 * textWidth(format.number(shows), 'poster')}
        y={516}
        size={26}
        ink={LIME}
      />
    </Poster>
  );
}
