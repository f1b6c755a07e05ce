import {useNavigation} from '@react-navigation/native';
import {sumBy} from 'es-toolkit/math';
import type {ReactNode} from 'react';
import {useController, useWatch} from 'react-hook-form';
import {performancesOf, withPerformances} from '../../../../domain/setlist';
import {Button} from '../../../../ui/Button';
import {Field} from '../../../../ui/form/Field';
import {firstMessage} from '../../../../ui/form/firstMessage';
import {useFormat} from '../../../../ui/useFormat';
import {useConcertForm} from './concertFormValues';
import {useHandedBack} from './useHandedBack';

export function SetlistField(): ReactNode {
  const navigation = useNavigation();
  const format = useFormat();
  const {control, getValues, setValue} = useConcertForm();
  const {field, fieldState} = useController({control, name: 'setlist'});
  const acts = useWatch({control, name: 'acts'});
  const songCount = field.value.length + sumBy(acts, act => act.setlist.length);

  useHandedBack('editedPerformances', performances => {
    const edited = withPerformances(getValues(), performances);
    field.onChange(edited.setlist);
    setValue('acts', edited.acts, {shouldDirty: true});
  });

  return (
    <Field label="Setlist" error={firstMessage(fieldState.error)}>
      <Button
        kind="secondary"
        icon="playlist-music"
        label={
          songCount > 0
            ? `Edit ${format.count(songCount, 'song')}`
            : 'Add songs'
        }
        onPress={() =>
          navigation.navigate('DraftSetlist', {
            performances: performancesOf(getValues()),
          })
        }
      />
    </Field>
  );
}
