import type {ReactNode} from 'react';
import type {Badge, BadgeKind} from '../domain/badges';
import type {Tone} from '../theme/colors';
import type {IconName} from './Icon';
import {Tag} from './Tag';

export const BADGE_LOOKS: Record<BadgeKind, {icon: IconName; tone: Tone}> = {
  cinema: {icon: 'filmstrip', tone: 'warning'},
  festival: {icon: 'tent', tone: 'success'},
  milestone: {icon: 'trophy', tone: 'gold'},
  sawThemFirst: {icon: 'binoculars', tone: 'gold'},
  bucketList: {icon: 'check-decagram', tone: 'success'},
  reunion: {icon: 'history', tone: 'gold'},
  newCountry: {icon: 'earth', tone: 'success'},
  regular: {icon: 'repeat', tone: 'gold'},
  firstTime: {icon: 'creation', tone: 'accent'},
};

export function BadgeTag({badge}: {badge: Badge}): ReactNode {
  return <Tag label={badge.label} {...BADGE_LOOKS[badge.kind]} />;
}
