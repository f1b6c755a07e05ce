import {useIsFocused} from '@react-navigation/native';
import {useState, type ReactNode} from 'react';
import {ScrollView, StatusBar, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {space} from '../theme/metrics';
import {themedStyles} from '../theme/useTheme';
import {BarHeader} from './BarHeader';
import {PinnedBar} from './PinnedBar';

interface Props {
  /** Shown in the bar once the banner has scrolled away. */
  title: string;
  banner: ReactNode;
  /** Round buttons. */
  actions: ReactNode;
  /** The main action, which stays at the foot. */
  pinned?: ReactNode;
  children: ReactNode;
}

/** How far the page scrolls before the banner's title reaches the buttons, and the bar turns solid. */
const BANNER_SCROLL = 120;

/** A whole screen: a banner under floating buttons, then sections. */
export function BannerPage({
  title,
  banner,
  actions,
  pinned,
  children,
}: Props): ReactNode {
  const styles = useStyles();
  const {top, bottom} = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const [isPastBanner, setIsPastBanner] = useState(false);

  return (
    <View style={styles.screen}>
      {isFocused && !isPastBanner && <StatusBar barStyle="light-content" />}
      <View
        style={[
          styles.bar,
          isPastBanner && styles.solidBar,
          {paddingTop: top},
        ]}>
        <BarHeader title={isPastBanner ? title : undefined}>
          {actions}
        </BarHeader>
      </View>
      <ScrollView
        scrollEventThrottle={32}
        onScroll={event =>
          setIsPastBanner(event.nativeEvent.contentOffset.y > BANNER_SCROLL)
        }
        contentContainerStyle={{
          paddingBottom: (pinned ? 0 : bottom) + space.group,
        }}>
        {banner}
        <View style={styles.sections}>{children}</View>
      </ScrollView>
      {pinned && <PinnedBar hasEdge>{pinned}</PinnedBar>}
    </View>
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
