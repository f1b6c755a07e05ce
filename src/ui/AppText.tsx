import type {ReactNode} from 'react';
import {Text, type TextProps} from 'react-native';
import type {Tone} from '../theme/colors';
import {typography, type TextVariant} from '../theme/typography';
import {useColors} from '../theme/useTheme';

interface Props extends TextProps {
  variant?: TextVariant;
  tone?: Tone;
}

/** With large text on, small type doubles while titles, already large, stop at this size. */
const LARGEST_SIZE = 44;

export function AppText({
  variant = 'body',
  tone = 'text',
  style,
  ...props
}: Props): ReactNode {
  const color = useColors()[tone];
  const type = typography[variant];
  return (
    <Text
      maxFontSizeMultiplier={Math.min(2, LARGEST_SIZE / type.fontSize)}
      style={[type, {color}, style]}
      {...props}
    />
  );
}
