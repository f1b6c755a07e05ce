import {sumBy} from 'es-toolkit/math';
import type {ReactNode} from 'react';
import {Circle, Path} from 'react-native-svg';
import {precisionOf} from '../domain/dates';
import {periodLabel} from '../domain/period';
import {Poster} from './kit/Poster';
import {disc, repeat, Wash} from './kit/shapes';
import type {CardProps} from './kit/stage';
import {Label, Words} from './kit/Words';

const SUN = '#FFE7A6';
const BILLING = [
  {from: 0, to: 1, size: 60, height: 74},
  {from: 1, to: 3, size: 34, height: 52},
  {from: 3, to: 9, size: 22, height: 66},
  {from: 9, to: 16, size: 14, height: 48},
];

/** Everyone seen, billed as a festival. */
export function LineUpCard({
  facts: {period, rows, totals},
  format,
}: CardProps<'lineUp'>): ReactNode {
  const tiers = BILLING.filter(tier => tier.from < rows.length);
  const heightOf = (some: typeof tiers): number =>
    sumBy(some, tier => tier.height);
  const billEnd = 170 + heightOf(tiers);
  const unbilled = totals.artists - rows.length;
  const sunTop = billEnd + 26;
  const sunRadius = (620 - sunTop) / 2;
  return (
    <Poster paper="#1B1147" ink="#FFFFFF">
      <Wash colors={['#170F45', '#4E1C5D', '#AC2F68', '#F58F55']} />
      <Path
        d={repeat(26, index =>
          disc(
            (index * 97) % 360,
            (index * index * 13) % 84,
            0.6 + (index % 3) * 0.35,
          ),
        )}
        fill={SUN}
      />
      <Circle cx={180} cy={sunTop + sunRadius} r={sunRadius} fill={SUN} />
      <Path d="M0 520L66 470L176 530L270 482L360 526V640H0z" fill="#4D1950" />
      <Path d="M0 552L104 512L200 534L306 508L360 532V640H0z" fill="#1A0F30" />
      <Path
        d={repeat(
          5,
          index =>
            `M${26 + index * 68} ${612 - (index % 2) * 12}l18 -24l18 24h-13l-5 -11l-5 11z`,
        )}
        fill="#4D1950"
      />
      <Words
        text={
          precisionOf(period) === 'year'
            ? `My Fest ’${period.slice(2)}`
            : 'My Fest'
        }
        face="serifItalic"
        y={112}
        size={52}
        ink={SUN}
      />
      <Label
        text={
          precisionOf(period) === 'month'
            ? `${periodLabel(period, format)}, on one bill`
            : 'Everyone I saw, on one bill'
        }
        y={155}
      />
      {tiers.map(({from, to, size, height}, index) => (
        <Words
          key={from}
          text={rows
            .slice(from, to)
            .map(({name}) => (from > 0 ? inOnePiece(name) : name))
            .join(' • ')}
          face="poster"
          y={170 + heightOf(tiers.slice(0, index)) + height / 2}
          width={312}
          height={height - 4}
          size={size}
          ink={index % 2 ? SUN : undefined}
        />
      ))}
      {unbilled > 0 && (
        <Label text={`and ${format.number(unbilled)} more`} y={billEnd + 8} />
      )}
    </Poster>
  );
}

/** A short name is not split between two lines. */
function inOnePiece(name: string): string {
  return name.length < 24 ? name.replaceAll(' ', '\u00a0') : name;
}
