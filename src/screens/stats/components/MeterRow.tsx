import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {joinKnown} from '../../../domain/words';
import {space} from '../../../theme/metrics';
import {AppText} from '../../../ui/AppText';
import {Meter} from '../../../ui/charts/Meter';
import {SplitRow} from '../../../ui/SplitRow';
import {Touchable} from '../../../ui/Touchable';

interface Props {
  name: string;
  detail?: string | null;
  place?: number;
  figure: string;
  share: number;
  color?: string;
  onPress(): void;
}

export function MeterRow({
  name,
  detail,
  place,
  figure,
  share,
  color,
  onPress,
}: Props): ReactNode {
  return (
    <Touchable
      aria-label={joinKnown([name, detail, figure], ', ')}
      onPress={onPress}
      style={styles.row}>
      {place !== undefined && (
        <AppText variant="caption" tone="secondary" style={styles.place}>
          {place}
        </AppText>
      )}
      <View style={styles.body}>
        <SplitRow
          style={styles.line}
          end={
            <AppText variant="caption" tone="secondary">
              {figure}
            </AppText>
          }>
          <AppText variant="strong" usualLines={2}>
            {name}
            {detail ? (
              <AppText
                variant="caption"
                tone="secondary">{`  ${detail}`}</AppText>
            ) : null}
          </AppText>
        </SplitRow>
        <Meter share={share} color={color} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: 6,
  },
  place: {minWidth: 14},
  body: {flex: 1, gap: 6},
  line: {alignItems: 'baseline'},
});
