import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {space, TAP_SIZE} from '../../../../theme/metrics';
import {themedStyles} from '../../../../theme/useTheme';
import {AppText} from '../../../../ui/AppText';
import {Card} from '../../../../ui/Card';
import {Icon} from '../../../../ui/Icon';
import {POOL_NAMES, POOLS} from '../battle/pools';

export function PoolTiles(): ReactNode {
  const navigation = useNavigation();
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {POOL_NAMES.map(pool => (
        <Card
          key={pool}
          aria-label={`Battle: ${POOLS[pool].title}`}
          onPress={() => navigation.navigate('Battle', {pool})}
          style={styles.tile}>
          <View style={styles.frame}>
            <Icon name={POOLS[pool].icon} tone="accent" />
          </View>
          <AppText variant="caption" style={styles.title}>
            {POOLS[pool].title}
          </AppText>
        </Card>
      ))}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  row: {flexDirection: 'row', gap: space.sm, marginTop: -space.sm},
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.xs,
  },
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    width: TAP_SIZE,
    height: TAP_SIZE,
    borderRadius: 14,
    borderWidth: 1,
    borderColor: colors.border,
  },
  title: {textAlign: 'center'},
}));
