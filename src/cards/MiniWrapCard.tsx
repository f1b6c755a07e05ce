import type {ReactNode} from 'react';
import {G, Path, Rect} from 'react-native-svg';
import {periodLabel} from '../domain/period';
import {joinKnown} from '../domain/words';
import {Poster} from './kit/Poster';
import {At, disc, star} from './kit/shapes';
import type {CardProps} from './kit/stage';
import {Label, Words} from './kit/Words';

const INK = '#1B1A1F';
const LABEL = '#FFF8E7';
const RED = '#E5432D';

/** A mixtape, with the shows as its track list. */
export function MiniWrapCard({
  facts: {period, totals, shows},
  format,
}: CardProps<'miniWrap'>): ReactNode {
  const rowHeight = Math.min(54, 140 / shows.length);
  const listHeight = rowHeight * shows.length;
  const unlisted = totals.shows - shows.length;
  return (
    <Poster paper="#FFC629" ink={INK}>
      <Path
        d="M-10 30C60 -20 150 90 95 72S190 -20 250 30S330 70 300 170M-10 600C40 570 130 650 90 622S190 570 230 606S300 570 280 590S330 650 380 590"
        fill="none"
        stroke="#4A2A14"
        strokeWidth={4}
      />
      <At y={(140 - listHeight) / 2}>
        <G transform="rotate(2 180 420)">
          <Rect
            x={40}
            y={315}
            width={290}
            height={listHeight + 74}
            fill="#00000026"
          />
          <Rect
            x={35}
            y={310}
            width={290}
            height={listHeight + 74}
            fill={LABEL}
          />
          <Rect x={35} y={310} width={290} height={44} fill={RED} />
          <Words
            text={joinKnown([
              format.count(totals.shows, 'show'),
              totals.artists > 0 && format.count(totals.artists, 'artist'),
              totals.songs > 0 && format.count(totals.songs, 'song'),
            ])}
            face="poster"
            y={333}
            width={264}
            size={23}
            ink={LABEL}
          />
          {shows.map((show, index) => (
            <At key={show.id} y={358 + (index + 0.5) * rowHeight}>
              <Label text={`A${index + 1}`} left={48} y={0} ink={RED} />
              <Words
                text={show.artist}
                face="serifItalic"
                left={72}
                y={0}
                width={168}
                height={rowHeight - 3}
                size={rowHeight * 0.62}
              />
              <Words
                text={format.date(show.date)}
                right={313}
                y={0}
                width={66}
                size={9}
              />
              <Path d={`M47 ${rowHeight / 2}h266`} stroke="#1B1A1F33" />
            </At>
          ))}
          <Label
            text={
              unlisted > 0
                ? `${format.number(unlisted)} more on side B`
                : 'Play it loud'
            }
            y={371 + listHeight}
            size={8}
          />
        </G>
        <G transform="rotate(-4 180 195)">
          <Rect
            x={29}
            y={104}
            width={312}
            height={196}
            rx={14}
            fill="#00000026"
          />
          <Rect x={24} y={98} width={312} height={196} rx={14} fill={INK} />
          <Rect x={42} y={114} width={276} height={130} rx={8} fill={LABEL} />
          {[RED, '#F58A1F', '#159A9C'].map((color, index) => (
            <Rect
              key={color}
              x={42}
              y={178 + index * 16}
              width={276}
              height={16}
              fill={color}
            />
          ))}
          <Label text="My live mixtape" y={127} size={8} />
          <Words
            text={periodLabel(period, format)}
            face="serifItalic"
            y={151}
            width={250}
            size={34}
          />
          <Rect x={92} y={178} width={176} height={48} rx={24} fill={INK} />
          <Rect x={148} y={189} width={64} height={26} rx={3} fill="#5C3A21" />
          <Path d={disc(117, 202, 17) + disc(243, 202, 17)} fill={LABEL} />
          <Path
            d={star(117, 202, 13, 8, 6) + star(243, 202, 13, 8, 6)}
            fill={INK}
          />
          <Path d="M84 294l14 -38h164l14 38z" fill="#35333C" />
          <Path
            d={
              disc(116, 279, 6) +
              disc(244, 279, 6) +
              disc(146, 273, 4) +
              disc(214, 273, 4)
            }
            fill="#FFC629"
          />
          <Path
            d={
              disc(34, 108, 3) +
              disc(326, 108, 3) +
              disc(36, 282, 3) +
              disc(324, 282, 3)
            }
            fill="#77747F"
          />
        </G>
      </At>
    </Poster>
  );
}
