import {compact} from 'es-toolkit/array';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Concert} from '../../../../domain/concert';
import {listInWords} from '../../../../domain/words';
import {space} from '../../../../theme/metrics';
import {StatTile} from '../../../../ui/StatTile';
import {useFormat} from '../../../../ui/useFormat';

export function ConcertFacts({concert}: {concert: Concert}): ReactNode {
  const format = useFormat();
  const {doorsTime, setTime, companions, priceMinor, currency} = concert;
  const facts = compact([
    doorsTime !== null && {label: 'Doors', value: format.time(doorsTime)},
    setTime !== null && {label: 'On stage', value: format.time(setTime)},
    companions.length > 0 && {
      label: 'Crew',
      value: format.count(companions.length, 'friend'),
      detail: listInWords(companions),
    },
    priceMinor !== null &&
      currency !== null && {
        label: 'Spent',
        value:
          priceMinor === 0
            ? 'Free'
            : format.money({minor: priceMinor, currency}),
      },
  ]);

  if (facts.length === 0) {
    return null;
  }
  return (
    <View style={styles.tiles}>
      {facts.map(fact => (
        <StatTile key={fact.label} valueVariant="barTitle" {...fact} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: {flexDirection: 'row', flexWrap: 'wrap', gap: space.md},
});
