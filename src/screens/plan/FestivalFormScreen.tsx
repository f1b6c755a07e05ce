import {zodResolver} from '@hookform/resolvers/zod';
import {useMemo, useState, type ReactNode} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import type {ScreenProps} from '../../navigation/routes';
import {useServices} from '../../services/ServicesContext';
import {useSaveFestivalMutation} from '../../state/festivalApi';
import {useSettings} from '../../state/settingsApi';
import {TextField} from '../../ui/form/TextField';
import {useFormat} from '../../ui/useFormat';
import {useToday} from '../../ui/useToday';
import {PriceField} from '../diary/components/form/PriceField';
import {DayField} from './components/form/DayField';
import {
  festivalFormSchema,
  festivalValuesOf,
} from './components/form/festivalValues';
import {PlaceFields} from './components/form/PlaceFields';
import {PlanForm} from './components/form/PlanForm';

export function FestivalFormScreen({
  navigation,
  route,
}: ScreenProps<'FestivalForm'>): ReactNode {
  const {festival} = route.params;
  const {randomId} = useServices();
  const {currency} = useSettings();
  const today = useToday();
  const decimalMark = useFormat().decimalMark();
  const [id] = useState(() => festival?.id ?? randomId());
  const [saveFestival] = useSaveFestivalMutation();
  const form = useForm({
    resolver: useMemo(
      () => zodResolver(festivalFormSchema(decimalMark)),
      [decimalMark],
    ),
    defaultValues: festivalValuesOf(festival, currency, decimalMark),
  });
  const startDate = useWatch({control: form.control, name: 'startDate'});

  return (
    <PlanForm
      title={festival ? 'Edit festival' : 'New festival'}
      form={form}
      saveLabel="Save festival"
      save={draft => saveFestival({id, draft, opened: festival})}
      onSaved={
        festival
          ? undefined
          : () => navigation.replace('Festival', {festivalId: id})
      }>
      <TextField
        control={form.control}
        name="name"
        label="Festival name"
        autoCapitalize="words"
        autoFocus={!festival}
      />
      <DayField name="startDate" label="First day" likelyDay={today} />
      <DayField
        name="endDate"
        label="Last day"
        likelyDay={startDate || today}
      />
      <PlaceFields />
      <PriceField />
    </PlanForm>
  );
}
