import {zodResolver} from '@hookform/resolvers/zod';
import {compact, uniq} from 'es-toolkit/array';
import {range} from 'es-toolkit/math';
import {useState, type ReactNode} from 'react';
import {useController, useForm} from 'react-hook-form';
import {yearOf} from '../../domain/dates';
import {BUCKET_KIND_LABELS, BUCKET_KINDS} from '../../domain/plans/bucket';
import type {ScreenProps} from '../../navigation/routes';
import {useServices} from '../../services/ServicesContext';
import {
  useRemoveBucketItemMutation,
  useSaveBucketItemMutation,
} from '../../state/bucketApi';
import {ChoiceChips} from '../../ui/ChoiceChips';
import {Field} from '../../ui/form/Field';
import {TextField} from '../../ui/form/TextField';
import {useToday} from '../../ui/useToday';
import {KIND_ICONS} from './components/bucket/kinds';
import {ActField} from './components/form/ActField';
import {goalFormSchema, goalValuesOf} from './components/form/goalValues';
import {PlaceFields} from './components/form/PlaceFields';
import {PlanForm} from './components/form/PlanForm';

const KIND_CHOICES = BUCKET_KINDS.map(value => ({
  value,
  label: BUCKET_KIND_LABELS[value],
  icon: KIND_ICONS[value],
}));
const YEARS_OFFERED = 20;

export function BucketItemScreen({
  route,
}: ScreenProps<'BucketItem'>): ReactNode {
  const {item, kind: startingKind = item?.kind ?? 'artist'} = route.params;
  const {randomId} = useServices();
  const [id] = useState(() => item?.id ?? randomId());
  const [saveItem] = useSaveBucketItemMutation();
  const [removeItem] = useRemoveBucketItemMutation();
  const form = useForm({
    resolver: zodResolver(goalFormSchema),
    defaultValues: goalValuesOf(startingKind, item),
  });
  const {control} = form;
  const kind = useController({control, name: 'kind'}).field;
  const targetYear = useController({control, name: 'targetYear'}).field;

  const thisYear = Number(yearOf(useToday()));
  const years = uniq(
    compact([item?.targetYear, ...range(thisYear, thisYear + YEARS_OFFERED)]),
  ).sort();

  return (
    <PlanForm
      title={item ? 'Edit goal' : 'New goal'}
      form={form}
      saveLabel="Save goal"
      save={draft => saveItem({id, draft, opened: item})}
      removal={
        item && {
          title: `Remove ${item.label}?`,
          message:
            'It leaves your bucket list and its battles. Your shows stay as they are.',
          remove: () => removeItem(id),
        }
      }>
      <ChoiceChips
        scrolls
        label="Kind of goal"
        choices={KIND_CHOICES}
        value={kind.value}
        onChange={kind.onChange}
      />
      {kind.value === 'artist' && (
        <ActField placeholder="Who do you want to see?" autoFocus={!item} />
      )}
      {kind.value === 'venue' && <PlaceFields />}
      {kind.value === 'festival' && (
        <TextField
          control={control}
          name="festival"
          label="Festival name"
          hint="Any year of it counts."
          autoCapitalize="words"
        />
      )}
      <Field label="Target year">
        <ChoiceChips
          scrolls
          label="Target year"
          choices={[
            {value: null, label: 'Some day'},
            ...years.map(value => ({value, label: String(value)})),
          ]}
          value={targetYear.value}
          onChange={targetYear.onChange}
        />
      </Field>
    </PlanForm>
  );
}
