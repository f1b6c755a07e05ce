import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {joinKnown} from '../domain/words';
import {space} from '../theme/metrics';
import type {TextVariant} from '../theme/typography';
import {AppText} from './AppText';
import {Card} from './Card';

export interface StatTileProps {
  label: string;
  value: string;
  detail?: string;
  /** How it compares: "9 more than 2025". */
  change?: string;
  valueVariant?: TextVariant;
  onPress?(): void;
}

/** A longer value would wrap in a narrow phone's tile at full size. */
const LONGEST_FIGURE = 6;

/** One figure. Tiles share the width of the row that they are in. */
export function StatTile({
  label,
  value,
  detail,
  change,
  valueVariant = value.length > LONGEST_FIGURE ? 'barTitle' : 'figure',
  onPress,
}: StatTileProps): ReactNode {
  return (
    <Card
      aria-label={joinKnown([`${label}: ${value}`, detail, change], ', ')}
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
      {change ? (
        <AppText variant="caption" tone="accent">
          {change}
        </AppText>
      ) : null}
    </Card>
  );
}

/** False stands for a tile that does not apply. */
export function StatTiles({
  tiles,
}: {
  tiles: (StatTileProps | false)[];
}): ReactNode {
  return (
    tiles.some(Boolean) && (
      <View style={styles.tiles}>
        {tiles.map(tile => tile && <StatTile key={tile.label} {...tile} />)}
      </View>
    )
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 130,
    gap: 2,
    paddingRight: space.sm,
  },
  tiles: {flexDirection: 'row', flexWrap: 'wrap', gap: space.md},
});
