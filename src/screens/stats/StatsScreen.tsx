import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useGetTotalShowsQuery} from '../../state/statsApi';
import {space} from '../../theme/metrics';
import {Loaded} from '../../ui/Loaded';
import {Screen} from '../../ui/Screen';
import {StatTile} from '../../ui/StatTile';
import {TabHeader} from '../../ui/TabHeader';
import {useFormat} from '../../ui/useFormat';

export function StatsScreen(): ReactNode {
  const format = useFormat();
  const totalShows = useGetTotalShowsQuery();
  return (
    <Screen>
      <TabHeader title="Stats" />
      <Loaded query={totalShows}>
        {total => (
          <View style={styles.tiles}>
            <StatTile label="Shows" value={format.number(total)} />
          </View>
        )}
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  tiles: {flexDirection: 'row', paddingHorizontal: space.gutter},
});
