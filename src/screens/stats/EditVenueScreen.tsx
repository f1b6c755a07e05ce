import {useRef, type ReactNode} from 'react';
import type {ScreenProps} from '../../navigation/routes';
import {useGetVenueQuery} from '../../state/statsApi';
import {ConfirmSheet} from '../../ui/ConfirmSheet';
import {useSheet} from '../../ui/useSheet';
import {VenueForm} from '../diary/components/venue/VenueForm';
import {NotInDiary} from './components/profile/NotInDiary';
import {useRename} from './components/tidy/useRename';

export function EditVenueScreen({
  navigation,
  route,
}: ScreenProps<'EditVenue'>): ReactNode {
  const {id} = route.params;
  const query = useGetVenueQuery(id);
  const mergeSheet = useSheet();
  const allowLeaving = useRef<() => void>(null);
  const renaming = useRename({
    onTaken: mergeSheet.open,
    onSaved: () => {
      allowLeaving.current?.();
      navigation.goBack();
    },
  });
  if (!query.data) {
    return <NotInDiary query={query} />;
  }

  return (
    <>
      <VenueForm
        venue={query.data}
        nameHint="To merge two venues, give this one the other’s name and city."
        submitLabel="Save venue"
        isSaving={renaming.isSaving}
        error={renaming.error}
        onSubmit={(edited, allow) => {
          allowLeaving.current = allow;
          renaming.save({
            kind: 'venue',
            id,
            name: edited.name,
            venueChanges: edited,
          });
        }}
      />
      <ConfirmSheet
        {...mergeSheet.props}
        title="Merge the two venues?"
        message={renaming.mergeWarning ?? ''}
        confirmLabel="Merge"
        cancelLabel="Keep editing"
        onConfirm={() => mergeSheet.closeThen(renaming.merge)}
      />
    </>
  );
}
