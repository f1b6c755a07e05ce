import type {ReactNode} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {themedStyles} from '../theme/useTheme';

/** A page that starts below the status bar. */
export function Screen({children}: {children?: ReactNode}): ReactNode {
  const styles = useStyles();
  const {top} = useSafeAreaInsets();
  return <View style={[styles.screen, {paddingTop: top}]}>{children}</View>;
}

const useStyles = themedStyles(colors => ({
  screen: {flex: 1, backgroundColor: colors.page},
}));
