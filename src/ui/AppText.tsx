import {clamp} from 'es-toolkit/math';
import {useContext, type ReactNode} from 'react';
import {PixelRatio, Text, type TextProps} from 'react-native';
import type {Tone} from '../theme/colors';
import {
  LARGEST_SCALE,
  TIGHT_SCALE,
  typography,
  type TextVariant,
} from '../theme/typography';
import {useColors} from '../theme/useTheme';
import {IsPinned} from './IsPinned';

interface Props extends TextProps {
  variant?: TextVariant;
  tone?: Tone;
  /** Like `numberOfLines`, but large text gets more lines, so that it loses no more words. */
  usualLines?: number;
}

/** With large text on, small type doubles while titles, already large, stop at this size. */
const LARGEST_SIZE = 44;

export function AppText({
  variant = 'body',
  tone = 'text',
  usualLines,
  style,
  ...props
}: Props): ReactNode {
  const color = useColors()[tone];
  const type = typography[variant];
  const largestScale = useContext(IsPinned) ? TIGHT_SCALE : LARGEST_SCALE;
  const scale = clamp(PixelRatio.getFontScale(), 1, largestScale);
  return (
    <Text
      maxFontSizeMultiplier={Math.min(
        largestScale,
        LARGEST_SIZE / type.fontSize,
      )}
      numberOfLines={usualLines && Math.ceil(usualLines * scale)}
      style={[type, {color}, style]}
      {...props}
    />
  );
}
