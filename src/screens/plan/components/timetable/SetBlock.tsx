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
  minutes: number;
  frame: {left: number; top: number; width: number; height: number};
}

/** How long a set must be for its block to have room for each part. */
const MINUTES_FOR = {times: 30, markLine: 45, secondNameLine: 55};

export function SetBlock({set, minutes, frame}: Props): ReactNode {
  const styles = useStyles();
  const times = timesLabel(set, useFormat());
  const {clashes, actions} = usePlanner();
  const mark = markOf(set, clashes);
  const icon = mark && <Icon name={mark.icon} size={12} tone={mark.tone} />;
  const hasThirdLine = minutes >= MINUTES_FOR.markLine;
  const canWrap = mark ? minutes >= MINUTES_FOR.secondNameLine : hasThirdLine;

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
          <View style={styles.line}>
            {!hasThirdLine && icon}
            <AppText
              variant="caption"
              numberOfLines={canWrap ? 2 : 1}
              style={styles.name}>
              {set.artist}
            </AppText>
          </View>
          {minutes >= MINUTES_FOR.times && (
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
    minHeight: 28,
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
    paddingVertical: 6,
    borderRadius: radius.thumbnail,
    borderWidth: 1,
    borderColor: colors.border,
  },
  chosen: {
    borderColor: colors.selectedBorder,
    backgroundColor: colors.selectedFill,
  },
  clashing: {borderColor: colors.warning},
  line: {flexDirection: 'row', alignItems: 'center', gap: 3},
  foot: {marginTop: 'auto'},
  name: {flexShrink: 1, fontWeight: '800'},
  small: {flexShrink: 1, fontSize: 11},
}));
