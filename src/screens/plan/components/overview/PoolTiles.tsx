import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {space} from '../../../../theme/metrics';
import {TIGHT_SCALE} from '../../../../theme/typography';
import {AppText} from '../../../../ui/AppText';
import {Card} from '../../../../ui/Card';
import {IconTile} from '../../../../ui/IconTile';
import {POOL_NAMES, POOLS} from '../battle/pools';

export function PoolTiles(): ReactNode {
  const navigation = useNavigation();
  return (
    <View style={styles.row}>
      {POOL_NAMES.map(pool => (
        <Card
          key={pool}
          aria-label={`Battle: ${POOLS[pool].title}`}
          onPress={() => navigation.navigate('Battle', {pool})}
          style={styles.tile}>
          <IconTile name={POOLS[pool].icon} />
          <AppText
            variant="caption"
            maxFontSizeMultiplier={TIGHT_SCALE}
            style={styles.title}>
            {POOLS[pool].title}
          </AppText>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: space.sm, marginTop: -space.sm},
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.xs,
  },
  title: {textAlign: 'center'},
});
