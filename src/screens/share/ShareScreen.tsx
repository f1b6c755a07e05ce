import {useIsFocused} from '@react-navigation/native';
import {useState, type ReactNode} from 'react';
import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import {CARD_GROUPS, type CardGroup} from '../../domain/sharing/catalogue';
import {useGetCardGroupQuery} from '../../state/cardsApi';
import {space} from '../../theme/metrics';
import {Button} from '../../ui/Button';
import {ChoiceChips} from '../../ui/ChoiceChips';
import {Controls} from '../../ui/Controls';
import {Loaded} from '../../ui/Loaded';
import {Notice} from '../../ui/Notice';
import {Screen} from '../../ui/Screen';
import {TabHeader} from '../../ui/TabHeader';
import {useAddConcert} from '../diary/useAddConcert';
import {CardTile} from './components/CardTile';

const GROUPS = (Object.keys(CARD_GROUPS) as CardGroup[]).map(group => ({
  value: group,
  label: group,
}));
const WIDEST_TILE = 240;

export function ShareScreen(): ReactNode {
  const [group, setGroup] = useState<CardGroup>('Recaps');
  // While another screen is in front, a change to the diary does not redraw these cards.
  const query = useGetCardGroupQuery(group, {skip: !useIsFocused()});
  const addConcert = useAddConcert();
  const row = useWindowDimensions().width - 2 * space.gutter + space.md;
  const tileWidth = Math.floor(row / Math.ceil(row / WIDEST_TILE) - space.md);

  return (
    <Screen>
      <TabHeader title="Share" />
      <Controls>
        <ChoiceChips
          scrolls
          label="Kind of card"
          choices={GROUPS}
          value={group}
          onChange={setGroup}
        />
      </Controls>
      <Loaded query={query}>
        {cards => (
          <ScrollView key={cards[0]?.id} contentContainerStyle={styles.tiles}>
            {cards.every(card => card.facts === null) && (
              <View style={styles.wholeRow}>
                <Notice
                  tone="accent"
                  message="Cards are made from your own shows.">
                  <Button
                    kind="plain"
                    label="Add a show"
                    onPress={addConcert}
                  />
                </Notice>
              </View>
            )}
            {cards.map(card => (
              <CardTile key={card.id} content={card} width={tileWidth} />
            ))}
          </ScrollView>
        )}
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  wholeRow: {width: '100%'},
  tiles: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.md,
    rowGap: space.card,
    paddingHorizontal: space.gutter,
    paddingTop: space.xs,
    paddingBottom: space.group,
  },
});
