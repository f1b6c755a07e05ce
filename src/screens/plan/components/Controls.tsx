import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {space} from '../../../theme/metrics';

/** Holds the chips and notices that stay put above a list. */
export function Controls({children}: {children: ReactNode}): ReactNode {
  return <View style={styles.controls}>{children}</View>;
}

const styles = StyleSheet.create({
  controls: {
    gap: space.xs,
    paddingHorizontal: space.gutter,
    paddingBottom: space.xs,
  },
});
