import type {ReactNode} from 'react';
import {View} from 'react-native';
import {space} from '../../theme/metrics';
import {themedStyles} from '../../theme/useTheme';
import {AppText} from '../AppText';

export interface FieldProps {
  label: string;
  error?: string;
  hint?: string;
  children: ReactNode;
}

export function Field({label, error, hint, children}: FieldProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <View style={styles.labelLine}>
        <View style={styles.dot} />
        <AppText variant="label" tone="secondary" style={styles.label}>
          {label}
        </AppText>
      </View>
      {children}
      {error ? (
        <AppText role="alert" aria-live="polite" variant="label" tone="warning">
          {error}
        </AppText>
      ) : null}
      {hint && !error ? (
        <AppText variant="secondary" tone="secondary">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  field: {gap: 6},
  labelLine: {flexDirection: 'row', alignItems: 'center', gap: space.sm},
  dot: {width: 6, height: 6, borderRadius: 3, backgroundColor: colors.button},
  label: {flexShrink: 1},
}));
