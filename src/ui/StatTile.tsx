import type {ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {joinKnown} from '../domain/words';
import {space} from '../theme/metrics';
import {typography, type TextVariant} from '../theme/typography';
import {AppText} from './AppText';
import {Card} from './Card';
import {keepFactsWhole} from './keepFactsWhole';
import {useIsCramped} from './roomForText';

export interface StatTileProps {
  label: string;
  value: string;
  detail?: string;
  /** How it compares: "9 more than 2025". */
  change?: string;
  valueVariant?: TextVariant;
  onPress?(): void;
}

/** A heavy digit's width, as a share of its font size. */
const DIGIT_WIDTH = 0.62;

/** The largest type that keeps a value on one line of its tile. */
function useVariantThatFits(value: string, columns: number): TextVariant {
  const {width, fontScale} = useWindowDimensions();
  const tileWidth =
    (width - 2 * space.gutter - (columns - 1) * space.md) / columns;
  const room = tileWidth - space.card - space.sm;
  const largestSize = room / (value.length * DIGIT_WIDTH * fontScale);
  const largestFirst: TextVariant[] = ['figure', 'sheetTitle'];
  return (
    largestFirst.find(variant => typography[variant].fontSize <= largestSize) ??
    'barTitle'
  );
}

/** One figure. Tiles share the width of the row that they are in. */
export function StatTile({
  label,
  value,
  detail,
  change,
  valueVariant,
  onPress,
}: StatTileProps): ReactNode {
  const isCramped = useIsCramped();
  const variantThatFits = useVariantThatFits(value, isCramped ? 1 : 2);
  return (
    <Card
      aria-label={joinKnown([`${label}: ${value}`, detail, change], ', ')}
      onPress={onPress}
      style={[styles.tile, isCramped && styles.wholeRow]}>
      <AppText variant="overline" tone="secondary">
        {label}
      </AppText>
      <AppText variant={valueVariant ?? variantThatFits}>{value}</AppText>
      {detail ? (
        <AppText variant="caption" tone="secondary">
          {keepFactsWhole(detail)}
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
  wholeRow: {flexBasis: '100%'},
  tiles: {flexDirection: 'row', flexWrap: 'wrap', gap: space.md},
});
