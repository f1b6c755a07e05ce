import type {ReactNode} from 'react';
import {ActivityIndicator} from 'react-native';
import type {Tone} from '../theme/colors';
import {radius, space} from '../theme/metrics';
import {themedStyles, useColors} from '../theme/useTheme';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';

type ButtonKind = 'primary' | 'secondary' | 'danger' | 'plain';

interface Props {
  label: string;
  onPress(): void;
  kind?: ButtonKind;
  icon?: IconName;
  isBusy?: boolean;
  disabled?: boolean;
}

const TONES: Record<ButtonKind, Tone> = {
  primary: 'onButton',
  secondary: 'text',
  danger: 'warning',
  plain: 'accent',
};

export function Button({
  label,
  onPress,
  kind = 'primary',
  icon,
  isBusy = false,
  disabled = false,
}: Props): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const tone = TONES[kind];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={() => onPress()}
      style={[styles.button, styles[kind]]}>
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[tone]} />
      ) : (
        icon && <Icon name={icon} tone={tone} size={20} />
      )}
      <AppText variant="heading" tone={tone} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = themedStyles(colors => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    minHeight: 54,
    paddingHorizontal: space.card,
    paddingVertical: space.sm,
    borderRadius: radius.card,
  },
  label: {flexShrink: 1, textAlign: 'center'},
  primary: {backgroundColor: colors.button},
  secondary: {
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
  danger: {borderWidth: 1, borderColor: colors.warning},
  plain: {minHeight: 44},
}));
