import {round} from 'es-toolkit/math';
import type {ReactNode} from 'react';
import {useController, useWatch} from 'react-hook-form';
import {parseCoordinates} from '../../../../domain/coordinates';
import {TextField} from '../../../../ui/form/TextField';
import {DropPinButton} from './DropPinButton';
import type {VenueControl} from './venueFormValues';

/** About a metre. */
const DECIMALS = 5;

export function PlaceField({control}: {control: VenueControl}): ReactNode {
  const {field} = useController({control, name: 'coordinates'});
  const [city, country] = useWatch({control, name: ['city', 'country']});
  return (
    <>
      <TextField
        control={control}
        name="coordinates"
        label="Coordinates"
        keyboardType="numbers-and-punctuation"
        placeholder="Latitude, longitude"
        hint="Type them, or paste them from any map app."
      />
      <DropPinButton
        place={parseCoordinates(field.value)}
        city={city}
        country={country}
        onDrop={({lat, lng}) =>
          field.onChange(`${round(lat, DECIMALS)}, ${round(lng, DECIMALS)}`)
        }
      />
    </>
  );
}
