import {zodResolver} from '@hookform/resolvers/zod';
import {difference} from 'es-toolkit/array';
import {useMemo, useRef, useState, type ReactNode} from 'react';
import {FormProvider, useForm, type FieldErrors} from 'react-hook-form';
import {Keyboard, View} from 'react-native';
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

const ESSENTIALS = ['artist', 'venue', 'date', 'familiarity'] as const;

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
  const fields = {
    artist: useRef<View>(null),
    venue: useRef<View>(null),
    date: useRef<View>(null),
    familiarity: useRef<View>(null),
  };
  const [isExpanded, setIsExpanded] = useState(known !== undefined);

  const handleInvalid = (errors: FieldErrors<ConcertFormValues>): void => {
    Keyboard.dismiss();
    const first = ESSENTIALS.find(name => name in errors);
    if (first) {
      fields[first].current?.measure((_x, y) => page.current?.scrollTo({y}));
    }
    if (difference(Object.keys(errors), ESSENTIALS).length > 0) {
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
        <View ref={fields.artist}>
          <ArtistField autoFocus={known === undefined} />
        </View>
        <View ref={fields.venue}>
          <VenueField />
        </View>
        <View ref={fields.date}>
          <DateField />
        </View>
        <View ref={fields.familiarity}>
          <FamiliarityField />
        </View>
        <RatingField />
        <MoreFields
          isExpanded={isExpanded}
          onToggle={() => setIsExpanded(!isExpanded)}
        />
      </FormPage>
    </FormProvider>
  );
}
