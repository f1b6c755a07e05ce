import {range} from 'es-toolkit/math';
import type {ReactNode} from 'react';
import {G, Path, Rect} from 'react-native-svg';
import {Badges} from './kit/Badges';
import {inTurn} from './kit/phrases';
import {Poster} from './kit/Poster';
import {disc, pointAt, repeat, star, Wash} from './kit/shapes';
import type {CardProps} from './kit/stage';
import {Label, Words} from './kit/Words';

const PINE = '#12362B';
const PAINTS = ['#FF6A4D', '#FFD23F', '#FFF7E3', '#FF9EC4', '#63D6A6'] as const;
const MOST_SIGNS = 6;
/** These fill a post that has only an act or two. */
const SPARE_SIGNS = ['The bar', 'Home, eventually'];

/** A signpost in a field, pointing to the best sets. */
export function FestivalCard({
  facts: {name, startDate, sets, acts},
  format,
}: CardProps<'festival'>): ReactNode {
  const signs =
    acts.length > MOST_SIGNS
      ? [
          ...acts.slice(0, MOST_SIGNS - 1),
          `and ${acts.length - MOST_SIGNS + 1} more`,
        ]
      : [...acts, ...SPARE_SIGNS.slice(acts.length - 1)];
  const step = Math.min(84, 282 / signs.length);
  const half = step / 2 - 4;
  return (
    <Poster
      paper="#9ADCF2"
      ink={PINE}
      markInk="#FFF7E3"
      over={
        <Badges
          badges={[
            {kind: 'festival', label: `${format.count(sets, 'set')} seen`},
          ]}
          y={206}
        />
      }>
      <Wash colors={['#6CC8EE', '#CFF0F2', '#FFF0BF']} />
      <Path d="M0 22Q180 72 360 22" fill="none" stroke={PINE} />
      {range(10).map(flag => (
        <Path
          key={flag}
          d="M-14 0h28l-14 28z"
          fill={inTurn(PAINTS, flag)}
          transform={`translate(${18 + flag * 36} ${47 - (flag - 4.5) ** 2}) rotate(${(4.5 - flag) * 3.2})`}
        />
      ))}
      <Path
        d={
          disc(312, 452, 56) +
          repeat(12, spoke => `M312 452L${pointAt(312, 452, 56, spoke / 12)}`) +
          'M286 540L312 452L338 540'
        }
        fill="none"
        stroke="#7FB7B2"
        strokeWidth={2}
      />
      <Path d="M-14 530v-34q36 -10 52 -42q16 32 52 42v34z" fill="#7FB7B2" />
      <Path d="M0 516Q110 492 210 516T360 506V640H0z" fill="#3F9A5C" />
      <Rect x={173} y={228} width={14} height={310} rx={4} fill="#6B4226" />
      <Path d="M0 540Q180 510 360 540V640H0z" fill={PINE} />
      <Path
        d={repeat(16, flower =>
          star(12 + flower * 22.5, 584 + ((flower * 29) % 44), 4, 2, 6),
        )}
        fill="#FFD23F"
      />
      <Words
        text={name}
        face="serif"
        y={124}
        width={312}
        height={76}
        size={58}
      />
      <Label text={format.month(startDate)} y={174} size={12} />
      {signs.map((act, index) => (
        <G
          key={index}
          transform={`translate(180 ${376 + (index - (signs.length - 1) / 2) * step}) rotate(${inTurn([-2, 1.5, -1, 2], index)})`}>
          <Path
            d={`M-116 ${-half}H114L140 0L114 ${half}H-116z`}
            fill={inTurn(PAINTS, index)}
            stroke={PINE}
            strokeWidth={2}
            strokeLinejoin="round"
            transform={`scale(${index % 2 ? -1 : 1} 1)`}
          />
          <Words
            text={act}
            face="poster"
            x={0}
            y={0}
            width={212}
            height={2 * half - 6}
            size={half * 1.25}
          />
        </G>
      ))}
    </Poster>
  );
}
