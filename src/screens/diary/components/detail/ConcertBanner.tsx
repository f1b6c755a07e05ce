import {LinearGradient} from 'expo-linear-gradient';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import type {ActRole, Concert} from '../../../../domain/concert';
import {joinKnown, listInWords} from '../../../../domain/words';
import {PALETTES, stageLightsFor} from '../../../../theme/colors';
import {space} from '../../../../theme/metrics';
import {ThemeContext} from '../../../../theme/useTheme';
import {AppText} from '../../../../ui/AppText';
import {PhotoImage} from '../../../../ui/PhotoImage';
import {StageArt} from '../../../../ui/StageArt';
import {useFormat} from '../../../../ui/useFormat';

const NIGHT = PALETTES.dark.page;
const CLEAR_PICTURE_HEIGHT = 130;
const LONG_TITLE = 28;

export function ConcertBanner({concert}: {concert: Concert}): ReactNode {
  const format = useFormat();
  const {top} = useSafeAreaInsets();
  const [cover] = concert.photos;
  const namesOf = (role: ActRole): string[] =>
    concert.acts.filter(act => act.role === role).map(act => act.name);
  const title = [concert.artist, ...namesOf('coHeadliner')].join(' + ');
  const support = listInWords(namesOf('support'));
  const subtitle = joinKnown([
    joinKnown([concert.venue?.name, concert.venue?.city], ', '),
    support && `with ${support}`,
  ]);

  return (
    // The words lie on a darkened picture in either theme.
    <ThemeContext value="dark">
      <View>
        {cover ? (
          <PhotoImage photoId={cover.id} size="full" />
        ) : (
          <StageArt lights={stageLightsFor(concert.artist)} />
        )}
        <LinearGradient
          colors={[`${NIGHT}00`, `${NIGHT}99`, NIGHT]}
          locations={[0, 0.4, 1]}
          style={[styles.words, {marginTop: top + CLEAR_PICTURE_HEIGHT}]}>
          <AppText variant="overline">{format.longDate(concert.date)}</AppText>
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
    paddingBottom: space.md,
  },
});
