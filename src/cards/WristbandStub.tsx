import type {ReactNode} from 'react';
import {G, Path, Rect} from 'react-native-svg';
import {yearOf} from '../domain/dates';
import {joinKnown} from '../domain/words';
import {Badges} from './kit/Badges';
import {PhotoWindow} from './kit/PhotoWindow';
import {badgesOf, whereOf} from './kit/phrases';
import {Poster} from './kit/Poster';
import {box, repeat, Shade, Wash} from './kit/shapes';
import type {CardProps} from './kit/stage';
import {Words} from './kit/Words';

const INK = '#16121C';

/** Two woven festival bands, crossed. */
export function WristbandStub({
  facts: show,
  photos,
  format,
}: CardProps<'wristband'>): ReactNode {
  return (
    <Poster
      paper={INK}
      ink="#FFFFFF"
      under={<PhotoWindow photo={photos[0]} litFor={show.artist} />}
      over={<Badges badges={badgesOf(show)} y={510} />}>
      <Shade opacities={[0, 0.1, 0.75]} />
      <G transform="rotate(4 180 430)">
        <Rect x={-30} y={412} width={420} height={50} fill="#00000044" />
        <Rect x={-30} y={406} width={420} height={50} fill="#E9FF54" />
        <Path d="M-30 411h420M-30 451h420" stroke={INK} strokeDasharray="2 3" />
        <Words
          text={joinKnown([whereOf(show), format.date(show.date)])}
          face="monoBold"
          caps
          y={431}
          width={296}
          height={34}
          size={15}
          ink={INK}
        />
      </G>
      <G transform="translate(0 -22) rotate(-13 180 318)">
        <Rect x={-40} y={274} width={440} height={104} fill="#00000055" />
        <Wash
          colors={['#FF7A1F', '#F5305C', '#D4148C']}
          shape={box({x: -40, y: 266, width: 440, height: 104})}
          isSlanted
        />
        <Path
          d={repeat(110, thread => `M${thread * 4 - 40} 266v104`)}
          stroke="#00000014"
        />
        <Path
          d="M-40 274h440M-40 362h440"
          stroke="#FFFFFFBB"
          strokeWidth={1.6}
          strokeDasharray="6 4"
        />
        <Words
          text={show.artist}
          face="poster"
          x={142}
          y={318}
          width={226}
          height={76}
          size={56}
        />
        <Rect
          x={272}
          y={260}
          width={62}
          height={124}
          rx={12}
          fill="#00000044"
        />
        <Wash
          colors={['#85858D', '#FAFAFC', '#D5D5DB', '#77777F']}
          shape={box({x: 268, y: 256, width: 62, height: 124}, 12)}
        />
        <Path d="M275 262v112M323 262v112" stroke="#00000033" />
        <Words
          text={show.number ? `#${show.number}` : yearOf(show.date)}
          face="poster"
          x={299}
          y={318}
          width={42}
          size={26}
          ink={INK}
        />
      </G>
    </Poster>
  );
}
