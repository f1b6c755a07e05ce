import {useNavigation} from '@react-navigation/native';
import {useState, type ReactNode} from 'react';
import {ALL_TIME, periodLabel} from '../../domain/period';
import {useGetOverviewQuery} from '../../state/statsApi';
import {Button} from '../../ui/Button';
import {EmptyState} from '../../ui/EmptyState';
import {Loaded} from '../../ui/Loaded';
import {RoundButton} from '../../ui/RoundButton';
import {Screen} from '../../ui/Screen';
import {TabHeader} from '../../ui/TabHeader';
import {useFormat} from '../../ui/useFormat';
import {useAddConcert} from '../diary/useAddConcert';
import {OverviewPage} from './components/overview/OverviewPage';
import {PeriodPicker} from './components/overview/PeriodPicker';

export function StatsScreen(): ReactNode {
  const navigation = useNavigation();
  const format = useFormat();
  const addConcert = useAddConcert();
  const [period, setPeriod] = useState(ALL_TIME);
  const query = useGetOverviewQuery(period);
  const isDiaryEmpty =
    query.data?.period === ALL_TIME && query.data.totals.shows === 0;

  if (isDiaryEmpty) {
    return (
      <Screen>
        <TabHeader title="Stats" />
        <EmptyState
          picture="chart-box-outline"
          title="Your numbers start here"
          message="Log a show that you’ve been to, and see who you’ve seen most, where you go and what you spend.">
          <Button icon="plus" label="Add a show" onPress={addConcert} />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen>
      <TabHeader title="Stats">
        <RoundButton
          icon="binoculars"
          label="Discoveries"
          onPress={() => navigation.navigate('Discovery')}
        />
        <RoundButton
          icon="map-marker-radius"
          label="Venue map"
          onPress={() => navigation.navigate('VenueMap')}
        />
        <RoundButton
          icon="bookshelf"
          label="Library"
          onPress={() => navigation.navigate('Library')}
        />
      </TabHeader>
      <PeriodPicker period={period} onChange={setPeriod} />
      <Loaded query={query}>
        {overview =>
          overview.totals.shows > 0 || overview.spend.length > 0 ? (
            <OverviewPage key={overview.period} overview={overview} />
          ) : (
            <EmptyState
              picture="calendar-blank"
              title={`No shows in ${periodLabel(overview.period, format)}`}
              message="A show counts once you’ve been to it.">
              <Button
                kind="secondary"
                label="See all time"
                onPress={() => setPeriod(ALL_TIME)}
              />
            </EmptyState>
          )
        }
      </Loaded>
    </Screen>
  );
}
