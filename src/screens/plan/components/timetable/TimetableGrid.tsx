import {useMemo, useRef, useState, type ReactNode} from 'react';
import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import Animated, {
  useAnimatedScrollHandler,
  useSharedValue,
} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {scheduleOnRN} from 'react-native-worklets';
import type {Timetable} from '../../../../domain/plans/timetable';
import {space, TAP_SIZE} from '../../../../theme/metrics';
import {useFestivalClock} from '../festival/useFestivalClock';
import {closestStarts, columnsAround, geometryFor} from './gridGeometry';
import {SetBlock} from './SetBlock';
import {StageNames} from './StageNames';
import {HourLines, NowLine} from './timeLines';

/** The timetable opens this long before now, where the sets that are playing began. */
const LOOK_BACK_MINUTES = 90;

/** Stages across and time down. It mounts only the sets around what is in view. */
export function TimetableGrid({timetable}: {timetable: Timetable}): ReactNode {
  const {bottom} = useSafeAreaInsets();
  const {minute: now} = useFestivalClock();
  const minutesApart = useMemo(() => closestStarts(timetable), [timetable]);
  const geometry = geometryFor(
    useWindowDimensions(),
    timetable.columns.length,
    minutesApart,
  );
  const {gutter, columnWidth, minuteHeight, textScale} = geometry;
  const topOf = (minute: number): number =>
    (minute - timetable.from) * minuteHeight;
  const isOn = timetable.from <= now && now <= timetable.to;

  const [openingMinute] = useState(
    isOn ? Math.max(timetable.from, now - LOOK_BACK_MINUTES) : timetable.from,
  );
  const [hour, setHour] = useState(
    Math.floor((openingMinute - timetable.from) / 60),
  );
  const [column, setColumn] = useState(0);
  const columns = columnsAround({column, hour}, timetable, geometry);

  const hours = useRef<ScrollView>(null);
  const hasOpened = useRef(false);
  const handleSized = (): void => {
    if (!hasOpened.current) {
      hasOpened.current = true;
      hours.current?.scrollTo({y: topOf(openingMinute), animated: false});
    }
  };

  const scrollX = useSharedValue(0);
  const handleScrollAcross = useAnimatedScrollHandler(({contentOffset}) => {
    scrollX.set(contentOffset.x);
    scheduleOnRN(setColumn, Math.floor(contentOffset.x / columnWidth));
  });

  return (
    <>
      <StageNames columns={columns} geometry={geometry} scrollX={scrollX} />
      <ScrollView
        ref={hours}
        aria-label="Timetable grid"
        scrollEventThrottle={16}
        onScroll={({nativeEvent}) =>
          setHour(Math.floor(nativeEvent.contentOffset.y / minuteHeight / 60))
        }
        onContentSizeChange={handleSized}
        contentContainerStyle={{
          paddingTop: space.sm,
          paddingBottom: bottom,
        }}>
        <View>
          <HourLines timetable={timetable} gutter={gutter} topOf={topOf} />
          {/* Behind the sets, so that it strikes out no name. */}
          {isOn && <NowLine minute={now} top={topOf(now)} />}
          <Animated.ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            scrollEventThrottle={16}
            onScroll={handleScrollAcross}
            style={{marginLeft: gutter}}
            contentContainerStyle={styles.stages}>
            <View
              style={{
                width: timetable.columns.length * columnWidth,
                height: topOf(timetable.to),
              }}>
              {columns.flatMap(({left, slots}) =>
                slots.map(({set, from, to}) => (
                  <SetBlock
                    key={set.id}
                    set={set}
                    textScale={textScale}
                    playedHeight={
                      from <= now && now < to ? (now - from) * minuteHeight : 0
                    }
                    frame={{
                      left,
                      top: topOf(from),
                      width: columnWidth,
                      height: Math.max(TAP_SIZE, (to - from) * minuteHeight),
                    }}
                  />
                )),
              )}
            </View>
          </Animated.ScrollView>
        </View>
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  // A short last set reaches past the last hour.
  stages: {paddingRight: space.card, paddingBottom: TAP_SIZE},
});
