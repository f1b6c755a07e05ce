import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {isUnlocked} from '../../../../domain/access';
import {daysBetween} from '../../../../domain/dates';
import {joinKnown} from '../../../../domain/words';
import {useTier} from '../../../../state/useTier';
import type {FestivalSummary} from '../../../../storage/festivals/readFestivals';
import {ItemCard} from '../../../../ui/ItemCard';
import {Thumbnail} from '../../../../ui/Thumbnail';
import {useFormat} from '../../../../ui/useFormat';
import {useToday} from '../../../../ui/useToday';
import {Poster} from '../Poster';

export function ComingFestival({
  festival,
}: {
  festival: FestivalSummary;
}): ReactNode {
  const navigation = useNavigation();
  const format = useFormat();
  const today = useToday();
  const {id, name, startDate, setCount, plannedCount, seenCount} = festival;
  const days = Math.max(0, daysBetween(today, startDate));
  const [count, state] =
    seenCount > 0 ? [seenCount, 'seen'] : [plannedCount, 'planned'];
  const progress =
    setCount === 0
      ? 'No line-up yet'
      : `${format.number(count)} of ${format.count(setCount, 'set')} ${state}`;
  return (
    <Poster
      overline={['On now', 'Tomorrow'][days] ?? `In ${days} days`}
      title={name}
      lines={[
        format.days(festival.startDate, festival.endDate),
        joinKnown([festival.venue?.name, progress]),
      ]}
      onPress={() => navigation.navigate('Festival', {festivalId: id})}
    />
  );
}

export function FirstFestival({onPress}: {onPress(): void}): ReactNode {
  const isLocked = !isUnlocked(useTier());
  return (
    <Poster
      icon={isLocked ? 'lock' : 'tent'}
      overline={isLocked ? 'With a subscription' : 'Festival planner'}
      title="Plan a festival"
      lines={['Stages, set times and clashes, with no signal needed']}
      onPress={onPress}
    />
  );
}

export function PastFestival({
  festival,
}: {
  festival: FestivalSummary;
}): ReactNode {
  const navigation = useNavigation();
  const format = useFormat();
  const {id, name, seenCount} = festival;
  return (
    <ItemCard
      title={name}
      lines={[format.days(festival.startDate, festival.endDate)]}
      tags={[
        seenCount > 0 && {
          label: `${format.count(seenCount, 'set')} seen`,
          icon: 'check-circle',
          tone: 'success',
        },
      ]}
      picture={<Thumbnail name={name} size={56} />}
      onPress={() => navigation.navigate('Festival', {festivalId: id})}
    />
  );
}
