import type {ReactNode} from 'react';
import {View} from 'react-native';
import type {FestivalSet} from '../../../../domain/plans/festival';
import {timesLabel} from '../../../../domain/plans/setTimes';
import {joinKnown} from '../../../../domain/words';
import {radius, space} from '../../../../theme/metrics';
import {themedStyles} from '../../../../theme/useTheme';
import {AppText} from '../../../../ui/AppText';
import {Icon} from '../../../../ui/Icon';
import {Touchable} from '../../../../ui/Touchable';
import {useFormat} from '../../../../ui/useFormat';
import {usePlanner} from '../festival/PlannerContext';
import {markOf} from '../festival/setMarks';

interface Props {
  set: FestivalSet;
  textScale: number;
  /** How far down the block now is, while the set is on. */
  playedHeight: number;
  frame: {left: number; top: number; width: number; height: number};
}

/** How tall a block must be to have room for each part, at the usual text size. */
const HEIGHT_FOR = {times: 44, markLine: 64, secondNameLine: 80};

export function SetBlock({
  set,
  textScale,
  playedHeight,
  frame,
}: Props): ReactNode {
  const styles = useStyles();
  const times = timesLabel(set, useFormat());
  const {clashes, actions} = usePlanner();
  const mark = markOf(set, clashes);
  const icon = mark && <Icon name={mark.icon} size={12} tone={mark.tone} />;
  const room = frame.height / textScale;
  const hasThirdLine = room >= HEIGHT_FOR.markLine;
  const canWrap = mark ? room >= HEIGHT_FOR.secondNameLine : hasThirdLine;

  return (
    <Touchable
      aria-label={joinKnown([set.artist, times, set.stage, mark?.label], ', ')}
      onPress={() => actions.open(set)}
      style={[styles.frame, frame]}>
      <View style={styles.backing}>
        <View
          style={[
            styles.block,
            mark && styles.chosen,
            mark?.tone === 'warning' && styles.clashing,
          ]}>
          {playedHeight > 0 && (
            <View style={[styles.played, {height: playedHeight}]} />
          )}
          <View style={styles.line}>
            {!hasThirdLine && icon}
            <AppText
              variant="caption"
              numberOfLines={canWrap ? 2 : 1}
              style={styles.name}>
              {set.artist}
            </AppText>
          </View>
          {room >= HEIGHT_FOR.times && (
            <AppText
              variant="caption"
              tone="secondary"
              numberOfLines={1}
              adjustsFontSizeToFit
              style={styles.small}>
              {times}
            </AppText>
          )}
          {mark && hasThirdLine && (
            <View style={[styles.line, styles.foot]}>
              {icon}
              <AppText
                variant="caption"
                tone={mark.tone}
                numberOfLines={1}
                style={styles.small}>
                {mark.label}
              </AppText>
            </View>
          )}
        </View>
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles(colors => ({
  frame: {
    position: 'absolute',
    paddingHorizontal: 2,
    paddingVertical: 1,
  },
  // The fill of a chosen set is translucent, and the hour lines must not show through it.
  backing: {
    flex: 1,
    borderRadius: radius.thumbnail,
    backgroundColor: colors.card,
  },
  block: {
    flex: 1,
    overflow: 'hidden',
    paddingLeft: space.sm,
    paddingRight: space.xs,
    paddingVertical: 5,
    borderRadius: radius.thumbnail,
    borderWidth: 1,
    borderColor: colors.border,
  },
  chosen: {
    borderColor: colors.accent,
    backgroundColor: colors.selectedFill,
  },
  clashing: {borderColor: colors.warning},
  played: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    backgroundColor: colors.goldFill,
  },
  line: {flexDirection: 'row', alignItems: 'center', gap: 3},
  foot: {marginTop: 'auto'},
  name: {flexShrink: 1, fontWeight: '800'},
  small: {flexShrink: 1, fontSize: 11},
}));
