import {useMemo, type ReactNode} from 'react';
import type {Day} from '../../../../domain/dates';
import {timetableOf} from '../../../../domain/plans/timetable';
import {useGetSetsQuery} from '../../../../state/festivalApi';
import {EmptyState} from '../../../../ui/EmptyState';
import {Loaded} from '../../../../ui/Loaded';
import {usePlanner} from '../festival/PlannerContext';
import {TimetableGrid} from './TimetableGrid';

export function DayTimetable({
  day,
  waysToAdd,
}: {
  day: Day;
  waysToAdd: ReactNode;
}): ReactNode {
  const {id: festivalId, stages} = usePlanner().festival;
  const query = useGetSetsQuery({festivalId, day});
  const timetable = useMemo(
    () => timetableOf(query.data ?? [], stages),
    [query.data, stages],
  );
  return (
    <Loaded query={query}>
      {() =>
        timetable ? (
          <TimetableGrid timetable={timetable} />
        ) : (
          <EmptyState
            picture="clock-outline"
            title="No times for this day"
            message="Add them once they are out. What you have starred is kept.">
            {waysToAdd}
          </EmptyState>
        )
      }
    </Loaded>
  );
}
