import {sumBy} from 'es-toolkit/math';
import type {ReactNode} from 'react';
import {G, Path} from 'react-native-svg';
import {priceText, type Money} from '../domain/money';
import {periodLabel} from '../domain/period';
import {joinKnown} from '../domain/words';
import {Poster} from './kit/Poster';
import {At, Barcode, disc, repeat} from './kit/shapes';
import type {CardProps} from './kit/stage';
import {Words} from './kit/Words';

const INK = '#17171A';
const CURRENCIES_TOTALLED = 4;

/** A till receipt, as long as the tickets on it. */
export function ReceiptCard({
  facts: {period, tickets, spend},
  format,
  hidesPrices,
}: CardProps<'receipt'>): ReactNode {
  const price = (money: Money): string =>
    hidesPrices ? '**.**' : priceText(money);
  const [main] = spend;
  const others = (main?.tickets ?? 0) - tickets.length;
  const items = tickets.map(ticket => [
    ticket.name,
    joinKnown(
      [ticket.currency !== main?.currency && ticket.currency, price(ticket)],
      ' ',
    ),
  ]);
  if (main && others > 0) {
    items.push([
      format.count(others, 'other'),
      price({
        ...main,
        minor: main.minor - sumBy(tickets, ticket => ticket.minor),
      }),
    ]);
  }
  const totals = spend.slice(0, CURRENCIES_TOTALLED);
  const notes = [
    ...(spend.length > totals.length
      ? [['Other currencies', format.number(spend.length - totals.length)]]
      : []),
    ['Tickets', format.number(sumBy(spend, total => total.tickets))],
    ['Regrets', '0'],
  ];
  const row = Math.min(38, 268 / (items.length + totals.length + notes.length));
  const totalsTop = 80 + items.length * row + 10;
  const notesTop = totalsTop + totals.length * row + 10;
  const foot = notesTop + notes.length * row + 72;
  const roll = `M36 0h288v${foot}${repeat(18, () => 'l-8 7l-8 -7')}z`;

  const lines = (
    pairs: string[][],
    top: number,
    face: 'mono' | 'monoBold',
    size: number,
  ): ReactNode =>
    pairs.map(([name, amount], index) => (
      <At key={index} y={top + (index + 0.5) * row}>
        <Words
          text={name}
          caps
          face={face}
          left={56}
          y={0}
          width={154}
          height={row - 1}
          size={size}
        />
        <Words
          text={amount}
          face={face}
          right={304}
          y={0}
          width={88}
          size={size}
        />
      </At>
    ));

  return (
    <Poster paper="#17483B" ink={INK} markInk="#D8EBDD">
      <Path
        d={disc(318, 590, 62) + disc(326, 594, 60) + disc(20, 40, 58)}
        fill="none"
        stroke="#0F372C"
        strokeWidth={5}
      />
      <G transform={`rotate(-2 180 310) translate(0 ${306 - foot / 2})`}>
        <Path d={roll} fill="#00000040" transform="translate(5 6)" />
        <Path d={roll} fill="#F7F4EB" />
        <Words text="THE DAMAGE" face="monoBold" y={32} size={26} />
        <Words text={periodLabel(period, format)} caps y={57} size={13} />
        <Path
          d={[75, totalsTop - 5, notesTop - 5]
            .map(y => `M56 ${y}h248`)
            .join('')}
          stroke={INK}
          strokeDasharray="4 3"
        />
        {lines(items, 80, 'mono', 13)}
        {lines(
          totals.map(total => [`Total ${total.currency}`, price(total)]),
          totalsTop,
          'monoBold',
          16,
        )}
        {lines(notes, notesTop, 'mono', 13)}
        <Barcode x={90} y={foot - 64} width={180} height={34} ink={INK} />
        <Words text="NO REFUNDS. NONE WANTED." y={foot - 16} size={12} />
      </G>
    </Poster>
  );
}
