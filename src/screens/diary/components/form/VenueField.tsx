import {useNavigation} from '@react-navigation/native';
import {useEffect, type ReactNode} from 'react';
import {useController} from 'react-hook-form';
import {StyleSheet} from 'react-native';
import {venueIdOf} from '../../../../domain/ids';
import {isSameName} from '../../../../domain/names';
import {
  hasDetails,
  TIER_LABELS,
  tierOf,
  venueNamed,
  type VenueDraft,
} from '../../../../domain/venue';
import {joinKnown} from '../../../../domain/words';
import {useSuggestVenuesQuery} from '../../../../state/diaryApi';
import {space} from '../../../../theme/metrics';
import {AppText} from '../../../../ui/AppText';
import {Field} from '../../../../ui/form/Field';
import {firstMessage} from '../../../../ui/form/firstMessage';
import {Suggestions} from '../../../../ui/form/Suggestions';
import {TextBox} from '../../../../ui/form/TextBox';
import {useIsCramped} from '../../../../ui/roomForText';
import {Touchable} from '../../../../ui/Touchable';
import {useConcertForm} from './concertFormValues';
import {useHandedBack} from './useHandedBack';
import {useVenueSuggestions} from './useVenueSuggestions';

export function VenueField(): ReactNode {
  const navigation = useNavigation();
  const isCramped = useIsCramped();
  const {control, getValues, setValue} = useConcertForm();
  const {field, fieldState} = useController({control, name: 'venue'});
  const {value: venue, onChange} = field;
  const typed = venue?.name ?? '';
  const suggested = useVenueSuggestions(typed);
  const {currentData: matches = []} = useSuggestVenuesQuery(typed, {
    skip: typed === '',
  });
  // A saved or suggested venue carries its id. Typing over its name means another venue, so its details must not come along.
  const isKnown = venue !== null && 'id' in venue;

  // Typing the whole name of the only venue called that is as good as picking it.
  const namesakes = matches.filter(match => isSameName(match.name, typed));
  const implied =
    venue && !isKnown && !hasDetails(venue) && namesakes.length === 1
      ? namesakes[0]
      : undefined;
  useEffect(() => {
    if (implied && !getValues('originalVenue')) {
      onChange({...implied, name: typed});
    }
  }, [implied, typed, onChange, getValues]);

  const replaceVenue = (other: VenueDraft | null): void => {
    setValue('originalVenue', null);
    onChange(other);
  };

  const handleType = (name: string): void => {
    if (name.trim() === '') {
      replaceVenue(null);
    } else if (!venue || (isKnown && !isSameName(venue.name, name))) {
      replaceVenue(venueNamed(name));
    } else {
      onChange({...venue, name});
    }
  };

  useHandedBack('editedVenue', edited => {
    setValue('originalVenue', getValues('originalVenue') ?? venue);
    onChange(edited);
  });

  const details =
    venue && hasDetails(venue)
      ? joinKnown([venue.city, TIER_LABELS[tierOf(venue)]])
      : 'Add city';
  const detailsLink = venue && (
    <Touchable
      aria-label={`Details: ${details}`}
      onPress={() => navigation.navigate('DraftVenue', {venue})}
      style={[styles.details, !isCramped && styles.inBox]}>
      <AppText variant="caption" tone="accent" usualLines={1}>
        {details}
      </AppText>
    </Touchable>
  );

  return (
    <Field label="Venue" error={firstMessage(fieldState.error)}>
      <TextBox
        ref={field.ref}
        label="Venue"
        placeholder="Where?"
        autoCapitalize="words"
        returnKeyType="done"
        value={typed}
        onChangeText={handleType}
        isInvalid={fieldState.invalid}
        trailing={!isCramped && detailsLink}
      />
      {isCramped && detailsLink}
      {venue && (
        <Suggestions<VenueDraft>
          items={suggested.filter(other => other.id !== venueIdOf(venue))}
          labelOf={other => joinKnown([other.name, other.city])}
          onPick={replaceVenue}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  details: {justifyContent: 'center'},
  inBox: {maxWidth: '48%', paddingRight: space.card},
});
