import type {ReactNode} from 'react';
import {View} from 'react-native';
import {radius, space} from '../theme/metrics';
import {TIGHT_SCALE} from '../theme/typography';
import {themedStyles} from '../theme/useTheme';
import {AppText} from './AppText';
import {Touchable} from './Touchable';

interface Props<Name> {
  names: readonly Name[];
  value: Name;
  onChange(name: NoInfer<Name>): void;
}

/** Switches between a screen's views. */
export function Segments<Name extends string>({
  names,
  value,
  onChange,
}: Props<Name>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label="View" style={styles.track}>
      {names.map(name => (
        <Touchable
          key={name}
          role="radio"
          aria-label={name}
          aria-checked={name === value}
          onPress={() => onChange(name)}
          style={[styles.segment, name === value && styles.chosen]}>
          <AppText
            variant="label"
            tone={name === value ? 'accent' : 'secondary'}
            maxFontSizeMultiplier={TIGHT_SCALE}
            numberOfLines={1}
            adjustsFontSizeToFit>
            {name}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  track: {
    flexDirection: 'row',
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  segment: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.card,
  },
  chosen: {
    borderWidth: 2,
    borderColor: colors.accent,
    backgroundColor: colors.selectedFill,
  },
}));
