import {compact} from 'es-toolkit/array';
import type {ReactNode} from 'react';
import type {Concert} from '../../../../domain/concert';
import {listInWords} from '../../../../domain/words';
import {StatTiles} from '../../../../ui/StatTile';
import {ticketPrice} from '../../../../ui/ticketPrice';
import {useFormat} from '../../../../ui/useFormat';

export function ConcertFacts({concert}: {concert: Concert}): ReactNode {
  const format = useFormat();
  const {doorsTime, setTime, companions, priceMinor, currency} = concert;
  const facts = compact([
    doorsTime !== null && {label: 'Doors', value: format.time(doorsTime)},
    setTime !== null && {label: 'On stage', value: format.time(setTime)},
    companions.length > 0 && {
      label: 'Crew',
      value: format.count(companions.length, 'friend'),
      detail: listInWords(companions),
    },
    priceMinor !== null &&
      currency !== null && {
        label: 'Spent',
        value: ticketPrice({minor: priceMinor, currency}, format),
      },
  ]);

  return (
    <StatTiles
      tiles={facts.map(fact => ({...fact, valueVariant: 'barTitle'}))}
    />
  );
}
