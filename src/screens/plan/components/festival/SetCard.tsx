import type {ReactNode} from 'react';
import {historyNotes} from '../../../../domain/plans/actHistory';
import {
  whenAndWhere,
  type FestivalSet,
} from '../../../../domain/plans/festival';
import {joinKnown} from '../../../../domain/words';
import {ItemCard} from '../../../../ui/ItemCard';
import {useFormat} from '../../../../ui/useFormat';
import {ToggleIcon} from '../ToggleIcon';
import {usePlanner} from './PlannerContext';
import {warningOf} from './setMarks';
import {useCanBeSeen} from './useCanBeSeen';

export function SetCard({set}: {set: FestivalSet}): ReactNode {
  const format = useFormat();
  const {clashes, histories, actions} = usePlanner();
  const canBeSeen = useCanBeSeen();
  const history = histories[set.artistId];
  return (
    <ItemCard
      title={set.artist}
      lines={[whenAndWhere(set, format)]}
      description={history && joinKnown(historyNotes(history))}
      tags={[warningOf(set, clashes)]}
      onPress={() => actions.open(set)}>
      <ToggleIcon
        label={`Plan ${set.artist}`}
        isOn={set.planned}
        icons={['star-outline', 'star']}
        tone="accent"
        onPress={() => actions.togglePlanned(set)}
      />
      {canBeSeen(set) && (
        <ToggleIcon
          label={`Seen ${set.artist}`}
          isOn={set.concertId !== null}
          icons={['check-circle-outline', 'check-circle']}
          tone="success"
          onPress={() => actions.toggleSeen(set)}
        />
      )}
    </ItemCard>
  );
}
