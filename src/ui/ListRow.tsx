import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {joinKnown} from '../domain/words';
import type {Tone} from '../theme/colors';
import {space} from '../theme/metrics';
import {AppText} from './AppText';
import type {IconName} from './Icon';
import {IconTile} from './IconTile';
import {keepFactsWhole} from './keepFactsWhole';
import {useIsCramped} from './roomForText';
import {Touchable} from './Touchable';

interface Props {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** A chevron, a switch, a figure. */
  trailing?: ReactNode;
  onPress?(): void;
}

export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  trailing,
  onPress,
}: Props): ReactNode {
  const isCramped = useIsCramped();
  const content = (
    <>
      {icon && !isCramped && <IconTile name={icon} tone={tone} />}
      <View style={styles.words}>
        <AppText variant="strong" tone={tone}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="secondary" tone="secondary">
            {keepFactsWhole(subtitle)}
          </AppText>
        ) : null}
      </View>
      {trailing}
    </>
  );
  return onPress ? (
    <Touchable
      aria-label={joinKnown([title, subtitle], ', ')}
      onPress={() => onPress()}
      style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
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
