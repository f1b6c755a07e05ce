import {LinearGradient} from 'expo-linear-gradient';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {PALETTES, stageLightsFor} from '../theme/colors';
import {space} from '../theme/metrics';
import {ThemeContext} from '../theme/useTheme';
import {AppText} from './AppText';
import {PhotoImage} from './PhotoImage';
import {StageArt} from './StageArt';

interface Props {
  overline: string;
  title: string;
  subtitle: string;
  photoId?: string | null;
  /** The name that picks the stage lighting when there is no photo. */
  litFor?: string;
}

const NIGHT = PALETTES.dark.page;
const CLEAR_PICTURE_HEIGHT = 130;
const LONG_TITLE = 28;

export function Banner({
  overline,
  title,
  subtitle,
  photoId,
  litFor = title,
}: Props): ReactNode {
  const {top} = useSafeAreaInsets();
  return (
    // The words lie on a darkened picture in either theme.
    <ThemeContext value="dark">
      <View>
        {photoId ? (
          <PhotoImage photoId={photoId} size="full" />
        ) : (
          <StageArt lights={stageLightsFor(litFor)} />
        )}
        <LinearGradient
          colors={[`${NIGHT}00`, `${NIGHT}99`, NIGHT]}
          locations={[0, 0.4, 1]}
          style={[styles.words, {marginTop: top + CLEAR_PICTURE_HEIGHT}]}>
          <AppText variant="overline">{overline}</AppText>
          <AppText
            role="heading"
            variant={title.length > LONG_TITLE ? 'sheetTitle' : 'tabTitle'}>
            {title}
          </AppText>
          {subtitle !== '' && (
            <AppText variant="label" tone="secondary">
              {subtitle}
            </AppText>
          )}
        </LinearGradient>
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  words: {
    gap: 2,
    paddingHorizontal: space.gutter,
    paddingTop: 70,
    paddingBottom: space.card,
  },
});
