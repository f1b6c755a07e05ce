import type {ReactNode} from 'react';
import {View, type ViewProps} from 'react-native';
import {radius, space} from '../theme/metrics';
import {themedStyles} from '../theme/useTheme';
import {Touchable} from './Touchable';

interface Props extends Pick<
  ViewProps,
  'aria-expanded' | 'aria-label' | 'children' | 'style'
> {
  onPress?(): void;
}

export function Card({onPress, style, ...props}: Props): ReactNode {
  const styles = useStyles();
  return onPress ? (
    <Touchable
      onPress={() => onPress()}
      style={[styles.card, style]}
      {...props}
    />
  ) : (
    <View
      role="group"
      accessible={'aria-label' in props}
      style={[styles.card, style]}
      {...props}
    />
  );
}

const useStyles = themedStyles(colors => ({
  card: {
    padding: space.card,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));
