import type {ReactNode} from 'react';
import {Path} from 'react-native-svg';
import {Badges} from './kit/Badges';
import {PhotoWindow} from './kit/PhotoWindow';
import {badgesOf, whereOf} from './kit/phrases';
import {Poster} from './kit/Poster';
import {Barcode, Rating} from './kit/shapes';
import type {CardProps} from './kit/stage';
import {Words} from './kit/Words';

const INK = '#1A1917';
const TABLE = '#D9D2C5';

/** A souvenir ticket that is mostly photo. */
export function PhotoTicketStub({
  facts: show,
  photos,
  format,
}: CardProps<'photoTicket'>): ReactNode {
  const where = whereOf(show);
  return (
    <Poster
      paper={TABLE}
      ink={INK}
      over={<Badges badges={badgesOf(show)} y={322} />}
      under={
        <PhotoWindow
          photo={photos[0]}
          frame={{x: 22, y: 62, width: 316, height: 304}}
          radius={18}
          litFor={show.artist}
        />
      }>
      <Path
        d="M22 346H338V438a12 12 0 0 0 0 24V516a18 18 0 0 1 -18 18H40a18 18 0 0 1 -18 -18V462a12 12 0 0 0 0 -24z"
        fill="#FFFDF8"
      />
      <Words
        text={show.artist}
        face="serif"
        left={42}
        y={where ? 383 : 398}
        width={276}
        height={54}
        size={40}
      />
      <Words
        text={where}
        face="serifItalic"
        left={42}
        y={426}
        width={276}
        height={30}
        size={16}
      />
      <Path
        d="M40 450H320"
        stroke={TABLE}
        strokeWidth={2}
        strokeDasharray="6 4"
      />
      <Words
        text={format.date(show.date)}
        face="monoBold"
        caps
        left={42}
        y={show.rating ? 481 : 492}
        width={130}
        size={15}
      />
      <Rating rating={show.rating} x={77} y={504} ink={INK} />
      <Barcode x={186} y={472} width={134} height={40} ink={INK} />
    </Poster>
  );
}
