import {useEffect, type ReactNode} from 'react';
import {AccessibilityInfo, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {listInWords} from '../../../../domain/words';
import {
  useClearFreshTicksMutation,
  useGetFreshTicksQuery,
} from '../../../../state/bucketApi';
import type {FreshTick} from '../../../../storage/plans/freshTicks';
import {space} from '../../../../theme/metrics';
import {themedStyles} from '../../../../theme/useTheme';
import {AppText} from '../../../../ui/AppText';
import {Card} from '../../../../ui/Card';
import {Icon} from '../../../../ui/Icon';
import {TickBurst} from './TickBurst';

const SHOWN_MS = 5000;
const NAMED_TICKS = 3;

/** Floats over whichever screen is open when a goal ticks itself off. */
export function TickCelebration(): ReactNode {
  const {data: ticks} = useGetFreshTicksQuery();
  return ticks?.[0] ? <Banner key={ticks.length} ticks={ticks} /> : null;
}

function Banner({ticks}: {ticks: FreshTick[]}): ReactNode {
  const styles = useStyles();
  const {top} = useSafeAreaInsets();
  const [clear] = useClearFreshTicksMutation();

  const headline = ticks.some(tick => tick.kind === 'bucketItem')
    ? 'Ticked off your list'
    : 'Heard live at last';
  const unnamed = ticks.length - NAMED_TICKS;
  const names = listInWords([
    ...ticks.slice(0, NAMED_TICKS).map(tick => tick.label),
    ...(unnamed > 0 ? [`${unnamed} more`] : []),
  ]);
  const spoken = `${headline}: ${names}`;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(spoken);
    const timer = setTimeout(() => clear(ticks.map(tick => tick.id)), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [ticks, spoken, clear]);

  return (
    <Card
      aria-label={spoken}
      onPress={() => clear(ticks.map(tick => tick.id))}
      style={[styles.banner, {top}]}>
      <TickBurst />
      <View style={styles.words}>
        <AppText variant="overline" tone="success">
          {headline}
        </AppText>
        <AppText variant="heading" usualLines={2}>
          {names}
        </AppText>
      </View>
      <Icon name="close" tone="secondary" />
    </Card>
  );
}

const useStyles = themedStyles(colors => ({
  banner: {
    position: 'absolute',
    left: space.gutter,
    right: space.gutter,
    // It leaves the header's buttons free.
    marginTop: 72,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    borderColor: colors.success,
    boxShadow: '0 8px 24px #00000059',
  },
  words: {flex: 1, gap: 2},
}));
