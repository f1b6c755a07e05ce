import type {ReactNode} from 'react';
import {TAP_SIZE} from '../theme/metrics';
import {themedStyles} from '../theme/useTheme';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';

interface Props {
  icon: IconName;
  label: string;
  onPress(): void;
  isPrimary?: boolean;
  disabled?: boolean;
}

export function RoundButton({
  icon,
  label,
  onPress,
  isPrimary = false,
  disabled,
}: Props): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, isPrimary && styles.primary]}>
      <Icon
        name={icon}
        size={isPrimary ? 26 : 22}
        tone={isPrimary ? 'onButton' : 'text'}
      />
    </Touchable>
  );
}

const useStyles = themedStyles(colors => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: TAP_SIZE,
    height: TAP_SIZE,
    borderRadius: TAP_SIZE,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  primary: {
    width: 48,
    height: 48,
    borderWidth: 0,
    backgroundColor: colors.button,
  },
}));
