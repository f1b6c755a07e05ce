import type {ReactNode} from 'react';
import {useFormContext, useWatch} from 'react-hook-form';
import {TextField} from '../../../../ui/form/TextField';
import {NameSuggestions} from '../../../diary/components/form/NameSuggestions';

/** For any form, under a `FormProvider`, that has an `artist`. */
export function ActField(box: {
  placeholder: string;
  autoFocus?: boolean;
}): ReactNode {
  const {control, setValue} = useFormContext<{artist: string}>();
  const typed = useWatch({control, name: 'artist'});
  const handlePick = (name: string): void =>
    setValue('artist', name, {shouldDirty: true, shouldValidate: true});
  return (
    <TextField
      control={control}
      name="artist"
      label="Artist name"
      autoCapitalize="words"
      {...box}>
      <NameSuggestions
        table="artists"
        typed={typed}
        except={[typed]}
        onPick={handlePick}
      />
    </TextField>
  );
}
