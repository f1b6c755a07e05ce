import type {ReactNode} from 'react';
import {View, type ViewProps} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {space} from '../theme/metrics';
import {themedStyles} from '../theme/useTheme';
import {IsPinned} from './IsPinned';

interface Props extends Pick<ViewProps, 'children' | 'onLayout'> {
  /** A line along its top, without which what scrolls under it looks cut off. */
  hasEdge?: boolean;
}

/** Holds a screen's main action at its foot, clear of the home bar. */
export function PinnedBar({hasEdge = false, ...props}: Props): ReactNode {
  const styles = useStyles();
  const {bottom} = useSafeAreaInsets();
  return (
    <IsPinned value>
      <View
        style={[
          styles.bar,
          hasEdge && styles.edge,
          {paddingBottom: bottom + space.md},
        ]}
        {...props}
      />
    </IsPinned>
  );
}

const useStyles = themedStyles(colors => ({
  bar: {
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingTop: space.md,
    backgroundColor: colors.page,
  },
  edge: {borderTopWidth: 1, borderColor: colors.border},
}));
