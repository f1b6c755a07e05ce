import {sortBy} from 'es-toolkit/array';
import type {ReactNode} from 'react';
import {G, Path} from 'react-native-svg';
import {joinKnown} from '../domain/words';
import {Poster} from './kit/Poster';
import {At, star} from './kit/shapes';
import type {CardProps} from './kit/stage';
import {Label, Words} from './kit/Words';

const ORANGE = '#FF6A3D';
const COTTON = '#17161A';
const SHIRT =
  'M132 88Q180 108 228 88L310 114L392 214L334 258L308 226L314 526Q180 538 46 526L52 226L26 258L-32 214L50 114z';

/** The back of a tour shirt, with the user's own dates. */
export function ArtistHistoryCard({
  facts: {name, totals, shows},
  format,
}: CardProps<'artistHistory'>): ReactNode {
  const earlier = totals.shows - shows.length;
  const rowHeight = Math.min(34, 216 / shows.length);
  const listTop = 482 - rowHeight * shows.length;
  const printRadius = (listTop - 266) / 2;
  return (
    <Poster paper={ORANGE} ink="#F6F0E2" markInk={COTTON}>
      <Path d="M0 34H360" stroke="#B8401C" strokeWidth={8} />
      <Path
        d="M166 38a14 14 0 1 1 22 11q-8 5 -8 19M96 104L180 68L264 104"
        fill="none"
        stroke="#F6F0E2"
        strokeWidth={5}
        strokeLinecap="round"
      />
      <Path d={SHIRT} fill="#00000026" transform="translate(6 6)" />
      <Path d={SHIRT} fill={COTTON} />
      <Path
        d="M126 95Q180 120 234 95M52 226L58 116M308 226L302 116M48 517Q180 529 312 517"
        fill="none"
        stroke="#38363E"
        strokeWidth={1.5}
      />
      <Words
        text={name}
        face="poster"
        y={170}
        width={230}
        height={88}
        size={64}
      />
      <Words
        text={`The ${format.number(totals.shows)}-night tour`}
        face="serifItalic"
        y={232}
        width={226}
        size={25}
        ink={ORANGE}
      />
      {printRadius > 16 && (
        <G
          transform={`translate(180 ${260 + printRadius}) scale(${printRadius / 50})`}>
          <Path d={star(0, 0, 50, 38, 16)} fill={ORANGE} />
          <Path d="M8 -30L-17 5H-2L-8 30L17 -7H2z" fill={COTTON} />
        </G>
      )}
      {sortBy(shows, ['date']).map((show, index) => (
        <At key={show.id} y={listTop - 4 + (index + 0.5) * rowHeight}>
          <Words
            text={format.date(show.date)}
            face="monoBold"
            caps
            left={68}
            y={0}
            width={80}
            size={10.5}
            ink={ORANGE}
          />
          <Words
            text={show.venueName ?? 'Somewhere loud'}
            face="poster"
            right={292}
            y={0}
            width={138}
            height={rowHeight - 2}
            size={Math.min(18, rowHeight * 0.64)}
          />
        </At>
      ))}
      <Label
        y={497}
        width={230}
        size={9}
        text={joinKnown([
          earlier > 0 && `+${format.number(earlier)} earlier`,
          totals.songs > 0
            ? `${format.count(totals.songs, 'song')} heard`
            : 'I was there',
        ])}
      />
    </Poster>
  );
}
