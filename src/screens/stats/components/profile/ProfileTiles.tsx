import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import type {ConcertDate} from '../../../../domain/dates';
import type {Profile} from '../../../../storage/stats/readProfile';
import {Notice} from '../../../../ui/Notice';
import {StatTiles, type StatTileProps} from '../../../../ui/StatTile';
import {useFormat} from '../../../../ui/useFormat';
import type {Topic} from '../../routes';
import {useMainTiles} from '../useMainTiles';

export function ProfileTiles({
  profile,
  topic,
}: {
  profile: Profile;
  topic: Topic;
}): ReactNode {
  const navigation = useNavigation();
  const format = useFormat();
  const {shows, rating, spent} = useMainTiles(profile, topic);
  const {kind, totals, outings, firstDate, firstShowId} = profile;
  const [lastShow] = profile.latestShows;
  if (!firstDate || !firstShowId || !lastShow) {
    return (
      <Notice
        tone="accent"
        message="No figures yet. They start with your first live show."
      />
    );
  }

  const dateTile = (
    label: string,
    date: ConcertDate,
    concertId: string,
  ): StatTileProps => ({
    label,
    value: format.date(date),
    valueVariant: 'heading',
    onPress: () => navigation.navigate('Concert', {concertId}),
  });
  const countTile = (
    label: string,
    count: number,
    onPress = shows.onPress,
  ): StatTileProps => ({label, value: format.number(count), onPress});
  const openSongs = (): void =>
    navigation.navigate('Library', {kind: 'song', topic});
  const tiles = {
    artist: [
      shows,
      rating,
      countTile('Songs heard', totals.songs, openSongs),
      spent,
    ],
    venue: [countTile('Visits', outings), shows, rating, spent],
    companion: [countTile('Nights out', outings), shows, rating, spent],
    song: [countTile('Times heard', totals.songs), shows],
  }[kind];

  return (
    <StatTiles
      tiles={[
        ...tiles,
        dateTile('First time', firstDate, firstShowId),
        totals.shows > 1 && dateTile('Last time', lastShow.date, lastShow.id),
      ]}
    />
  );
}
