import {compact} from 'es-toolkit/array';
import {LinearGradient} from 'expo-linear-gradient';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {joinKnown} from '../../../domain/words';
import {PALETTES, stageLightsFor} from '../../../theme/colors';
import {radius, space} from '../../../theme/metrics';
import {TIGHT_SCALE} from '../../../theme/typography';
import {AppText} from '../../../ui/AppText';
import {Icon, type IconName} from '../../../ui/Icon';
import {PhotoImage} from '../../../ui/PhotoImage';
import {StageArt} from '../../../ui/StageArt';
import {Touchable} from '../../../ui/Touchable';

interface Props {
  title: string;
  overline: string;
  lines: (string | null)[];
  icon?: IconName;
  photoId?: string | null;
  /** Said before the title, as in "Choose". */
  spokenAction?: string;
  /** For one of two that stand side by side. */
  isNarrow?: boolean;
  onPress(): void;
}

const SHADE = [`${PALETTES.dark.page}1A`, `${PALETTES.dark.page}E6`] as const;

/** A card with its words over a photo or stage lighting. */
export function Poster({
  title,
  overline,
  lines,
  icon,
  photoId,
  spokenAction,
  isNarrow,
  onPress,
}: Props): ReactNode {
  const lettering = {
    tone: 'onButton',
    ...(isNarrow && {maxFontSizeMultiplier: TIGHT_SCALE}),
  } as const;
  return (
    <Touchable
      aria-label={joinKnown(
        [joinKnown([spokenAction, title], ' '), overline, ...lines],
        ', ',
      )}
      onPress={() => onPress()}
      style={[styles.poster, isNarrow && styles.narrow]}>
      {photoId ? (
        <PhotoImage photoId={photoId} size="full" />
      ) : (
        <StageArt lights={stageLightsFor(title)} />
      )}
      <LinearGradient colors={SHADE} style={StyleSheet.absoluteFill} />
      <View style={styles.overline}>
        {icon && <Icon name={icon} size={14} tone="onButton" />}
        <AppText variant="overline" {...lettering} style={styles.overlineWords}>
          {overline}
        </AppText>
      </View>
      <AppText
        variant={isNarrow ? 'barTitle' : 'figure'}
        {...lettering}
        usualLines={isNarrow ? 4 : 2}>
        {title}
      </AppText>
      {compact(lines).map(line => (
        <AppText key={line} variant="caption" {...lettering} usualLines={2}>
          {line}
        </AppText>
      ))}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  poster: {
    justifyContent: 'flex-end',
    gap: 2,
    minHeight: 160,
    padding: space.card,
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: PALETTES.dark.border,
  },
  narrow: {flex: 1, padding: space.md},
  overline: {flexDirection: 'row', alignItems: 'center', gap: space.xs},
  overlineWords: {flexShrink: 1},
});
