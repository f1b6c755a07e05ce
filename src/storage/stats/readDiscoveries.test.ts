import {openDiary, support} from '../../../test/diary';
import {venueNamed} from '../../domain/venue';
import {readDiscoveries} from './readDiscoveries';

const OPENING = {date: '2019-03-01', acts: [support('Wet Leg')]};
const ARENA_SHOW = {
  artist: 'Wet Leg',
  date: '2024-05-01',
  venue: venueNamed('The O2', {capacity: 20000}),
};

async function discoveriesIn(shows, filter = {}) {
  const {diary} = await openDiary({shows});
  return readDiscoveries(diary, filter, {limit: 10});
}

test('graduation goes by show dates, not by the order of entry', async () => {
  expect(
    await discoveriesIn([
      {...ARENA_SHOW, date: '2025-01-01'},
      ARENA_SHOW,
      OPENING,
    ]),
  ).toMatchObject([
    {
      name: 'Wet Leg',
      openedFor: 'Wolf Alice',
      isGraduated: true,
      headlinedLargeAt: '2024-05-01',
      graduationVenue: 'The O2',
    },
  ]);
});

test.each([
  ['a festival set', {type: 'festivalSet'}],
  ['a screening', {type: 'screening'}],
  ['a cancelled show', {cancelled: true}],
  ['an upcoming show', {date: '2027-09-01'}],
  ['a hall', {venue: venueNamed('Academy', {capacity: 7999})}],
  ['another support slot', {artist: 'Pulp', acts: [support('Wet Leg')]}],
])('%s graduates nobody', async (_, change) => {
  expect(
    await discoveriesIn([OPENING, {...ARENA_SHOW, ...change}]),
  ).toMatchObject([{isGraduated: false}]);
});

test('co-headlining an arena graduates an act', async () => {
  const shared = {
    ...ARENA_SHOW,
    artist: 'Pulp',
    acts: [{...support('Wet Leg'), role: 'coHeadliner'}],
  };

  expect(await discoveriesIn([OPENING, shared])).toMatchObject([
    {isGraduated: true},
  ]);
});

test('an act first seen headlining is no discovery', async () => {
  expect(await discoveriesIn([OPENING, {...ARENA_SHOW, date: '2018'}])).toEqual(
    [],
  );
});

test('the list can be narrowed to graduates', async () => {
  const shows = [OPENING, ARENA_SHOW, {acts: [support('Squid')]}];

  expect(await discoveriesIn(shows, {graduatedOnly: true})).toMatchObject([
    {name: 'Wet Leg'},
  ]);
});
