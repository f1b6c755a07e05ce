import {useState, type ReactNode, type Ref} from 'react';
import {TextInput, View, type TextInputProps} from 'react-native';
import {LARGEST_SCALE} from '../../theme/typography';
import {useColors, useScheme} from '../../theme/useTheme';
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
  ...input
}: TextBoxProps): ReactNode {
  const styles = useBoxStyles();
  const colors = useColors();
  const scheme = useScheme();
  const [isFocused, setIsFocused] = useState(false);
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
      <TextInput
        aria-label={label}
        // One-line fields hold names, which autocorrect would spoil.
        autoCorrect={Boolean(input.multiline)}
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={LARGEST_SCALE}
        placeholderTextColor={colors.secondary}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          input.multiline && styles.multiline,
          !input.value && styles.blank,
        ]}
        {...input}
      />
      {trailing}
    </View>
  );
}
