import {range} from 'es-toolkit/math';
import {dayOf} from '../../src/domain/dates';
import {iconicVenuesLike} from '../../src/domain/inspiration/ideas';
import type {BattlePool, Fields} from '../../src/domain/records';
import {stageArtist, stageVenue} from '../../src/storage/concerts/stageConcert';
import type {Change} from '../../src/storage/records/Change';
import {Dice} from './Dice';
import {COMING_FESTIVAL, type SampleShow} from './sampleFestivals';

const WISHES = [
  ['Radiohead', 'True Love Waits'],
  ['The Cure', 'Plainsong'],
  ['Portishead', 'Roads'],
  ['Björk', 'Unravel'],
  ['Wolf Alice', 'Silk'],
] as const;

/** A bucket list and songs to hear, some ticked by the sample's shows, and a few battles. */
export function stageSampleGoals(
  change: Change,
  shows: SampleShow[],
  now: Date,
): void {
  const createdAt = now.toISOString();
  const year = now.getFullYear();
  const attended = shows.filter(
    show => show.date < dayOf(now) && !show.cancelled,
  );
  const doneAt = (
    isIt: (show: SampleShow) => boolean,
  ): {doneConcertId?: string} => ({doneConcertId: attended.find(isIt)?.id});
  const artist = (label: string): Fields<'bucketItem'> => ({
    kind: 'artist',
    label,
    refId: stageArtist(change, label),
  });
  const venue = (label: string): Fields<'bucketItem'> => {
    const [iconic] = iconicVenuesLike(label);
    return {kind: 'venue', label, refId: iconic && stageVenue(change, iconic)};
  };

  const items: Fields<'bucketItem'>[] = [
    {...artist('The Cure'), targetYear: year},
    artist('Portishead'),
    {...artist('Stereolab'), targetYear: year},
    ...shows.slice(0, 1).map(show => artist(show.artist)),
    {...venue('Red Rocks Amphitheatre'), targetYear: year + 2},
    venue('Nippon Budokan'),
    {kind: 'festival', label: 'Fuji Rock', targetYear: year + 3},
    {kind: 'festival', label: COMING_FESTIVAL},
    {...artist('Björk'), ...doneAt(show => show.artist === 'Björk')},
    {...venue('Paradiso'), ...doneAt(show => show.venue?.name === 'Paradiso')},
    {
      kind: 'festival',
      label: 'Green Man',
      ...doneAt(show => show.festivalId !== null),
    },
  ];
  const itemIds = items.map((item, index) => {
    const id = `sample-goal-${index}`;
    change.set('bucketItem', id, {...item, createdAt});
    return id;
  });

  WISHES.forEach(([name, title], index) =>
    change.set('songWish', `sample-wish-${index}`, {
      artistId: stageArtist(change, name),
      title,
      createdAt,
      ...doneAt(
        show =>
          show.artist === name &&
          show.setlist.some(song => song.title === title),
      ),
    }),
  );

  const favourites = attended
    .filter(show => show.rating === 5)
    .map(show => show.id);
  stageBattles(change, 'bucket', itemIds, now);
  stageBattles(change, 'bestShows', favourites, now);
}

function stageBattles(
  change: Change,
  pool: BattlePool,
  ids: string[],
  now: Date,
): void {
  const dice = new Dice(3);
  for (const index of range(ids.length * 2)) {
    const [winnerId, loserId] = dice.several(ids, 2);
    const playedAt = new Date(now.getTime() - index * 1000).toISOString();
    change.set('matchResult', `sample-${pool}-${index}`, {
      pool,
      winnerId,
      loserId,
      playedAt,
    });
  }
}
