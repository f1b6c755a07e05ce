import {partition} from 'es-toolkit/array';
import type {ReactNode} from 'react';
import type {FestivalSet} from '../../../../domain/plans/festival';
import {slotsOf} from '../../../../domain/plans/setTimes';
import {Button} from '../../../../ui/Button';
import {EmptyState} from '../../../../ui/EmptyState';
import {useFormat} from '../../../../ui/useFormat';
import {CardList} from '../../../../ui/CardList';
import {NotificationsOffNotice} from '../../../reminders/NotificationsOffNotice';
import {NowAndNext} from './NowAndNext';
import {SetCard} from './SetCard';
import {useFestivalClock} from './useFestivalClock';

export function MyPlan({
  sets,
  onBrowse,
}: {
  sets: FestivalSet[];
  onBrowse(): void;
}): ReactNode {
  const format = useFormat();
  const listed = sets.filter(set => !set.dropped);
  // In the field, today matters more than the days that are over.
  const {today} = useFestivalClock();
  const [over, ahead] = partition(
    slotsOf(listed).map(slot => slot.set),
    ({day}) => day !== null && day < today,
  );
  const groupOf = ({dropped, day, start}: FestivalSet): string => {
    if (dropped) {
      return 'Gone from the timetable';
    }
    return day && start ? format.dayInYear(day) : 'Times to come';
  };
  return (
    <CardList
      items={[
        ...sets.filter(set => set.dropped),
        ...ahead,
        ...listed.filter(set => !set.day || !set.start),
        ...over,
      ]}
      keyOf={set => set.id}
      groupOf={groupOf}
      renderItem={set => <SetCard set={set} />}
      header={
        <>
          <NotificationsOffNotice loss="remind you before your sets" />
          <NowAndNext sets={sets} />
        </>
      }
      whenEmpty={
        <EmptyState
          picture="star-outline"
          title="Nothing planned yet"
          message="Star the sets that you want to see, and any clashes will show here.">
          <Button label="Browse the line-up" onPress={onBrowse} />
        </EmptyState>
      }
    />
  );
}
