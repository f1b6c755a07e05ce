import {clamp} from 'es-toolkit/math';
import {useRef, useState, type ReactNode} from 'react';
import {
  FlatList,
  StatusBar,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import type {ScreenProps} from '../../navigation/routes';
import {BarHeader} from '../../ui/BarHeader';
import {PinnedBar} from '../../ui/PinnedBar';
import {RoundButton} from '../../ui/RoundButton';
import {Screen} from '../../ui/Screen';
import {ThemeContext} from '../../theme/useTheme';
import {ZoomablePhoto} from './components/ZoomablePhoto';

export function PhotoViewerScreen({
  route,
}: ScreenProps<'PhotoViewer'>): ReactNode {
  const {photoIds} = route.params;
  const {width} = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const pager = useRef<FlatList<string>>(null);
  const [shown, setShown] = useState(route.params.index);
  const [height, setHeight] = useState(0);

  const turnTo = (index: number): void =>
    pager.current?.scrollToIndex({index, animated: !isMotionReduced});

  return (
    <ThemeContext value="dark">
      <StatusBar barStyle="light-content" />
      <Screen>
        <BarHeader leave="close" title={`${shown + 1} of ${photoIds.length}`} />
        <FlatList
          ref={pager}
          tabIndex={0}
          horizontal
          pagingEnabled
          showsHorizontalScrollIndicator={false}
          // Only the neighbours are mounted, since each full photo takes about 20 MB.
          windowSize={3}
          initialNumToRender={1}
          initialScrollIndex={route.params.index}
          data={photoIds}
          keyExtractor={photoId => photoId}
          getItemLayout={(_, index) => ({
            index,
            length: width,
            offset: width * index,
          })}
          renderItem={({item}) => (
            <ZoomablePhoto photoId={item} width={width} height={height} />
          )}
          onLayout={event => setHeight(event.nativeEvent.layout.height)}
          onScroll={event =>
            setShown(
              clamp(
                Math.round(event.nativeEvent.contentOffset.x / width),
                0,
                photoIds.length - 1,
              ),
            )
          }
        />
        <PinnedBar>
          <View style={styles.arrows}>
            <RoundButton
              icon="chevron-left"
              label="Previous photo"
              disabled={shown === 0}
              onPress={() => turnTo(shown - 1)}
            />
            <RoundButton
              icon="chevron-right"
              label="Next photo"
              disabled={shown === photoIds.length - 1}
              onPress={() => turnTo(shown + 1)}
            />
          </View>
        </PinnedBar>
      </Screen>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  arrows: {flexDirection: 'row', justifyContent: 'space-between'},
});
