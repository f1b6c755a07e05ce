import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {TIER_LABELS, VENUE_TIERS} from '../../../../domain/venue';
import {TIER_COLORS} from '../../../../theme/colors';
import {space} from '../../../../theme/metrics';
import {AppText} from '../../../../ui/AppText';
import {EvenRows} from '../../../../ui/EvenRows';
import {Icon} from '../../../../ui/Icon';

export function TierLegend(): ReactNode {
  return (
    // Each pin speaks its own tier.
    <EvenRows aria-hidden style={styles.legend}>
      {VENUE_TIERS.map(tier => (
        <View key={tier} style={styles.entry}>
          <Icon name="map-marker" size={16} color={TIER_COLORS[tier]} />
          <AppText variant="caption" tone="secondary">
            {TIER_LABELS[tier]}
          </AppText>
        </View>
      ))}
    </EvenRows>
  );
}

const styles = StyleSheet.create({
  legend: {
    justifyContent: 'center',
    columnGap: space.md,
    rowGap: space.xs,
  },
  entry: {flexDirection: 'row', alignItems: 'center'},
});
