import {useNavigation} from '@react-navigation/native';
import {partition, sortBy} from 'es-toolkit/array';
import type {ReactNode} from 'react';
import {useGetFestivalsQuery} from '../../state/festivalApi';
import {LabelledDivider} from '../../ui/LabelledDivider';
import {Loaded} from '../../ui/Loaded';
import {MenuSheet} from '../../ui/MenuSheet';
import {RoundButton} from '../../ui/RoundButton';
import {Screen} from '../../ui/Screen';
import {TabHeader} from '../../ui/TabHeader';
import {useSheet} from '../../ui/useSheet';
import {CardList} from '../../ui/CardList';
import {useFestivalClock} from './components/festival/useFestivalClock';
import {useWhenUnlocked} from './components/festival/useWhenUnlocked';
import {BucketSummary} from './components/overview/BucketSummary';
import {
  ComingFestival,
  FirstFestival,
  PastFestival,
} from './components/overview/festivalCards';
import {PoolTiles} from './components/overview/PoolTiles';

export function PlanScreen(): ReactNode {
  const navigation = useNavigation();
  const menu = useSheet();
  const whenUnlocked = useWhenUnlocked();
  const {today} = useFestivalClock();
  const festivals = useGetFestivalsQuery();
  const [coming, past] = partition(
    festivals.data ?? [],
    ({endDate}) => endDate >= today,
  );

  const handleAddFestival = (): void =>
    whenUnlocked(() => navigation.navigate('FestivalForm', {}));

  return (
    <Screen>
      <TabHeader title="Plan">
        <RoundButton
          icon="compass-outline"
          label="Inspiration"
          onPress={() => navigation.navigate('Inspiration')}
        />
        <RoundButton
          isPrimary
          icon="plus"
          label="Add a plan"
          onPress={menu.open}
        />
      </TabHeader>
      <Loaded query={festivals}>
        {() => (
          <CardList
            items={past}
            keyOf={festival => festival.id}
            groupOf={() => 'Past festivals'}
            renderItem={festival => <PastFestival festival={festival} />}
            header={
              <>
                {sortBy(coming, ['startDate']).map(festival => (
                  <ComingFestival key={festival.id} festival={festival} />
                ))}
                {coming.length === 0 && (
                  <FirstFestival onPress={handleAddFestival} />
                )}
                <BucketSummary />
                <LabelledDivider label="Battles" />
                <PoolTiles />
              </>
            }
          />
        )}
      </Loaded>
      <MenuSheet
        sheet={menu}
        title="Add a plan"
        items={[
          {title: 'A festival', icon: 'tent', onPress: handleAddFestival},
          {
            title: 'A bucket list goal',
            icon: 'flag-checkered',
            onPress: () => navigation.navigate('BucketItem', {}),
          },
          {
            title: 'A song to hear',
            icon: 'music-note',
            onPress: () => navigation.navigate('SongWishes'),
          },
        ]}
      />
    </Screen>
  );
}
