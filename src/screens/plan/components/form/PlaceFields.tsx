import type {ReactNode} from 'react';
import {useFormContext, useWatch} from 'react-hook-form';
import {venueIdOf} from '../../../../domain/ids';
import type {Venue} from '../../../../domain/venue';
import {joinKnown} from '../../../../domain/words';
import {Suggestions} from '../../../../ui/form/Suggestions';
import {TextField} from '../../../../ui/form/TextField';
import {useVenueSuggestions} from '../../../diary/components/form/useVenueSuggestions';
import type {PlaceValues} from './placeValues';

export function PlaceFields(): ReactNode {
  const {control, setValue} = useFormContext<PlaceValues>();
  const [name, city] = useWatch({control, name: ['venueName', 'city']});
  const suggested = useVenueSuggestions(name);

  const handlePick = (venue: Venue): void => {
    setValue('pickedVenue', venue);
    setValue('city', venue.city ?? '');
    setValue('venueName', venue.name, {
      shouldDirty: true,
      shouldValidate: true,
    });
  };

  return (
    <>
      <TextField
        control={control}
        name="venueName"
        label="Venue name"
        placeholder="Where?"
        autoCapitalize="words">
        <Suggestions
          items={suggested.filter(
            venue => venue.id !== venueIdOf({name, city}),
          )}
          labelOf={venue => joinKnown([venue.name, venue.city])}
          onPick={handlePick}
        />
      </TextField>
      {name !== '' && (
        <TextField
          control={control}
          name="city"
          label="City"
          autoCapitalize="words"
        />
      )}
    </>
  );
}
