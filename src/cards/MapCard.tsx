import {useMemo, type ReactNode} from 'react';
import {G, Path, Rect} from 'react-native-svg';
import {periodLabel} from '../domain/period';
import {listInWords} from '../domain/words';
import {routeMapOf, type Spot} from './kit/routeMap';
import {unitOf} from './kit/phrases';
import {Poster} from './kit/Poster';
import {At, disc, repeat, Wash} from './kit/shapes';
import type {CardProps} from './kit/stage';
import {Label, Words} from './kit/Words';

const SEA = '#0A1F3C';
const CORAL = '#FF6F59';
const CREAM = '#FFF3DC';

/** An airline's route map, from the venue most visited to all the others. */
export function MapCard({
  facts: {period, pins, totals},
  format,
}: CardProps<'map'>): ReactNode {
  const {land, spots, tags, beyond} = useMemo(() => routeMapOf(pins), [pins]);
  const [home] = spots;
  const radiusOf = ({visits}: Spot): number =>
    2.5 + 4 * Math.sqrt(visits / (home?.visits ?? 1));
  const figures = [
    {count: totals.venues, unit: unitOf(totals.venues, 'venue')},
    {count: totals.cities, unit: unitOf(totals.cities, 'city', 'cities')},
    {
      count: totals.countries,
      unit: unitOf(totals.countries, 'country', 'countries'),
    },
  ].filter(figure => figure.count > 0);
  return (
    <Poster paper={SEA} ink={CREAM}>
      <Path
        d={repeat(16, line => `M0 ${line * 40}h360M${line * 40 + 20} 0v640`)}
        stroke="#FFFFFF12"
      />
      <Path d={land} fill="#1C4673" stroke="#5C8FC0" strokeWidth={0.5} />
      <Wash
        colors={[SEA, SEA, SEA, SEA, SEA, SEA, SEA]}
        opacities={[0.9, 0.75, 0, 0, 0, 0.85, 0.95]}
      />
      {home && (
        <Path
          fill="none"
          stroke={CREAM}
          strokeWidth={0.8}
          opacity={0.7}
          d={spots
            .map(
              ({x, y}) =>
                `M${home.x} ${home.y}Q${(home.x + x) / 2} ${(home.y + y) / 2 - Math.min(90, Math.abs(home.x - x) / 3)} ${x} ${y}`,
            )
            .join('')}
        />
      )}
      <Path
        d={spots
          .map(spot => disc(spot.x, spot.y, radiusOf(spot) * 2.2))
          .join('')}
        fill={CORAL}
        opacity={0.28}
      />
      <Path
        d={spots.map(spot => disc(spot.x, spot.y, radiusOf(spot))).join('')}
        fill={CORAL}
      />
      {tags.map(({name, ...frame}) => (
        <G key={name}>
          <Rect {...frame} rx={3} fill={CREAM} />
          <Label
            text={name}
            x={frame.x + frame.width / 2}
            y={frame.y + frame.height / 2}
            width={frame.width - 6}
            size={8}
            ink={SEA}
          />
        </G>
      ))}
      <Label
        text={`Route map · ${periodLabel(period, format)}`}
        y={94}
        ink={CORAL}
      />
      <Words
        text="Will travel for noise"
        face="serifItalic"
        y={128}
        width={316}
        size={42}
      />
      {beyond.length > 0 && (
        <Words
          text={`and on to ${listInWords(beyond.length > 3 ? [...beyond.slice(0, 2), `${beyond.length - 2} more`] : beyond)}`}
          face="serifItalic"
          y={446}
          size={17}
        />
      )}
      {figures.map(({count, unit}, index) => (
        <At key={unit} x={(index - (figures.length - 1) / 2) * 104}>
          <Words
            text={format.number(count)}
            face="poster"
            y={488}
            width={92}
            size={44}
          />
          <Label text={unit} y={521} ink={CORAL} />
        </At>
      ))}
    </Poster>
  );
}
