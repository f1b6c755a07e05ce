import type {ReactNode} from 'react';
import {useController} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import {ROLE_LABELS, type Act} from '../../../../domain/concert';
import {space} from '../../../../theme/metrics';
import {AppText} from '../../../../ui/AppText';
import {Chip} from '../../../../ui/Chip';
import {firstMessage} from '../../../../ui/form/firstMessage';
import {IconButton} from '../../../../ui/IconButton';
import {useConcertForm} from './concertFormValues';
import {NameAdder} from './NameAdder';

export function ActsField(): ReactNode {
  const {field, fieldState} = useController({
    control: useConcertForm().control,
    name: 'acts',
  });
  const acts = field.value;

  const handleSwapRole = (swapped: Act): void => {
    const role = swapped.role === 'support' ? 'coHeadliner' : 'support';
    field.onChange(acts.map(act => (act === swapped ? {...act, role} : act)));
  };

  return (
    <NameAdder
      label="Who else played?"
      placeholder="Support act or co-headliner"
      name="typedAct"
      table="artists"
      added={acts.map(act => act.name)}
      error={firstMessage(fieldState.error)}
      onAdd={name =>
        field.onChange([...acts, {name, role: 'support', setlist: []}])
      }>
      {acts.map(act => (
        <View key={act.name} style={styles.act}>
          <AppText variant="strong" style={styles.name}>
            {act.name}
          </AppText>
          <Chip
            label={ROLE_LABELS[act.role]}
            aria-label={`${act.name}: ${ROLE_LABELS[act.role]}. Change role`}
            trailingIcon="swap-horizontal"
            isSelected={act.role === 'coHeadliner'}
            onPress={() => handleSwapRole(act)}
          />
          <IconButton
            icon="close"
            label={`Remove ${act.name}`}
            onPress={() => field.onChange(acts.filter(other => other !== act))}
          />
        </View>
      ))}
    </NameAdder>
  );
}

const styles = StyleSheet.create({
  act: {flexDirection: 'row', alignItems: 'center'},
  name: {flex: 1, marginRight: space.sm},
});
