import {uniq} from 'es-toolkit/array';
import type {ReactNode} from 'react';
import {Circle, Path, Rect} from 'react-native-svg';
import {listInWords} from '../domain/words';
import {Poster} from './kit/Poster';
import {box, disc, repeat, Shade, star, Wash} from './kit/shapes';
import type {CardProps} from './kit/stage';
import {Label, Words} from './kit/Words';

const BRICKS = ['#8E3B2A', '#7C3123', '#9C4631'];
const INK = '#171412';

/** A heritage plaque under the street sign. */
export function VenueHistoryCard({
  facts: {venue, years, artists},
  format,
}: CardProps<'venueHistory'>): ReactNode {
  return (
    <Poster paper="#4A2A22" ink="#FFFFFF">
      {BRICKS.map((color, shade) => (
        <Path
          key={color}
          fill={color}
          d={repeat(26 * 6, brick => {
            const course = Math.floor(brick / 6);
            return (brick * brick + course * 5 + (brick % 7)) % 3 === shade
              ? box({
                  x: (brick % 6) * 72 - (course % 2) * 36,
                  y: course * 26 - 7,
                  width: 69,
                  height: 23,
                })
              : '';
          })}
        />
      ))}
      <Shade opacities={[0.35, 0, 0.1, 0.6]} />
      <Rect x={29} y={92} width={308} height={94} rx={9} fill="#00000055" />
      <Rect x={26} y={86} width={308} height={94} rx={9} fill="#FBFAF5" />
      <Rect
        x={32}
        y={92}
        width={296}
        height={82}
        rx={5}
        fill="none"
        stroke={INK}
        strokeWidth={2}
      />
      <Words
        text={venue.name}
        face="poster"
        y={venue.detail ? 124 : 133}
        width={272}
        height={52}
        size={42}
        ink={INK}
      />
      <Label text={venue.detail} y={160} width={272} size={13} ink="#C8231F" />
      <Circle cx={184} cy={370} r={160} fill="#00000055" />
      <Wash
        colors={['#2A62BD', '#163F8A']}
        shape={disc(180, 363, 160)}
        isSlanted
      />
      <Circle
        cx={180}
        cy={363}
        r={149}
        fill="none"
        stroke="#FFFFFF"
        strokeWidth={2.5}
      />
      <Label text="Live music heritage" y={250} size={9} />
      <Words
        text="I stood here"
        face="serif"
        caps
        y={287}
        size={28}
        tracking={0.04}
      />
      <Words
        text={venue.count === 1 ? 'once' : format.count(venue.count, 'time')}
        face="serif"
        caps
        y={334}
        width={256}
        size={58}
      />
      <Words
        text={uniq([years[0], years.at(-1)]).join(' – ')}
        face="serif"
        y={378}
        size={22}
      />
      <Words
        text={
          artists.length > 0
            ? `and heard ${listInWords(artists.slice(0, 3).map(artist => artist.name))}`
            : 'and would again'
        }
        face="serifItalic"
        y={434}
        width={204}
        height={68}
        size={19}
      />
      <Path d={star(180, 488, 7)} fill="#FFFFFF" />
    </Poster>
  );
}
