import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {typeBadges} from '../../../../domain/badges';
import {FAMILIARITY_LABELS, type Concert} from '../../../../domain/concert';
import {useGetEarnedBadgesQuery} from '../../../../state/diaryApi';
import {space} from '../../../../theme/metrics';
import {BadgeTag} from '../../../../ui/BadgeTag';
import {Stars} from '../../../../ui/Stars';
import {Tag} from '../../../../ui/Tag';
import {StatusTag} from '../StatusTag';

export function ConcertTags({concert}: {concert: Concert}): ReactNode {
  const {data: earned} = useGetEarnedBadgesQuery([concert.id]);
  const badges = [...typeBadges(concert.type), ...(earned?.[concert.id] ?? [])];
  return (
    <View style={styles.tags}>
      <StatusTag concert={concert} />
      {concert.rating !== null && <Stars rating={concert.rating} size={19} />}
      {badges.map(badge => (
        <BadgeTag key={badge.kind} badge={badge} />
      ))}
      <Tag tone="accent" label={FAMILIARITY_LABELS[concert.familiarity]} />
    </View>
  );
}

const styles = StyleSheet.create({
  tags: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.sm,
  },
});
