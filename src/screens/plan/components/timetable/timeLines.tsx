import {range} from 'es-toolkit/math';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {clockTimeAt} from '../../../../domain/dates';
import type {Timetable} from '../../../../domain/plans/timetable';
import {radius, space} from '../../../../theme/metrics';
import {themedStyles} from '../../../../theme/useTheme';
import {AppText} from '../../../../ui/AppText';
import {useFormat} from '../../../../ui/useFormat';

interface HourProps {
  timetable: Timetable;
  gutter: number;
  topOf(minute: number): number;
}

const ROW_HEIGHT = 40;

export function HourLines({timetable, gutter, topOf}: HourProps): ReactNode {
  const styles = useStyles();
  const format = useFormat();
  return range(timetable.from, timetable.to + 1, 60).map(minute => (
    <View key={minute} aria-hidden style={[styles.row, {top: topOf(minute)}]}>
      <AppText
        variant="caption"
        tone="secondary"
        numberOfLines={1}
        style={[styles.hour, {width: gutter}]}>
        {format.time(clockTimeAt(minute))}
      </AppText>
      <View style={styles.hourLine} />
    </View>
  ));
}

export function NowLine({
  minute,
  top,
}: {
  minute: number;
  top: number;
}): ReactNode {
  const styles = useStyles();
  const time = useFormat().time(clockTimeAt(minute));
  return (
    <View
      accessible
      role="img"
      aria-label={`Now, ${time}`}
      style={[styles.row, {top}]}>
      <View style={styles.nowPill}>
        <AppText variant="tag" style={styles.nowTime}>
          {time}
        </AppText>
      </View>
      <View style={styles.nowLine} />
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  row: {
    position: 'absolute',
    left: 0,
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
    height: ROW_HEIGHT,
    marginTop: -ROW_HEIGHT / 2,
    pointerEvents: 'none',
  },
  hour: {paddingRight: 6, fontSize: 11, textAlign: 'right'},
  hourLine: {flex: 1, height: 1, backgroundColor: colors.border, opacity: 0.6},
  nowPill: {
    marginLeft: space.md,
    paddingHorizontal: 6,
    paddingVertical: 3,
    borderRadius: radius.chip,
    backgroundColor: colors.gold,
  },
  nowTime: {color: colors.page},
  nowLine: {flex: 1, height: 2, backgroundColor: colors.gold},
}));
