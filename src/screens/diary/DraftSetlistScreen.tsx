import type {ReactNode} from 'react';
import type {ScreenProps} from '../../navigation/routes';
import {SetlistEditor} from './components/setlist/SetlistEditor';

/** Edits the setlists of a show that is still in the form. Nothing is saved until the show is. */
export function DraftSetlistScreen({
  navigation,
  route,
}: ScreenProps<'DraftSetlist'>): ReactNode {
  return (
    <SetlistEditor
      performances={route.params.performances}
      submitLabel="Done"
      onSubmit={(editedPerformances, allowLeaving) => {
        allowLeaving();
        navigation.popTo('ConcertForm', {editedPerformances}, {merge: true});
      }}
    />
  );
}
