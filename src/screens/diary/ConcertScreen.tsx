import {useState, type ReactNode} from 'react';
import {ScrollView, StatusBar, View} from 'react-native';
import {useIsFocused} from '@react-navigation/native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import type {ScreenProps} from '../../navigation/routes';
import {space} from '../../theme/metrics';
import {themedStyles} from '../../theme/useTheme';
import {AppText} from '../../ui/AppText';
import {BarHeader} from '../../ui/BarHeader';
import {Card} from '../../ui/Card';
import {ConcertActions} from './components/detail/ConcertActions';
import {ConcertBanner} from './components/detail/ConcertBanner';
import {ConcertFacts} from './components/detail/ConcertFacts';
import {ConcertTags} from './components/detail/ConcertTags';
import {PhotosSection} from './components/detail/PhotosSection';
import {SetlistSections} from './components/detail/SetlistSections';
import {WithConcert} from './components/WithConcert';

/** How far the page scrolls before the banner's title reaches the buttons, and the bar turns solid. */
const BANNER_SCROLL = 120;

export function ConcertScreen({route}: ScreenProps<'Concert'>): ReactNode {
  const styles = useStyles();
  const {top, bottom} = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const [isPastBanner, setIsPastBanner] = useState(false);

  return (
    <WithConcert concertId={route.params.concertId}>
      {concert => (
        <View style={styles.screen}>
          {isFocused && !isPastBanner && <StatusBar barStyle="light-content" />}
          <View
            style={[
              styles.bar,
              isPastBanner && styles.solidBar,
              {paddingTop: top},
            ]}>
            <BarHeader title={isPastBanner ? concert.artist : undefined}>
              <ConcertActions concert={concert} />
            </BarHeader>
          </View>
          <ScrollView
            scrollEventThrottle={32}
            onScroll={event =>
              setIsPastBanner(event.nativeEvent.contentOffset.y > BANNER_SCROLL)
            }
            contentContainerStyle={{paddingBottom: bottom + space.group}}>
            <ConcertBanner concert={concert} />
            <View style={styles.sections}>
              <ConcertTags concert={concert} />
              {concert.moodNote !== null && (
                <Card>
                  <AppText selectable>{concert.moodNote}</AppText>
                </Card>
              )}
              <ConcertFacts concert={concert} />
              <PhotosSection photos={concert.photos} />
              <SetlistSections concert={concert} />
            </View>
          </ScrollView>
        </View>
      )}
    </WithConcert>
  );
}

const useStyles = themedStyles(colors => ({
  screen: {flex: 1, backgroundColor: colors.page},
  bar: {
    position: 'absolute',
    zIndex: 1,
    top: 0,
    left: 0,
    right: 0,
    pointerEvents: 'box-none',
  },
  solidBar: {backgroundColor: colors.page, pointerEvents: 'auto'},
  sections: {
    gap: space.md,
    paddingHorizontal: space.gutter,
    paddingTop: space.md,
  },
}));
