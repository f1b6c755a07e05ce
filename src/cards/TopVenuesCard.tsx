import type {ReactNode} from 'react';
import {Circle, G, Path, Rect} from 'react-native-svg';
import {periodLabel} from '../domain/period';
import {joinKnown} from '../domain/words';
import {Poster} from './kit/Poster';
import {At, disc} from './kit/shapes';
import type {CardProps} from './kit/stage';
import {Label, Words} from './kit/Words';

const NAVY = '#10205A';
const RED = '#E1251B';
const LEAST_STOPS = 3;

/** An underground line, with a venue at each stop. */
export function TopVenuesCard({
  facts: {period, rows},
  format,
}: CardProps<'topVenues'>): ReactNode {
  const stops = rows.map(({name, detail, count}) => ({
    name,
    note: joinKnown([format.count(count, 'visit'), detail]),
  }));
  if (stops.length < LEAST_STOPS) {
    stops.push({name: 'Next stop', note: 'To be announced'});
  }
  const step = 320 / stops.length;
  const nameHeight = Math.min(66, step * 0.56);
  return (
    <Poster paper="#FAF8F2" ink={NAVY}>
      <G fill="none" strokeWidth={9} strokeLinejoin="round">
        <Path d="M-10 618H150L186 582H370" stroke="#BFE3F5" strokeWidth={24} />
        <Path d="M-10 28H200L234 62H370" stroke="#FFCD00" />
        <Path d="M300 -10V40L346 86V560L290 616V650" stroke="#00843D" />
        <Path
          d="M110 -10V28L76 62H36L18 80V170L56 208V540L96 580V650"
          stroke={RED}
          strokeWidth={13}
        />
      </G>
      <Path
        d={disc(110, 28, 9) + disc(322, 62, 9)}
        fill="#FFFFFF"
        stroke={NAVY}
        strokeWidth={4}
      />
      <Rect x={44} y={94} width={282} height={62} fill={NAVY} />
      <Words
        text="The venue line"
        face="poster"
        x={185}
        y={125}
        width={256}
        size={42}
        tracking={0.03}
        ink="#FFFFFF"
      />
      <Label
        text={`My usual stops · ${periodLabel(period, format)}`}
        right={326}
        y={173}
        width={270}
      />
      {stops.map(({name, note}, index) => (
        <At key={index} y={198 + (index + 0.5) * step}>
          <Circle
            cx={56}
            cy={0}
            r={16}
            fill="#FFFFFF"
            stroke={NAVY}
            strokeWidth={5}
          />
          <Words
            text={String(index + 1)}
            face="poster"
            x={56}
            y={0}
            size={16}
          />
          <Words
            text={name}
            face="poster"
            caps={false}
            left={88}
            y={-2}
            width={240}
            height={nameHeight}
            size={Math.min(50, nameHeight * 0.76)}
          />
          <Label
            text={note}
            left={88}
            y={nameHeight / 2 + 6}
            width={240}
            ink={RED}
          />
        </At>
      ))}
    </Poster>
  );
}
