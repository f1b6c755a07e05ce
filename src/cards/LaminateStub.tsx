import type {ReactNode} from 'react';
import {Path, Rect} from 'react-native-svg';
import {FAMILIARITY_LABELS} from '../domain/concert';
import {joinKnown, listInWords} from '../domain/words';
import {Badges} from './kit/Badges';
import {PhotoWindow} from './kit/PhotoWindow';
import {badgesOf} from './kit/phrases';
import {Layer, Poster} from './kit/Poster';
import {box, Wash} from './kit/shapes';
import type {CardProps} from './kit/stage';
import {Label, Words} from './kit/Words';

const INK = '#121116';
const PASS = {x: 52, y: 92, width: 256, height: 404};

/** A backstage pass on its lanyard. */
export function LaminateStub({
  facts: show,
  photos,
  format,
  hidesNames,
}: CardProps<'laminate'>): ReactNode {
  const {companions} = show;
  const guests = hidesNames
    ? `Plus ${companions.length}`
    : `With ${listInWords(companions)}`;
  const under = (
    <>
      <Layer>
        <Path d={box({...PASS, x: 57, y: 101}, 20)} fill="#3B2A8033" />
        <Wash
          colors={['#8FF3FF', '#CDA6FF', '#FFB0DA', '#FFF0A0', '#9DFFD2']}
          shape={box(PASS, 20)}
          isSlanted
        />
        <Path d={box(PASS, 20)} fill="none" stroke="#FFFFFF" strokeWidth={4} />
      </Layer>
      <PhotoWindow
        photo={photos[0]}
        frame={{x: 72, y: 132, width: 216, height: 176}}
        radius={10}
        litFor={show.artist}
      />
    </>
  );
  return (
    <Poster
      paper="#E6E0FF"
      ink={INK}
      under={under}
      over={<Badges badges={badgesOf(show)} y={521} />}>
      <Rect
        x={152}
        y={106}
        width={56}
        height={12}
        rx={6}
        fill="#E6E0FF"
        stroke="#FFFFFF"
        strokeWidth={2}
      />
      <Path d="M104 -10L176 62M256 -10L184 62" stroke={INK} strokeWidth={30} />
      <Path
        d="M104 -10L176 62M256 -10L184 62"
        stroke="#CDA6FF"
        strokeWidth={3}
        strokeDasharray="7 6"
      />
      <Wash
        colors={['#F2F2F5', '#8C8C99']}
        shape={
          box({x: 158, y: 54, width: 44, height: 24}, 5) +
          box({x: 172, y: 72, width: 16, height: 43}, 6)
        }
        isSlanted
      />
      <Words
        text={show.artist}
        face="poster"
        y={342}
        width={220}
        height={56}
        size={42}
      />
      <Words
        text={joinKnown([show.place, format.date(show.date)])}
        caps
        y={386}
        width={220}
        height={28}
        size={11}
      />
      <Rect x={54} y={406} width={252} height={48} fill={INK} />
      <Words
        text={FAMILIARITY_LABELS[show.familiarity]}
        face="poster"
        y={430}
        size={32}
        tracking={0.12}
        ink="#FFFFFF"
      />
      <Label
        text={companions.length > 0 ? guests : 'Access all areas'}
        y={474}
        width={216}
        height={28}
      />
    </Poster>
  );
}
