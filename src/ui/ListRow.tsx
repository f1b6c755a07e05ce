import type {ReactNode} from 'react';
import {View} from 'react-native';
import {joinKnown} from '../domain/words';
import type {Tone} from '../theme/colors';
import {radius, space} from '../theme/metrics';
import {themedStyles} from '../theme/useTheme';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {keepFactsWhole} from './keepFactsWhole';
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
  const styles = useStyles();
  const content = (
    <>
      {icon && (
        <View style={styles.tile}>
          <Icon name={icon} size={20} tone={tone ?? 'accent'} />
        </View>
      )}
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

const useStyles = themedStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.sm,
  },
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 40,
    height: 40,
    borderRadius: radius.thumbnail,
    backgroundColor: colors.selectedFill,
  },
  words: {flex: 1},
}));
