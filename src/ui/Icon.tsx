import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import type {ReactNode} from 'react';
import type {Tone} from '../theme/colors';
import {useColors} from '../theme/useTheme';

export type IconName = MaterialDesignIconsIconName;

interface Props {
  name: IconName;
  size?: number;
  tone?: Tone;
  /** For artwork with colours of its own. */
  color?: string;
}

/** Always decoration: the control or text beside it carries the label. */
export function Icon({
  name,
  size = 22,
  tone = 'text',
  color,
}: Props): ReactNode {
  const colors = useColors();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={color ?? colors[tone]}
    />
  );
}
