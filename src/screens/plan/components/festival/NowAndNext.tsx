import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {isDuring, type FestivalSet} from '../../../../domain/plans/festival';
import {nowAndNext} from '../../../../domain/plans/myPlan';
import type {Slot} from '../../../../domain/plans/setTimes';
import {joinKnown} from '../../../../domain/words';
import {space} from '../../../../theme/metrics';
import {StatTile} from '../../../../ui/StatTile';
import {useFormat} from '../../../../ui/useFormat';
import {usePlanner} from './PlannerContext';
import {useFestivalClock} from './useFestivalClock';

/** Further off than this, a time of day says more than a countdown. */
const COUNTDOWN_MINUTES = 90;

/** Shown only while the festival is on. */
export function NowAndNext({sets}: {sets: FestivalSet[]}): ReactNode {
  const format = useFormat();
  const {festival, actions} = usePlanner();
  const {today, minute} = useFestivalClock();
  const {now, next} = nowAndNext(sets, minute);
  if (now.length === 0 && !(next && isDuring(festival, today))) {
    return null;
  }

  const startOf = ({set: {day, start}, from}: Slot<FestivalSet>): string =>
    from - minute <= COUNTDOWN_MINUTES
      ? `in ${from - minute} min`
      : joinKnown(
          [
            day !== today && day && format.dayInMonth(day),
            start && format.time(start),
          ],
          ', ',
        );
  const tile = (
    label: string,
    set: FestivalSet,
    timing: string | null,
  ): ReactNode => (
    <StatTile
      key={set.id}
      label={label}
      value={set.artist}
      valueVariant="barTitle"
      detail={joinKnown([set.stage, timing])}
      onPress={() => actions.open(set)}
    />
  );
  return (
    <View style={styles.tiles}>
      {now.map(({set}) =>
        tile('Now', set, set.end && `until ${format.time(set.end)}`),
      )}
      {next && tile('Next', next.set, startOf(next))}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: {flexDirection: 'row', flexWrap: 'wrap', gap: space.sm},
});
