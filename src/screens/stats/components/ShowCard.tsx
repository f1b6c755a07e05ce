import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {ScopedShow} from '../../../storage/stats/readShows';
import {space} from '../../../theme/metrics';
import {AppText} from '../../../ui/AppText';
import {ConcertCard} from '../../diary/components/ConcertCard';

const ROLES = {
  main: 'Headliner',
  coHeadliner: 'Co-headliner with',
  support: 'Support for',
};

/** A show, under the part that the list's artist played in it. */
export function ShowCard({show}: {show: ScopedShow}): ReactNode {
  const isOwnFestivalSet = show.role === 'main' && show.type === 'festivalSet';
  return (
    <View style={styles.show}>
      {show.role && (
        <AppText variant="overline" tone="secondary" style={styles.role}>
          {isOwnFestivalSet ? 'Festival set' : ROLES[show.role]}
        </AppText>
      )}
      <ConcertCard concert={show} />
    </View>
  );
}

const styles = StyleSheet.create({
  show: {gap: 6, paddingVertical: 6},
  role: {paddingHorizontal: space.xs},
});
