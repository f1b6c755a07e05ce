import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {joinKnown} from '../../domain/words';
import type {ScreenProps} from '../../navigation/routes';
import {
  useGetSpendQuery,
  useGetTicketsInScopeInfiniteQuery,
} from '../../state/statsApi';
import type {Ticket} from '../../storage/stats/readSpend';
import {space} from '../../theme/metrics';
import {BarHeader} from '../../ui/BarHeader';
import {EmptyState} from '../../ui/EmptyState';
import {PagedList} from '../../ui/PagedList';
import {Screen} from '../../ui/Screen';
import {StatTiles} from '../../ui/StatTile';
import {ticketPrice} from '../../ui/ticketPrice';
import {useFormat} from '../../ui/useFormat';
import {NameRow} from './components/NameRow';

export function SpendingScreen({
  navigation,
  route,
}: ScreenProps<'Spending'>): ReactNode {
  const {title, scope} = route.params;
  const format = useFormat();
  const tickets = useGetTicketsInScopeInfiniteQuery(scope);
  const {data: spend = []} = useGetSpendQuery(scope);

  const tiles = spend.map(total => ({
    label: total.currency,
    value: format.money(total),
    valueVariant: 'barTitle' as const,
    detail: format.count(total.tickets, 'ticket'),
  }));
  const open = ({kind, id, name}: Ticket): void =>
    kind === 'festival'
      ? navigation.navigate('Shows', {title: name, scope: {festivalId: id}})
      : navigation.navigate('Concert', {concertId: id});

  return (
    <Screen>
      <BarHeader title={`Spent · ${title}`} />
      <PagedList
        query={tickets}
        keyOf={ticket => ticket.id}
        header={
          <View style={styles.totals}>
            <StatTiles tiles={tiles} />
          </View>
        }
        renderRow={ticket => (
          <NameRow
            name={ticket.name}
            detail={joinKnown([
              format.date(ticket.date),
              ticket.kind === 'festival' && 'Festival ticket',
            ])}
            figure={ticketPrice(ticket, format)}
            onPress={() => open(ticket)}
          />
        )}
        whenEmpty={
          <EmptyState
            picture="receipt-text-outline"
            title="No prices yet"
            message="Give a show its ticket price, and it’s added up here."
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({totals: {paddingBottom: space.md}});
