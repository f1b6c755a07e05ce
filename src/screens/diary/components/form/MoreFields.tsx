import type {ReactNode} from 'react';
import {useController} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import {space} from '../../../../theme/metrics';
import {AppText} from '../../../../ui/AppText';
import {Card} from '../../../../ui/Card';
import {ChipRow} from '../../../../ui/ChipRow';
import {Field} from '../../../../ui/form/Field';
import {TextField} from '../../../../ui/form/TextField';
import {TimeChip} from '../../../../ui/form/TimeChip';
import {Icon} from '../../../../ui/Icon';
import {SwitchRow} from '../../../../ui/SwitchRow';
import {ActsField} from './ActsField';
import {CompanionsField} from './CompanionsField';
import {useConcertForm} from './concertFormValues';
import {PhotosField} from './PhotosField';
import {PriceField} from './PriceField';
import {SetlistField} from './SetlistField';

export function MoreFields({
  isExpanded,
  onToggle,
}: {
  isExpanded: boolean;
  onToggle(): void;
}): ReactNode {
  const {control} = useConcertForm();
  return (
    <>
      <Card
        aria-label="More about the night"
        aria-expanded={isExpanded}
        onPress={onToggle}
        style={styles.toggle}>
        <View style={styles.toggleWords}>
          <AppText variant="heading">More about the night</AppText>
          <AppText variant="caption" tone="secondary">
            Support, crew, price, photos, setlist, mood
          </AppText>
        </View>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} />
      </Card>
      {/* Hidden, not unmounted: the photos field clears away unsaved photos when it unmounts. */}
      <View style={[styles.fields, !isExpanded && styles.hidden]}>
        <ActsField />
        <CompanionsField />
        <PriceField />
        <TimesField />
        <PhotosField />
        <SetlistField />
        <TextField
          multiline
          control={control}
          name="moodNote"
          label="How did the night feel?"
          placeholder="What do you want to remember?"
        />
        <CancelledField />
      </View>
    </>
  );
}

function TimesField(): ReactNode {
  const {control} = useConcertForm();
  const doors = useController({control, name: 'doorsTime'}).field;
  const set = useController({control, name: 'setTime'}).field;
  return (
    <Field label="Times">
      <ChipRow>
        <TimeChip
          label="Doors"
          likelyValue="19:00"
          value={doors.value}
          onChange={doors.onChange}
        />
        <TimeChip
          label="On stage"
          likelyValue="21:00"
          value={set.value}
          onChange={set.onChange}
        />
      </ChipRow>
    </Field>
  );
}

function CancelledField(): ReactNode {
  const {field} = useController({
    control: useConcertForm().control,
    name: 'cancelled',
  });
  return (
    <SwitchRow
      title="Cancelled"
      subtitle="Stays in your diary, but counts in no stats"
      value={field.value}
      onChange={field.onChange}
    />
  );
}

const styles = StyleSheet.create({
  toggle: {flexDirection: 'row', alignItems: 'center', gap: space.sm},
  toggleWords: {flex: 1, gap: 2},
  fields: {gap: space.card},
  hidden: {display: 'none'},
});
