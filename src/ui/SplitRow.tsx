import type {ReactNode} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';
import {space} from '../theme/metrics';
import {useIsCramped} from './roomForText';

interface Props extends Pick<ViewProps, 'children' | 'style'> {
  end: ReactNode;
}

/** Words with a figure or a control at the far end, which drops under them when the text is very large. */
export function SplitRow({children, end, style}: Props): ReactNode {
  const isCramped = useIsCramped();
  return (
    <View style={[styles.row, style]}>
      <View style={isCramped ? styles.wholeLine : styles.restOfLine}>
        {children}
      </View>
      {end}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.md,
    rowGap: 2,
  },
  restOfLine: {flex: 1},
  wholeLine: {width: '100%'},
});
