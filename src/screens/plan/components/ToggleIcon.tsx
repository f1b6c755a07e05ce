import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import type {Tone} from '../../../theme/colors';
import {Icon, type IconName} from '../../../ui/Icon';
import {Touchable} from '../../../ui/Touchable';

interface Props {
  label: string;
  isOn: boolean;
  icons: [off: IconName, on: IconName];
  /** Its colour while it is on. */
  tone: Tone;
  onPress(): void;
}

export function ToggleIcon({
  label,
  isOn,
  icons: [off, on],
  tone,
  onPress,
}: Props): ReactNode {
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isOn}
      onPress={() => onPress()}
      style={styles.toggle}>
      <Icon name={isOn ? on : off} size={26} tone={isOn ? tone : 'secondary'} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  toggle: {alignItems: 'center', justifyContent: 'center'},
});
