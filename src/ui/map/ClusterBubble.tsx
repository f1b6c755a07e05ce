import type {ReactNode} from 'react';
import {View} from 'react-native';
import {themedStyles} from '../../theme/useTheme';
import {AppText} from '../AppText';

/** Stands on a map for several pins. */
export function ClusterBubble({
  count,
  color,
}: {
  count: number;
  color: string;
}): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.bubble, {backgroundColor: color}]}>
      <AppText variant="label" tone="onButton" allowFontScaling={false}>
        {count}
      </AppText>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  bubble: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 36,
    height: 36,
    paddingHorizontal: 4,
    borderRadius: 18,
    borderWidth: 2,
    borderColor: colors.onButton,
  },
}));
