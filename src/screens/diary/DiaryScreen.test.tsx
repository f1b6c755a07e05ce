import {screen, waitFor} from '@testing-library/react-native';
import {choose, launchApp, meanwhile, tap, type} from '../../../test/app';
import {manyShows, songs, TODAY} from '../../../test/diary';
import {momentOf} from '../../domain/dates';

const headings = () =>
  screen.getAllByRole('heading').map(heading => heading.props.children);

test('upcoming shows come first, then each month from the newest', async () => {
  await launchApp({
    shows: [
      {date: '2003'},
      {date: '2026-12-12'},
      {date: '2027-01-15'},
      {date: '2003-06'},
    ],
  });

  expect(headings()).toEqual([
    'Diary',
    'Upcoming',
    'December 2026',
    'June 2003',
    '2003',
  ]);
});

test('tonight’s show becomes attended at midnight while the app is open', async () => {
  const {services} = await launchApp({shows: [{date: TODAY}]});
  expect(screen.getByText('Tonight')).toBeVisible();

  await meanwhile(() => services.clock.set(momentOf('2027-01-08', '00:00')));

  expect(
    screen.getByRole('button', {name: /Wolf Alice.*Attended/}),
  ).toBeVisible();
});

test('a type filter hides the other kinds of show', async () => {
  await launchApp({
    shows: [{artist: 'Talking Heads', type: 'screening'}, {artist: 'Squid'}],
  });

  await choose('Screenings');

  expect(screen.getByText('Talking Heads')).toBeVisible();
  expect(screen.queryByText('Squid')).toBeNull();
});

test('searching for a song finds the show where it was played', async () => {
  await launchApp({
    shows: [{artist: 'Squid', setlist: songs('Narrator')}, {artist: 'Mogwai'}],
  });

  await tap('Search');
  await type('Search your diary', 'narra');

  expect(screen.getByText('Squid')).toBeVisible();
  expect(screen.queryByText('Mogwai')).toBeNull();
});

test('a search that finds nothing offers the whole diary again', async () => {
  await launchApp({shows: [{artist: 'Squid'}]});
  await tap('Search');
  await type('Search your diary', 'zzz');

  await tap('Show the whole diary');

  expect(screen.getByText('Squid')).toBeVisible();
});

test('a link opens its show', async () => {
  const {services, ids} = await launchApp({shows: [{artist: 'Squid'}]});

  await meanwhile(() =>
    services.links.receive(`loudyears://concert/${ids[0]}`),
  );

  expect(screen.getByRole('heading', {name: 'Squid'})).toBeVisible();
});

test('a link to a deleted show says so', async () => {
  const {services} = await launchApp();

  await meanwhile(() => services.links.receive('loudyears://concert/gone'));

  expect(screen.getByText('This show has been deleted.')).toBeVisible();
});

test('a row that is measured after a search has removed it does no harm', async () => {
  await launchApp({shows: [{artist: 'Squid'}, ...manyShows(3)]});
  await tap('Search');
  const lastRow = screen.root
    .findAll(({props}) => props.index > 0 && props.onLayout)
    .at(-1).props;
  await type('Search your diary', 'squid');
  await waitFor(() => expect(screen.queryByText('Band 1')).toBeNull());

  const measure = () =>
    lastRow.onLayout({nativeEvent: {layout: {width: 400, height: 90}}});

  expect(measure).not.toThrow();
});
