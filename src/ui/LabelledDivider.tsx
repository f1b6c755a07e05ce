import type {ReactNode} from 'react';
import {View} from 'react-native';
import {space} from '../theme/metrics';
import {themedStyles} from '../theme/useTheme';
import {AppText} from './AppText';

export function LabelledDivider({label}: {label: string}): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.divider}>
      <View style={styles.line} />
      <AppText
        role="heading"
        variant="overline"
        tone="secondary"
        style={styles.label}>
        {label}
      </AppText>
      <View style={styles.line} />
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  divider: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.card,
    padding: space.sm,
  },
  line: {flex: 1, height: 1, backgroundColor: colors.border},
  label: {flexShrink: 1, textAlign: 'center'},
}));
