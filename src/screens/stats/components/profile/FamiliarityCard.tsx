import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {FAMILIARITIES, FAMILIARITY_LABELS} from '../../../../domain/concert';
import type {Sighting} from '../../../../storage/stats/readArtistProfile';
import {SectionCard} from '../../../../ui/SectionCard';
import {useFormat} from '../../../../ui/useFormat';
import {MeterRow} from '../MeterRow';

/** Each show at which familiarity changed. A show's familiarity is with its main artist alone. */
export function FamiliarityCard({history}: {history: Sighting[]}): ReactNode {
  const navigation = useNavigation();
  const format = useFormat();
  const steps = history
    .filter(show => show.role === 'main')
    .filter(
      (show, index, shows) =>
        show.familiarity !== shows[index - 1]?.familiarity,
    );
  return (
    steps.length > 0 && (
      <SectionCard title="How well you knew them">
        <View>
          {steps.map(({id, date, familiarity}) => (
            <MeterRow
              key={id}
              name={FAMILIARITY_LABELS[familiarity]}
              figure={format.date(date)}
              share={
                (FAMILIARITIES.indexOf(familiarity) + 1) / FAMILIARITIES.length
              }
              onPress={() => navigation.navigate('Concert', {concertId: id})}
            />
          ))}
        </View>
      </SectionCard>
    )
  );
}
