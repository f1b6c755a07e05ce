import type {ReactNode} from 'react';
import type {ScreenProps} from '../../navigation/routes';
import {VenueForm} from './components/venue/VenueForm';

/** Edits the venue of a show that is still in the form. Nothing is saved until the show is. */
export function DraftVenueScreen({
  navigation,
  route,
}: ScreenProps<'DraftVenue'>): ReactNode {
  return (
    <VenueForm
      venue={route.params.venue}
      submitLabel="Done"
      onSubmit={(editedVenue, allowLeaving) => {
        allowLeaving();
        navigation.popTo('ConcertForm', {editedVenue}, {merge: true});
      }}
    />
  );
}
