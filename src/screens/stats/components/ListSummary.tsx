import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {space} from '../../../theme/metrics';
import {AppText} from '../../../ui/AppText';

/** The figure that a list adds up to. */
export function ListSummary({
  value,
  detail,
}: {
  value: string;
  detail: string;
}): ReactNode {
  return (
    <View style={styles.summary}>
      <AppText variant="figure">{value}</AppText>
      {detail !== '' && (
        <AppText variant="caption" tone="secondary">
          {detail}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({summary: {paddingBottom: space.md}});
