import type {ReactNode} from 'react';
import {View, type ViewProps} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {space} from '../theme/metrics';
import {themedStyles} from '../theme/useTheme';

/** Holds a screen's main action at its foot, clear of the home bar. */
export function PinnedBar(
  props: Pick<ViewProps, 'children' | 'onLayout'>,
): ReactNode {
  const styles = useStyles();
  const {bottom} = useSafeAreaInsets();
  return (
    <View style={[styles.bar, {paddingBottom: bottom + space.md}]} {...props} />
  );
}

const useStyles = themedStyles(colors => ({
  bar: {
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingTop: space.md,
    backgroundColor: colors.page,
  },
}));
