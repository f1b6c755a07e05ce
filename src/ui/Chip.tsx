import type {ReactNode} from 'react';
import {View} from 'react-native';
import {radius} from '../theme/metrics';
import {themedStyles} from '../theme/useTheme';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {Touchable, type TouchableProps} from './Touchable';

interface Props extends Pick<TouchableProps, 'aria-label' | 'role'> {
  label: string;
  onPress(): void;
  icon?: IconName;
  trailingIcon?: IconName;
  isSelected?: boolean;
}

export function Chip({
  label,
  onPress,
  icon,
  trailingIcon,
  isSelected = false,
  role = 'button',
  'aria-label': spoken = label,
}: Props): ReactNode {
  const styles = useStyles();
  const tone = isSelected ? 'accent' : 'secondary';
  return (
    <Touchable
      role={role}
      aria-label={spoken}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      style={styles.target}>
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={16} tone={tone} />}
        <AppText
          variant="label"
          tone={tone}
          usualLines={1}
          style={styles.label}>
          {label}
        </AppText>
        {trailingIcon && <Icon name={trailingIcon} size={16} tone={tone} />}
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles(colors => ({
  target: {justifyContent: 'center', maxWidth: 280, paddingVertical: 3},
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 38,
    paddingHorizontal: 13,
    paddingVertical: 3,
    borderRadius: radius.chip,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  // The heavier outline marks the choice for those who cannot tell the colours apart.
  selected: {
    paddingHorizontal: 12,
    paddingVertical: 2,
    borderWidth: 2,
    borderColor: colors.accent,
    backgroundColor: colors.selectedFill,
  },
  label: {flexShrink: 1},
}));
