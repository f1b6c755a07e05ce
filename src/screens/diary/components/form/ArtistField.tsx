import type {ReactNode} from 'react';
import {useWatch} from 'react-hook-form';
import {TextField} from '../../../../ui/form/TextField';
import {useConcertForm} from './concertFormValues';
import {NameSuggestions} from './NameSuggestions';

export function ArtistField({autoFocus}: {autoFocus: boolean}): ReactNode {
  const {control, setFocus, setValue} = useConcertForm();
  const artist = useWatch({control, name: 'artist'});
  return (
    <TextField
      control={control}
      name="artist"
      label="Artist"
      placeholder="Who played?"
      autoFocus={autoFocus}
      autoCapitalize="words"
      returnKeyType="next"
      onSubmitEditing={() => setFocus('venue')}>
      <NameSuggestions
        table="artists"
        typed={artist}
        except={[artist]}
        onPick={name =>
          setValue('artist', name, {shouldDirty: true, shouldValidate: true})
        }
      />
    </TextField>
  );
}
