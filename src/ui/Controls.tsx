import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {space} from '../theme/metrics';

/** The chips, search box and notices that stay put between a screen's header and what scrolls. */
export function Controls({children}: {children: ReactNode}): ReactNode {
  return <View style={styles.controls}>{children}</View>;
}

const styles = StyleSheet.create({
  controls: {
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingBottom: space.sm,
  },
});
