import type {ReactNode} from 'react';
import {Circle, Path, Rect} from 'react-native-svg';
import {PhotoWindow} from './kit/PhotoWindow';
import {unitOf, whereOf} from './kit/phrases';
import {Poster} from './kit/Poster';
import {At, box, Shade, Wash} from './kit/shapes';
import type {CardProps} from './kit/stage';
import {Label, Words} from './kit/Words';

const AMBER = '#FFC93C';
const BOARD = '#101114';

/** A departure board. */
export function CountdownCard({
  facts: show,
  photos,
  format,
}: CardProps<'countdown'>): ReactNode {
  const {days, doorsTime} = show;
  const flaps = Array.from(
    days === 0 ? 'TODAY' : String(days).padStart(2, '0'),
  );
  const flapWidth = 286 / flaps.length;
  const details = [
    ['Where', whereOf(show)],
    ['When', format.longDate(show.date)],
    ['Doors', doorsTime && format.time(doorsTime)],
    ['Status', 'Can’t wait'],
  ]
    .filter(([, value]) => value)
    .slice(0, 3);
  return (
    <Poster
      paper={BOARD}
      ink="#FFFFFF"
      under={<PhotoWindow photo={photos[0]} litFor={show.artist} />}>
      <Shade opacities={[0.05, 0.25, 0.9, 0.95]} />
      <Path d="M80 0v90M280 0v90" stroke={BOARD} strokeWidth={5} />
      <Rect x={26} y={86} width={308} height={222} rx={12} fill={BOARD} />
      <Label text="Next departure" left={41} y={105} size={11} ink={AMBER} />
      <Circle cx={314} cy={105} r={4} fill="#52E08A" />
      {flaps.map((figure, index) => (
        <At key={index} x={40 + index * flapWidth}>
          <Wash
            colors={['#383A42', '#22242A']}
            shape={box({x: 0, y: 122, width: flapWidth - 6, height: 146}, 8)}
          />
          <Words
            text={figure}
            face="poster"
            x={flapWidth / 2 - 3}
            y={195}
            size={Math.min(134, flapWidth * 1.5)}
          />
        </At>
      ))}
      <Path d="M36 195H324" stroke={BOARD} strokeWidth={3} />
      <Label
        text={days === 0 ? 'Now boarding' : `${unitOf(days, 'day')} to go`}
        y={288}
        size={15}
        tracking={0.3}
        ink={AMBER}
      />
      <Words
        text={show.artist}
        face="poster"
        left={28}
        y={374}
        width={304}
        height={96}
        size={66}
      />
      {details.map(([name, value], index) => (
        <At key={name} y={448 + index * 32}>
          <Path d="M28 -16h304" stroke="#FFFFFF44" />
          <Label text={name} left={28} y={0} ink={AMBER} />
          <Words
            text={value}
            caps
            right={332}
            y={0}
            width={240}
            height={28}
            size={13}
          />
        </At>
      ))}
    </Poster>
  );
}
