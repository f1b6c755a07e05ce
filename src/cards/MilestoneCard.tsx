import type {ReactNode} from 'react';
import {Circle, Path} from 'react-native-svg';
import {joinKnown, ordinal} from '../domain/words';
import {Badges} from './kit/Badges';
import {Spinning} from './kit/Moving';
import {Layer, Poster} from './kit/Poster';
import {disc, pointAt, rays, repeat, Wash} from './kit/shapes';
import type {CardProps} from './kit/stage';
import {Words} from './kit/Words';

const BLACK = '#0D0B06';
const PALE_GOLD = '#FFE9A3';

/** A gold disc. */
export function MilestoneCard({
  facts: show,
  format,
}: CardProps<'milestone'>): ReactNode {
  const number = show.number ?? 1;
  const under = (
    <>
      <Layer>
        <Path d={rays(180, 258, 520, 18)} fill="#17130A" />
      </Layer>
      <Spinning x={180} y={258} radius={136}>
        <Wash
          colors={['#8F6C12', '#E9C859', '#B48A1C', '#F0D470', '#8F6C12']}
          shape={disc(180, 258, 135)}
          isSlanted
        />
        {[0.09, 0.06, 0.03].map(spread => (
          <Path
            key={spread}
            fill="#FFF6CF"
            opacity={0.26}
            d={[0.15, 0.65]
              .map(
                turn =>
                  `M180 258L${pointAt(180, 258, 135, turn - spread)}A135 135 0 0 1 ${pointAt(180, 258, 135, turn + spread)}z`,
              )
              .join('')}
          />
        ))}
        <Path
          d={repeat(17, groove => disc(180, 258, 66 + groove * 4))}
          fill="none"
          stroke="#5A420855"
          strokeWidth={0.7}
        />
      </Spinning>
    </>
  );
  return (
    <Poster
      paper={BLACK}
      ink="#FFFFFF"
      under={under}
      over={
        <Badges
          badges={[{kind: 'milestone', label: `${ordinal(number)} show`}]}
          y={99}
        />
      }>
      <Circle cx={180} cy={258} r={59} fill={BLACK} />
      <Words
        text={format.number(number)}
        face="poster"
        y={258}
        width={88}
        size={62}
        ink={PALE_GOLD}
      />
      <Words
        text={
          number === 1
            ? 'Where it all began'
            : `${format.number(number)} shows in`
        }
        face="serif"
        y={426}
        size={42}
      />
      <Words
        text={show.artist}
        face="serifItalic"
        y={470}
        height={38}
        size={24}
        ink={PALE_GOLD}
      />
      <Words
        text={joinKnown([show.place, format.date(show.date)])}
        caps
        y={507}
        height={30}
        size={11}
        ink="#D9CFA8"
      />
    </Poster>
  );
}
