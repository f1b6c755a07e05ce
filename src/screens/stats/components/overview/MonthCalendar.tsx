import {range} from 'es-toolkit/math';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {shiftDay} from '../../../../domain/dates';
import {calendarOf} from '../../../../domain/period';
import {TAP_SIZE} from '../../../../theme/metrics';
import {TIGHT_SCALE} from '../../../../theme/typography';
import {themedStyles} from '../../../../theme/useTheme';
import {AppText} from '../../../../ui/AppText';
import {Touchable} from '../../../../ui/Touchable';
import {useFormat} from '../../../../ui/useFormat';
import {usePeriodLinks, type PeriodChartProps} from './usePeriodLinks';

const A_MONDAY = '2024-01-01';

export function MonthCalendar({period, counts}: PeriodChartProps): ReactNode {
  const styles = useStyles();
  const format = useFormat();
  const linkTo = usePeriodLinks(counts);
  return (
    <View style={styles.grid}>
      {range(7).map(offset => (
        <AppText
          key={offset}
          aria-hidden
          variant="tag"
          maxFontSizeMultiplier={TIGHT_SCALE}
          tone="secondary"
          numberOfLines={1}
          style={styles.weekday}>
          {format.weekday(shiftDay(A_MONDAY, offset))}
        </AppText>
      ))}
      {calendarOf(period).map((day, index) => {
        const link = day && counts[day] ? linkTo(day) : null;
        const square = day && (
          <View style={[styles.square, link && styles.lit]}>
            <AppText
              variant="label"
              maxFontSizeMultiplier={TIGHT_SCALE}
              tone={link ? 'onButton' : 'secondary'}>
              {Number(day.slice(-2))}
            </AppText>
            {link && link.shows > 1 && (
              <AppText
                variant="tag"
                maxFontSizeMultiplier={TIGHT_SCALE}
                tone="onButton">
                ×{link.shows}
              </AppText>
            )}
          </View>
        );
        return link ? (
          <Touchable
            key={index}
            aria-label={link.spoken}
            onPress={link.onPress}
            style={styles.cell}>
            {square}
          </Touchable>
        ) : (
          <View key={index} aria-hidden style={styles.cell}>
            {square}
          </View>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  grid: {flexDirection: 'row', flexWrap: 'wrap'},
  weekday: {width: '14.28%', paddingBottom: 4, textAlign: 'center'},
  cell: {width: '14.28%', minWidth: 0, minHeight: TAP_SIZE, padding: 2},
  square: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 10,
    backgroundColor: colors.raised,
  },
  lit: {backgroundColor: colors.button},
}));
