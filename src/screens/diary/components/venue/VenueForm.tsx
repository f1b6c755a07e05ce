import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactNode} from 'react';
import {useController, useForm, useWatch} from 'react-hook-form';
import {countryName, listCountries} from '../../../../domain/countries';
import {
  TIER_LABELS,
  tierOf,
  VENUE_TIERS,
  type VenueDraft,
} from '../../../../domain/venue';
import {AppText} from '../../../../ui/AppText';
import {Button} from '../../../../ui/Button';
import {ChoiceChips} from '../../../../ui/ChoiceChips';
import {Field} from '../../../../ui/form/Field';
import {FormPage} from '../../../../ui/form/FormPage';
import type {Option} from '../../../../ui/form/OptionList';
import {SelectBox} from '../../../../ui/form/SelectBox';
import {TextField} from '../../../../ui/form/TextField';
import {Notice} from '../../../../ui/Notice';
import {useLeaveGuard} from '../../../../ui/useLeaveGuard';
import {PlaceField} from './PlaceField';
import {
  typedCapacity,
  venueFormSchema,
  venueFormValues,
  type VenueControl,
} from './venueFormValues';

interface Props {
  venue: VenueDraft;
  nameHint?: string;
  submitLabel: string;
  onSubmit(venue: VenueDraft, allowLeaving: () => void): void;
  isSaving?: boolean;
  error?: string;
}

const TIER_CHOICES = VENUE_TIERS.map(value => ({
  value,
  label: TIER_LABELS[value],
}));

export function VenueForm({
  venue,
  nameHint,
  submitLabel,
  onSubmit,
  isSaving,
  error,
}: Props): ReactNode {
  const {control, formState, handleSubmit} = useForm({
    resolver: zodResolver(venueFormSchema),
    defaultValues: venueFormValues(venue),
  });
  const guard = useLeaveGuard(formState.isDirty);

  return (
    <FormPage
      title="Venue details"
      footer={
        <>
          <Notice message={error} />
          <Button
            label={submitLabel}
            isBusy={isSaving}
            onPress={handleSubmit(edited =>
              onSubmit(edited, guard.allowLeaving),
            )}
          />
        </>
      }>
      <TextField
        control={control}
        name="name"
        label="Name"
        hint={nameHint}
        autoCapitalize="words"
      />
      <TextField
        control={control}
        name="city"
        label="City"
        autoCapitalize="words"
        autoFocus={venue.city === null}
      />
      <CountryField control={control} />
      <TextField
        control={control}
        name="capacity"
        label="Capacity"
        inputMode="numeric"
        placeholder="How many people fit?"
      />
      <TierField control={control} />
      <PlaceField control={control} />
      {guard.prompt}
    </FormPage>
  );
}

function countryOptions(): Option[] {
  const countries = listCountries().map(({code, name, otherNames}) => ({
    value: code,
    label: name,
    keywords: otherNames,
  }));
  return [{value: null, label: 'No country'}, ...countries];
}

function CountryField({control}: {control: VenueControl}): ReactNode {
  const {field, fieldState} = useController({control, name: 'country'});
  return (
    <Field label="Country" error={fieldState.error?.message}>
      <SelectBox
        label="Country"
        value={field.value}
        text={field.value && countryName(field.value)}
        listOptions={countryOptions}
        onChange={field.onChange}
      />
    </Field>
  );
}

function TierField({control}: {control: VenueControl}): ReactNode {
  const {field} = useController({control, name: 'pickedTier'});
  const capacity = typedCapacity(useWatch({control, name: 'capacity'})) || null;
  const tier = tierOf({capacity, pickedTier: field.value});
  return (
    <Field label="Size">
      {capacity === null ? (
        <ChoiceChips
          label="Size"
          choices={TIER_CHOICES}
          value={tier}
          onChange={field.onChange}
        />
      ) : (
        <AppText variant="strong">
          {TIER_LABELS[tier]}, going by its capacity
        </AppText>
      )}
    </Field>
  );
}
