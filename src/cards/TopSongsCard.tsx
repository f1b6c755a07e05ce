import type {ReactNode} from 'react';
import {G, Path, Rect} from 'react-native-svg';
import {periodLabel} from '../domain/period';
import {Poster} from './kit/Poster';
import {At, repeat, star} from './kit/shapes';
import type {CardProps} from './kit/stage';
import {Label, Words} from './kit/Words';

const RED = '#C9252C';
const CREAM = '#FFF6DF';
const TUBES = ['#FF4A4A', '#FFB62E', '#43DCCB'];

/** The title strips of a jukebox. */
export function TopSongsCard({
  facts: {period, rows},
  format,
}: CardProps<'topSongs'>): ReactNode {
  const grilleTop = 206 + rows.length * 66;
  return (
    <Poster paper="#1F0D14" ink="#1C1412" markInk={CREAM}>
      {TUBES.map((color, index) => {
        const radius = 170 - index * 11;
        const tube = `M${180 - radius} 650V196a${radius} ${radius} 0 0 1 ${2 * radius} 0V650`;
        return (
          <G key={color} fill="none">
            <Path d={tube} stroke={color} strokeWidth={8} />
            <Path d={tube} stroke="#FFFFFF99" strokeWidth={1.5} />
          </G>
        );
      })}
      <Path
        d={star(180, 86, 13) + star(152, 92, 7) + star(208, 92, 7)}
        fill="#FFB62E"
      />
      <Words
        text="On repeat"
        face="serifItalic"
        y={136}
        width={226}
        size={52}
        ink={CREAM}
      />
      <Label
        text={`Most heard live · ${periodLabel(period, format)}`}
        y={182}
        width={256}
        ink="#43DCCB"
      />
      {rows.map(({id, name, detail, count}, index) => (
        <At key={id} y={202 + index * 66}>
          <Rect
            x={48}
            width={264}
            height={60}
            rx={3}
            fill={CREAM}
            stroke={RED}
            strokeWidth={2.5}
          />
          <Words
            text={name}
            face="monoBold"
            caps
            y={18}
            width={244}
            height={28}
            size={17}
          />
          <Rect x={48} y={36} width={264} height={16} fill={RED} />
          <Path
            d="M88 44l9 -10h166l9 10l-9 10h-166z"
            fill={CREAM}
            stroke={RED}
            strokeWidth={1.5}
          />
          <Words text={detail} caps y={44} width={162} height={17} size={10} />
          <Label text={`A${index + 1}`} x={68} y={44} ink={CREAM} />
          <Words
            text={`${format.number(count)}×`}
            face="monoBold"
            x={292}
            y={44}
            width={34}
            size={12}
            ink={CREAM}
          />
        </At>
      ))}
      <Path
        d={repeat(
          17,
          bar =>
            `M${52 + bar * 16} 572V640` +
            (grilleTop < 530 ? `M${52 + bar * 16} ${grilleTop}V528` : ''),
        )}
        stroke="#8A6A3A"
        strokeWidth={5}
        strokeLinecap="round"
      />
    </Poster>
  );
}
