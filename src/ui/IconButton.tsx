import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {Icon, type IconName} from './Icon';
import {Touchable, type TouchableProps} from './Touchable';

interface Props extends Pick<TouchableProps, 'onPress' | 'onPressIn'> {
  icon: IconName;
  label: string;
}

/** A quiet control for use inside a row or a box. */
export function IconButton({icon, label, ...handlers}: Props): ReactNode {
  return (
    <Touchable aria-label={label} style={styles.button} {...handlers}>
      <Icon name={icon} tone="secondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {alignItems: 'center', justifyContent: 'center'},
});
