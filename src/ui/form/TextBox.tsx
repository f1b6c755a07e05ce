import {useState, type ReactNode, type Ref} from 'react';
import {TextInput, View, type TextInputProps} from 'react-native';
import {LARGEST_SCALE, TIGHT_SCALE} from '../../theme/typography';
import {useScheme} from '../../theme/useTheme';
import {AppText} from '../AppText';
import {Icon, type IconName} from '../Icon';
import {useBoxStyles} from './useBoxStyles';

export interface TextBoxProps extends Omit<
  TextInputProps,
  'style' | 'onFocus' | 'onBlur'
> {
  /** What a screen reader calls it. */
  label: string;
  isInvalid?: boolean;
  icon?: IconName;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextBox({
  label,
  isInvalid = false,
  icon,
  trailing,
  placeholder,
  ...input
}: TextBoxProps): ReactNode {
  const styles = useBoxStyles();
  const scheme = useScheme();
  const [isFocused, setIsFocused] = useState(false);
  const hint = input.value ? undefined : placeholder;
  return (
    <View
      style={[
        styles.box,
        isFocused && styles.focused,
        isInvalid && styles.invalid,
      ]}>
      {icon && (
        <View style={styles.icon}>
          <Icon name={icon} size={20} tone="secondary" />
        </View>
      )}
      <View style={styles.layers}>
        {/* The system's own placeholder is cut off at the edge of the box, whereas text wraps. */}
        {hint ? (
          <AppText
            aria-hidden
            tone="secondary"
            maxFontSizeMultiplier={TIGHT_SCALE}
            style={[
              styles.placeholder,
              input.multiline && styles.multilinePlaceholder,
            ]}>
            {hint}
          </AppText>
        ) : null}
        <TextInput
          aria-label={label}
          accessibilityHint={hint}
          // One-line fields hold names, which autocorrect would spoil.
          autoCorrect={Boolean(input.multiline)}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={LARGEST_SCALE}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, input.multiline && styles.multiline]}
          {...input}
        />
      </View>
      {trailing}
    </View>
  );
}
