import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {typeBadges, type Badge} from '../../../domain/badges';
import type {ConcertSummary} from '../../../domain/concert';
import {yearOf} from '../../../domain/dates';
import {statusLabel} from '../../../domain/status';
import {joinKnown} from '../../../domain/words';
import {space} from '../../../theme/metrics';
import {AppText} from '../../../ui/AppText';
import {BadgeTag} from '../../../ui/BadgeTag';
import {Card} from '../../../ui/Card';
import {Icon} from '../../../ui/Icon';
import {Stars} from '../../../ui/Stars';
import {Thumbnail} from '../../../ui/Thumbnail';
import {useFormat} from '../../../ui/useFormat';
import {useToday} from '../../../ui/useToday';
import {StatusTag} from './StatusTag';

interface Props {
  concert: ConcertSummary;
  earnedBadges?: Badge[];
  /** A divider above it names the month, so the card gives only the day. */
  isUnderItsMonth?: boolean;
}

export function ConcertCard({
  concert,
  earnedBadges = [],
  isUnderItsMonth = false,
}: Props): ReactNode {
  const navigation = useNavigation();
  const format = useFormat();
  const today = useToday();
  const {artist, date, rating, status, doorsTime} = concert;

  const place = joinKnown([concert.venueName, concert.city]);
  const badges = [...typeBadges(concert.type), ...earnedBadges.slice(0, 1)];
  const fullDate =
    yearOf(date) === yearOf(today) ? format.dayInYear(date) : format.date(date);
  const spoken = joinKnown(
    [
      artist,
      place,
      format.longDate(date),
      statusLabel(today, concert),
      rating !== null && `${rating} of 5 stars`,
      ...badges.map(badge => badge.label),
    ],
    ', ',
  );

  return (
    <Card
      aria-label={spoken}
      onPress={() => navigation.navigate('Concert', {concertId: concert.id})}
      style={styles.card}>
      <Thumbnail name={artist} photoId={concert.coverPhotoId} />
      <View style={styles.words}>
        <View style={styles.titleLine}>
          <AppText variant="heading" usualLines={2} style={styles.artist}>
            {artist}
          </AppText>
          <AppText variant="caption" tone="secondary">
            {isUnderItsMonth ? format.dayInMonth(date) : fullDate}
          </AppText>
        </View>
        {place !== '' && (
          <View style={styles.placeLine}>
            <Icon name="map-marker" size={13} tone="secondary" />
            <AppText
              variant="caption"
              tone="secondary"
              usualLines={1}
              style={styles.stretch}>
              {place}
            </AppText>
          </View>
        )}
        <View style={styles.tags}>
          <StatusTag concert={concert} />
          {rating !== null && <Stars rating={rating} />}
          {badges.map(badge => (
            <BadgeTag key={badge.kind} badge={badge} />
          ))}
          {status === 'upcoming' && doorsTime !== null && (
            <AppText variant="caption" tone="secondary">
              Doors {format.time(doorsTime)}
            </AppText>
          )}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingVertical: 14,
  },
  words: {flex: 1, gap: space.xs},
  // The date drops under a name that needs the whole line.
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: space.sm,
    rowGap: 2,
  },
  artist: {flexGrow: 1, flexShrink: 1},
  placeLine: {flexDirection: 'row', alignItems: 'baseline', gap: space.xs},
  stretch: {flex: 1},
  tags: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 6,
    marginTop: 2,
  },
});
