import {useNavigation} from '@react-navigation/native';
import {groupBy} from 'es-toolkit/array';
import type {ReactNode} from 'react';
import {yearOf} from '../../../../domain/dates';
import type {Sighting} from '../../../../storage/stats/readArtistProfile';
import {ColumnChart} from '../../../../ui/charts/ColumnChart';
import {SectionCard} from '../../../../ui/SectionCard';
import {ticketPrice} from '../../../../ui/ticketPrice';
import {useFormat} from '../../../../ui/useFormat';

/** A chart for each currency with prices to compare. A ticket to a show that they only opened was someone else's. */
export function PriceCards({history}: {history: Sighting[]}): ReactNode {
  const navigation = useNavigation();
  const format = useFormat();
  const columns = history.flatMap(({id, date, role, priceMinor, currency}) => {
    if (role === 'support' || priceMinor === null || currency === null) {
      return [];
    }
    const figure = ticketPrice({minor: priceMinor, currency}, format);
    return {
      key: id,
      currency,
      value: priceMinor,
      figure,
      label: yearOf(date),
      spoken: `${format.date(date)}: ${figure}`,
      onPress: () => navigation.navigate('Concert', {concertId: id}),
    };
  });

  return Object.entries(groupBy(columns, column => column.currency)).map(
    ([currency, prices]) =>
      prices.length > 1 && (
        <SectionCard key={currency} title={`Ticket prices in ${currency}`}>
          <ColumnChart columns={prices} />
        </SectionCard>
      ),
  );
}
