import {zodResolver} from '@hookform/resolvers/zod';
import {useMemo, useRef, useState, type ReactNode} from 'react';
import {FormProvider, useForm, type FieldErrors} from 'react-hook-form';
import {Keyboard} from 'react-native';
import type {KeyboardAwareScrollViewRef} from 'react-native-keyboard-controller';
import type {Concert, ConcertDraft} from '../../../../domain/concert';
import {useSettings} from '../../../../state/settingsApi';
import {FormPage} from '../../../../ui/form/FormPage';
import {useFormat} from '../../../../ui/useFormat';
import {ArtistField} from './ArtistField';
import {FamiliarityField, TypeField} from './choiceFields';
import {
  concertFormSchema,
  startingValues,
  type ConcertFormResult,
  type ConcertFormValues,
} from './concertFormValues';
import {DateField} from './DateField';
import {ImportedNotice} from './ImportedNotice';
import {MoreFields} from './MoreFields';
import {RatingField} from './RatingField';
import {SaveBar} from './SaveBar';
import {VenueField} from './VenueField';

interface Props {
  /** The show to edit. */
  concert?: Concert;
  prefill?: Partial<ConcertDraft>;
}

const ESSENTIALS = ['artist', 'venue', 'date', 'familiarity'];

export function ConcertForm({concert, prefill}: Props): ReactNode {
  const {currency} = useSettings();
  const decimalMark = useFormat().decimalMark();
  const known = concert ?? prefill;
  const form = useForm<ConcertFormValues, unknown, ConcertFormResult>({
    resolver: useMemo(
      () => zodResolver(concertFormSchema(decimalMark)),
      [decimalMark],
    ),
    defaultValues: startingValues(known ?? {}, currency, decimalMark),
  });
  const page = useRef<KeyboardAwareScrollViewRef>(null);
  const [isExpanded, setIsExpanded] = useState(known !== undefined);

  const handleInvalid = (errors: FieldErrors<ConcertFormValues>): void => {
    Keyboard.dismiss();
    const invalidFields = Object.keys(errors);
    if (invalidFields.some(name => ESSENTIALS.includes(name))) {
      page.current?.scrollTo({y: 0});
    }
    if (invalidFields.some(name => !ESSENTIALS.includes(name))) {
      setIsExpanded(true);
    }
  };

  return (
    <FormProvider {...form}>
      <FormPage
        title={concert ? 'Edit show' : 'Log a show'}
        scrollRef={page}
        footer={<SaveBar concert={concert} onInvalid={handleInvalid} />}>
        {prefill && <ImportedNotice prefill={prefill} />}
        <TypeField />
        <ArtistField autoFocus={known === undefined} />
        <VenueField />
        <DateField />
        <FamiliarityField />
        <RatingField />
        <MoreFields
          isExpanded={isExpanded}
          onToggle={() => setIsExpanded(!isExpanded)}
        />
      </FormPage>
    </FormProvider>
  );
}
