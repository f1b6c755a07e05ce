import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import {space} from '../../../../theme/metrics';
import {AppText} from '../../../../ui/AppText';
import type {Geometry, PlacedColumn} from './gridGeometry';

interface Props {
  columns: PlacedColumn[];
  geometry: Geometry;
  scrollX: SharedValue<number>;
}

/** Stays above the grid and follows it sideways. Each set says its own stage to a screen reader. */
export function StageNames({columns, geometry, scrollX}: Props): ReactNode {
  const following = useAnimatedStyle(() => ({
    transform: [{translateX: -scrollX.get()}],
  }));
  return (
    <View aria-hidden style={[styles.window, {marginLeft: geometry.gutter}]}>
      <Animated.View
        style={[styles.names, {paddingLeft: columns[0]?.left}, following]}>
        {columns.map(({stage, left}) => (
          <View key={left} style={{width: geometry.columnWidth}}>
            <AppText
              variant="overline"
              tone="secondary"
              numberOfLines={1}
              style={styles.name}>
              {stage ?? 'No stage'}
            </AppText>
          </View>
        ))}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  window: {flexDirection: 'row', overflow: 'hidden'},
  names: {flexDirection: 'row'},
  name: {padding: space.xs, textAlign: 'center'},
});
