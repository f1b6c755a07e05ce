import type {ReactNode} from 'react';
import {ScrollView, StyleSheet, View, type ViewProps} from 'react-native';
import {space} from '../theme/metrics';

interface Props extends Pick<ViewProps, 'aria-label' | 'children' | 'role'> {
  /** Keeps to one line, which runs out into the page's gutters, instead of wrapping. */
  scrolls?: boolean;
}

export function ChipRow({scrolls = false, ...props}: Props): ReactNode {
  if (!scrolls) {
    return <View style={styles.wrapped} {...props} />;
  }
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}>
      <View style={styles.line} {...props} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  wrapped: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 6},
  scroller: {flexGrow: 0, flexShrink: 0, marginHorizontal: -space.gutter},
  line: {flexDirection: 'row', gap: 6, paddingHorizontal: space.gutter},
});
