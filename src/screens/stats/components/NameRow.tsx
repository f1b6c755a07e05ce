import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {joinKnown} from '../../../domain/words';
import {space} from '../../../theme/metrics';
import {AppText} from '../../../ui/AppText';
import {keepFactsWhole} from '../../../ui/keepFactsWhole';
import {SplitRow} from '../../../ui/SplitRow';
import {Thumbnail} from '../../../ui/Thumbnail';
import {Touchable} from '../../../ui/Touchable';

interface Props {
  name: string;
  detail?: string | null;
  figure: string;
  /** In place of the name's initials. */
  picture?: ReactNode;
  onPress(): void;
}

/** A row of a long list: a name, and a figure at its end. */
export function NameRow({
  name,
  detail,
  figure,
  picture,
  onPress,
}: Props): ReactNode {
  return (
    <Touchable
      aria-label={joinKnown([name, detail, figure], ', ')}
      onPress={onPress}
      style={styles.row}>
      {picture ?? <Thumbnail name={name} size={44} />}
      <SplitRow
        style={styles.words}
        end={
          <AppText variant="label" tone="secondary">
            {figure}
          </AppText>
        }>
        <AppText variant="strong" usualLines={2}>
          {name}
        </AppText>
        {detail ? (
          <AppText variant="caption" tone="secondary" usualLines={2}>
            {keepFactsWhole(detail)}
          </AppText>
        ) : null}
      </SplitRow>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.sm,
  },
  words: {flex: 1},
});
