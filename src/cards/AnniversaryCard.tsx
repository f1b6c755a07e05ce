import type {ReactNode} from 'react';
import {G, Path, Rect} from 'react-native-svg';
import {joinKnown} from '../domain/words';
import {PhotoWindow} from './kit/PhotoWindow';
import {Layer, Poster} from './kit/Poster';
import {repeat} from './kit/shapes';
import type {CardProps} from './kit/stage';
import {Label, Words} from './kit/Words';

const WINE = '#5B1330';
const CONFETTI = ['#E0452F', '#F2B230', '#FFFFFF'];

/** An instant photo, found again. */
export function AnniversaryCard({
  facts: show,
  photos,
  format,
}: CardProps<'anniversary'>): ReactNode {
  const tilt = 'rotate(3 180 310)';
  const under = (
    <>
      <Layer>
        {CONFETTI.map((color, batch) => (
          <Path
            key={color}
            stroke={color}
            strokeWidth={5}
            d={repeat(
              22,
              piece =>
                `M${(piece * 83 + batch * 131) % 360} ${(570 + ((piece * piece * 11 + batch * 47) % 140)) % 640}l${((piece * 5) % 15) - 7} 8`,
            )}
          />
        ))}
        <G transform={tilt}>
          <Rect x={49} y={190} width={272} height={338} fill="#5B133033" />
          <Rect x={44} y={184} width={272} height={338} fill="#FFFDF8" />
        </G>
      </Layer>
      <PhotoWindow
        photo={photos[0]}
        frame={{x: 58, y: 198, width: 244, height: 224}}
        degrees={3}
        litFor={show.artist}
      />
    </>
  );
  return (
    <Poster paper="#F7C3BC" ink={WINE} under={under}>
      <Label
        text={show.isToday ? 'On this very day' : 'Still thinking about it'}
        y={94}
        size={11}
      />
      <Words
        text={`${format.count(show.years, 'year')} ago`}
        face="serifItalic"
        y={132}
        size={58}
      />
      <G transform={tilt}>
        <Rect
          x={140}
          y={174}
          width={80}
          height={22}
          fill="#F2B230CC"
          transform="rotate(-6 180 185)"
        />
        <Words
          text={show.artist}
          face="serifItalic"
          y={454}
          width={240}
          height={46}
          size={34}
          ink="#1A1917"
        />
        <Words
          text={joinKnown([show.place, format.date(show.date)])}
          caps
          y={496}
          width={240}
          height={28}
          size={11}
        />
      </G>
    </Poster>
  );
}
