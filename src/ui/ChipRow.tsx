import type {ReactNode} from 'react';
import {ScrollView, StyleSheet, View, type ViewProps} from 'react-native';
import {space} from '../theme/metrics';
import {EvenRows} from './EvenRows';

interface Props extends Pick<ViewProps, 'aria-label' | 'children' | 'role'> {
  /** Keeps to one line, which runs out into the page's gutters, instead of wrapping. */
  scrolls?: boolean;
  /** For a handful of chips that do not scroll: see `EvenRows`. */
  wrapsEvenly?: boolean;
}

export function ChipRow({
  scrolls = false,
  wrapsEvenly = false,
  ...props
}: Props): ReactNode {
  if (!scrolls) {
    const Rows = wrapsEvenly ? EvenRows : View;
    return <Rows style={styles.wrapped} {...props} />;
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
  wrapped: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 6,
    maxWidth: '100%',
  },
  scroller: {flexGrow: 0, flexShrink: 0, marginHorizontal: -space.gutter},
  line: {flexDirection: 'row', gap: 6, paddingHorizontal: space.gutter},
});
