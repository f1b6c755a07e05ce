import type {ReactNode} from 'react';
import {Circle, Ellipse, Path, Rect} from 'react-native-svg';
import {joinKnown} from '../domain/words';
import {Poster} from './kit/Poster';
import {At, box, rays, star} from './kit/shapes';
import type {CardProps} from './kit/stage';
import {Label, Words} from './kit/Words';

const RED = '#C8231F';
const INK = '#1A1411';
const PAPER = '#F5E7C6';
const GOLD = '#F0BB3B';

/** A fight-night bill, with the title belt for the show that won its battles. */
export function BestShowsCard({
  facts: {
    shows: [champion, ...contenders],
  },
  format,
}: CardProps<'bestShows'>): ReactNode {
  const nightOf = (show: typeof champion): string =>
    joinKnown([show?.detail, show?.date && format.date(show.date)]);
  const rowHeight = 148 / Math.max(1, contenders.length);
  return (
    <Poster paper={RED} ink={INK} markInk={PAPER}>
      <Path d={rays(180, 212, 560, 16)} fill="#B01B19" />
      <Label text="Undisputed" y={92} size={12} tracking={0.5} ink={PAPER} />
      <Words
        text="Best show ever"
        face="poster"
        y={130}
        width={316}
        size={52}
        ink={PAPER}
      />
      <Rect x={22} y={212} width={316} height={320} fill={PAPER} />
      <Rect y={188} width={360} height={48} fill={INK} />
      <Ellipse cx={180} cy={212} rx={70} ry={50} fill={INK} />
      <Path
        d={
          star(180, 212, 44, 38, 24) +
          [22, 70, 256, 304]
            .map(x => box({x, y: 197, width: 34, height: 30}, 6))
            .join('')
        }
        fill={GOLD}
      />
      <Path
        d={[39, 87, 273, 321].map(x => star(x, 213, 10)).join('')}
        fill={INK}
      />
      <Circle
        cx={180}
        cy={212}
        r={31}
        fill="none"
        stroke={INK}
        strokeWidth={1.5}
      />
      <Words text="#1" face="poster" y={212} size={36} />
      <Words
        text={champion?.title}
        face="poster"
        y={298}
        width={288}
        height={62}
        size={56}
        ink={RED}
      />
      <Words
        text={nightOf(champion)}
        face="monoBold"
        caps
        y={343}
        width={288}
        height={24}
        size={11}
      />
      <Rect x={22} y={360} width={316} height={20} fill={INK} />
      <Label text="The contenders" y={370} tracking={0.3} ink={PAPER} />
      {contenders.length === 0 && (
        <Words text="None left standing" face="serifItalic" y={454} size={30} />
      )}
      {contenders.map((show, index) => (
        <At key={show.refId} y={382 + (index + 0.5) * rowHeight}>
          {index > 0 && (
            <Path d={`M36 ${-rowHeight / 2}h288`} stroke="#1A141144" />
          )}
          <Words
            text={String(index + 2)}
            face="poster"
            left={36}
            y={0}
            size={24}
            ink={RED}
          />
          <Words
            text={show.title}
            face="poster"
            left={58}
            y={0}
            width={146}
            height={rowHeight - 5}
            size={Math.min(34, rowHeight * 0.56)}
          />
          <Words
            text={show.detail}
            right={324}
            y={-6}
            width={114}
            height={16}
            size={9}
          />
          <Words
            text={show.date && format.date(show.date)}
            face="monoBold"
            right={324}
            y={8}
            width={114}
            size={9}
          />
        </At>
      ))}
    </Poster>
  );
}
