import {use, type ReactNode} from 'react';
import {StyleSheet, Text, View} from 'react-native';
import type {Badge} from '../../domain/badges';
import {PALETTES} from '../../theme/colors';
import {FONTS} from '../../theme/typography';
import {BADGE_LOOKS} from '../../ui/BadgeTag';
import {Icon, type IconName} from '../../ui/Icon';
import {Moving} from './Moving';
import {CARD, placed, StageContext} from './stage';

const BADGES_IN_A_ROW = 3;

/** A centred row of badges, which pop in turn. */
export function Badges({badges, y}: {badges: Badge[]; y: number}): ReactNode {
  const {scale} = use(StageContext);
  const pill = {
    height: 26 * scale,
    gap: 4 * scale,
    paddingHorizontal: 8 * scale,
    borderRadius: 13 * scale,
    borderWidth: 1.5 * scale,
  };
  return (
    <View
      style={[
        styles.row,
        placed({...CARD, y: y - 13, height: 26}, scale),
        {gap: 6 * scale},
      ]}>
      {badges.slice(0, BADGES_IN_A_ROW).map(({kind, label}, place) => {
        const {icon, tone} = BADGE_LOOKS[kind];
        const color = PALETTES.dark[tone];
        return (
          <Moving
            key={kind}
            motion="pop"
            place={place}
            style={[styles.row, styles.pill, pill, {borderColor: color}]}>
            <Icon name={icon} size={13 * scale} color={color} />
            <Text
              allowFontScaling={false}
              style={[styles.label, {fontSize: 10 * scale}]}>
              {label}
            </Text>
          </Moving>
        );
      })}
    </View>
  );
}

/** One large icon in the middle of the card's width, which pops like a badge. */
export function Emblem({
  icon,
  y,
  size,
  ink,
}: {
  icon: IconName;
  y: number;
  size: number;
  ink: string;
}): ReactNode {
  const {scale} = use(StageContext);
  return (
    <Moving
      motion="pop"
      style={[
        styles.row,
        placed({...CARD, y: y - size, height: 2 * size}, scale),
      ]}>
      <Icon name={icon} size={size * scale} color={ink} />
    </Moving>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  pill: {backgroundColor: PALETTES.dark.page},
  label: {
    fontFamily: FONTS.monoBold,
    color: PALETTES.dark.text,
    textTransform: 'uppercase',
  },
});
