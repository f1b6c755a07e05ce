import type {ReactNode} from 'react';
import {G, Path, Rect} from 'react-native-svg';
import {TYPE_LABELS} from '../domain/concert';
import {listInWords} from '../domain/words';
import {ticketPrice} from '../ui/ticketPrice';
import {Badges} from './kit/Badges';
import {PhotoWindow} from './kit/PhotoWindow';
import {badgesOf, whereOf} from './kit/phrases';
import {Poster} from './kit/Poster';
import {Barcode, Rating, Shade} from './kit/shapes';
import type {CardProps} from './kit/stage';
import {Label, Words} from './kit/Words';

const INK = '#1E1A16';
const STOCK = '#F4EAD2';
const RED = '#C43A26';
const TICKET = 'M20 196H270a8 8 0 0 0 16 0H340V420H286a8 8 0 0 0 -16 0H20z';

/** A printed ticket with its tear-off end. */
export function BoxOfficeStub({
  facts: show,
  photos,
  format,
  hidesPrices,
}: CardProps<'boxOffice'>): ReactNode {
  const {number, otherActs, doorsTime, price} = show;
  return (
    <Poster
      paper={INK}
      ink={INK}
      markInk="#FFFFFF"
      under={<PhotoWindow photo={photos[0]} litFor={show.artist} />}
      over={<Badges badges={badgesOf(show)} y={472} />}>
      <Shade opacities={[0, 0.15, 0.75]} />
      <G transform="rotate(-5 180 308)">
        <Path d={TICKET} fill="#00000055" transform="translate(3 7)" />
        <Path d={TICKET} fill={STOCK} />
        <Rect x={20} y={208} width={250} height={28} fill={RED} />
        <Label text="Admit one" left={34} y={222} size={11} ink={STOCK} />
        <Label
          text={
            number
              ? `No ${String(number).padStart(6, '0')}`
              : TYPE_LABELS[show.type]
          }
          right={260}
          y={222}
          size={11}
          ink={STOCK}
        />
        <Words
          text={show.artist}
          face="monoBold"
          caps
          left={33}
          y={otherActs.length > 0 ? 279 : 290}
          width={232}
          height={72}
          size={60}
        />
        {otherActs.length > 0 && (
          <Words
            text={`Plus ${listInWords(otherActs)}`}
            caps
            left={34}
            y={328}
            width={230}
            height={24}
            size={11}
          />
        )}
        <Path d="M34 345h230M34 387h230" stroke={INK} strokeWidth={0.7} />
        <Words
          text={whereOf(show) || 'General admission'}
          caps
          left={34}
          y={366}
          width={230}
          height={34}
          size={13}
        />
        <Words
          text={format.date(show.date)}
          face="monoBold"
          caps
          left={34}
          y={403}
          width={122}
          size={13}
        />
        <Words
          text={doorsTime && `Doors ${format.time(doorsTime)}`}
          face="monoBold"
          caps
          right={264}
          y={403}
          width={100}
          size={11}
        />
        <Path
          d="M278 208V408"
          stroke="#1E1A1677"
          strokeWidth={1.5}
          strokeDasharray="5 4"
        />
        <G transform="rotate(90 309 308)">
          <Barcode x={216} y={285} width={186} height={20} ink={INK} />
          <Rating rating={show.rating} x={250} y={322} ink={RED} />
          <Words
            text={
              price && !hidesPrices ? ticketPrice(price, format) : 'KEEP THIS'
            }
            face="monoBold"
            right={402}
            y={322}
            width={104}
            size={15}
          />
        </G>
      </G>
    </Poster>
  );
}
