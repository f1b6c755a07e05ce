import type {ReactNode} from 'react';
import {View} from 'react-native';
import {themedStyles} from '../../theme/useTheme';

/** A thin bar, filled by `share` from 0 to 1. The figure beside it carries the label. */
export function Meter({
  share,
  color,
}: {
  share: number;
  color?: string;
}): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.track}>
      <View
        style={[
          styles.fill,
          {width: `${share * 100}%`},
          color !== undefined && {backgroundColor: color},
        ]}
      />
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  track: {height: 5, borderRadius: 3, backgroundColor: colors.selectedFill},
  fill: {height: 5, borderRadius: 3, backgroundColor: colors.button},
}));
