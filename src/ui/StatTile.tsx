import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {joinKnown} from '../domain/words';
import type {TextVariant} from '../theme/typography';
import {AppText} from './AppText';
import {Card} from './Card';

interface Props {
  label: string;
  value: string;
  detail?: string;
  valueVariant?: TextVariant;
  onPress?(): void;
}

/** One figure. Tiles share the width of the row that they are in. */
export function StatTile({
  label,
  value,
  detail,
  valueVariant = 'figure',
  onPress,
}: Props): ReactNode {
  return (
    <Card
      aria-label={joinKnown([`${label}: ${value}`, detail], ', ')}
      onPress={onPress}
      style={styles.tile}>
      <AppText variant="overline" tone="secondary">
        {label}
      </AppText>
      <AppText variant={valueVariant}>{value}</AppText>
      {detail ? (
        <AppText variant="caption" tone="secondary">
          {detail}
        </AppText>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {flexGrow: 1, flexShrink: 1, flexBasis: 130, gap: 2},
});
