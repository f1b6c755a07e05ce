import type {ReactNode} from 'react';
import {View} from 'react-native';
import type {Tone} from '../theme/colors';
import {radius, space} from '../theme/metrics';
import {themedStyles} from '../theme/useTheme';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';

interface Props {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Tag({label, tone = 'secondary', icon}: Props): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.tag, tone === 'accent' && styles.accent]}>
      {icon && <Icon name={icon} size={12} tone={tone} />}
      <AppText variant="tag" tone={tone} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    maxWidth: '100%',
    paddingHorizontal: 9,
    paddingVertical: space.xs,
    borderRadius: radius.chip,
    borderWidth: 1,
    borderColor: colors.border,
  },
  label: {flexShrink: 1},
  accent: {
    borderColor: colors.selectedBorder,
    backgroundColor: colors.selectedFill,
  },
}));
