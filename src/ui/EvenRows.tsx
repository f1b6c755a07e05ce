import {Children, type ReactNode} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';

/** One row where its items fit, and otherwise two halves, so that the last item does not wrap alone. */
export function EvenRows({children, style, ...props}: ViewProps): ReactNode {
  const items = Children.toArray(children);
  const middle = Math.ceil(items.length / 2);
  const rowStyle = [styles.row, style];
  return (
    <View style={rowStyle} {...props}>
      <View style={rowStyle}>{items.slice(0, middle)}</View>
      <View style={rowStyle}>{items.slice(middle)}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', maxWidth: '100%'},
});
