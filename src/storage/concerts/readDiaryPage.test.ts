import {manyShows, openDiary, songs, support, TODAY} from '../../../test/diary';
import {venueNamed} from '../../domain/venue';
import {readDiaryPage} from './readDiaryPage';

async function listedArtists(shows, search = '') {
  const {diary} = await openDiary({shows});
  const artists = [];
  let cursor = null;
  do {
    const page = await readDiaryPage(diary, {type: null, search}, cursor);
    artists.push(...[...page.upcoming, ...page.past].map(show => show.artist));
    cursor = page.next;
  } while (cursor);
  return artists;
}

test('pages run through upcoming shows soonest first, then past shows newest first', async () => {
  const shows = manyShows(100, '2026-11-03');
  const names = side => shows.filter(side).map(show => show.artist);

  expect(await listedArtists(shows)).toEqual([
    ...names(show => show.date >= TODAY),
    ...names(show => show.date < TODAY).reverse(),
  ]);
});

test('a page that ends within one day drops and repeats nothing', async () => {
  const shows = manyShows(70).map(show => ({...show, date: '2019-06-28'}));

  expect((await listedArtists(shows)).sort()).toEqual(
    shows.map(show => show.artist).sort(),
  );
});

test('a set after midnight is the latest of its night', async () => {
  const shows = [
    {artist: 'Late', setTime: '00:30'},
    {artist: 'Early', setTime: '22:00'},
  ];

  expect(await listedArtists(shows)).toEqual(['Late', 'Early']);
});

test('a set marked as seen today is already among the past shows', async () => {
  const {diary} = await openDiary({shows: [{date: TODAY, markedSeen: true}]});

  const page = await readDiaryPage(diary, {type: null, search: ''}, null);

  expect(page).toMatchObject({upcoming: [], past: [{status: 'attended'}]});
});

describe('search', () => {
  const shows = [
    {
      artist: 'Sigur Rós',
      date: '2017-12-29',
      acts: [support('Amiina')],
      venue: venueNamed('Harpa', {city: 'Reykjavík'}),
      setlist: songs('Hoppípolla'),
      companions: ['Zoë'],
      moodNote: 'Cried twice, 100% worth it',
    },
    {artist: 'Squid'},
  ];

  test.each([
    'SIGUR ROS',
    'amiina',
    'harpa',
    'reykjavik',
    'hoppipolla',
    'zoe',
    'cried',
    '2017',
    'zoe  harpa',
    '%',
  ])('finds the show by "%s"', async search => {
    expect(await listedArtists(shows, search)).toEqual(['Sigur Rós']);
  });

  test.each(['squid harpa', '_', "' OR 1=1 --", 'artist'])(
    'finds nothing for "%s"',
    async search => {
      expect(await listedArtists(shows, search)).toEqual([]);
    },
  );
});
