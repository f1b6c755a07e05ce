import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {historyNotes} from '../../../../domain/plans/actHistory';
import {whenAndWhere} from '../../../../domain/plans/festival';
import {joinKnown, listInWords} from '../../../../domain/words';
import {AppText} from '../../../../ui/AppText';
import {Button} from '../../../../ui/Button';
import {Notice} from '../../../../ui/Notice';
import {Sheet} from '../../../../ui/Sheet';
import {useFormat} from '../../../../ui/useFormat';
import {usePlanner} from './PlannerContext';
import {useCanBeSeen} from './useCanBeSeen';

export function SetSheet(): ReactNode {
  const navigation = useNavigation();
  const format = useFormat();
  const {festival, clashes, histories, actions} = usePlanner();
  const canBeSeen = useCanBeSeen();
  const set = actions.subject;
  if (!set) {
    return null;
  }

  const {props, closeThen} = actions.sheets.details;
  const {concertId} = set;
  const history = histories[set.artistId];
  const overlaps = clashes
    .get(set.id)
    ?.map(({artist, minutes}) => `${artist} for ${minutes} min`);
  return (
    <Sheet {...props} title={set.artist}>
      <AppText variant="strong" tone="secondary">
        {whenAndWhere(set, format)}
      </AppText>
      <Notice
        tone="accent"
        message={history && joinKnown(historyNotes(history))}
      />
      <Notice message={overlaps && `Clashes with ${listInWords(overlaps)}.`} />
      {set.dropped && (
        <Notice message="This set was not in the latest timetable that you imported." />
      )}
      {concertId ? (
        <Button
          icon="book-music"
          label="Open in the diary"
          onPress={() =>
            closeThen(() => navigation.navigate('Concert', {concertId}))
          }
        />
      ) : (
        <Button
          kind={set.planned ? 'secondary' : 'primary'}
          icon={set.planned ? 'star-off' : 'star'}
          label={set.planned ? 'Take off my plan' : 'Add to my plan'}
          onPress={() => closeThen(() => actions.togglePlanned(set))}
        />
      )}
      {canBeSeen(set) && (
        <Button
          kind={set.planned && !concertId ? 'primary' : 'secondary'}
          icon={concertId ? 'close-circle-outline' : 'check-circle'}
          label={concertId ? 'Unmark as seen' : 'Mark as seen'}
          onPress={() => closeThen(() => actions.toggleSeen(set))}
        />
      )}
      <Button
        kind="plain"
        label="Edit set"
        onPress={() =>
          closeThen(() => navigation.navigate('SetForm', {festival, set}))
        }
      />
    </Sheet>
  );
}
