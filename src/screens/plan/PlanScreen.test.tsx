import {fireEvent, screen} from '@testing-library/react-native';
import {
  choose,
  launchApp,
  meanwhile,
  mountApp,
  openTab,
  settle,
  startShow,
  tap,
  type,
} from '../../../test/app';
import {allShows, manyShows, openDiary, TODAY} from '../../../test/diary';
import {addFestival, addGoal} from '../../../test/plans';
import {momentOf} from '../../domain/dates';
import {readBucketList} from '../../storage/plans/bucketList';

const offeredPair = () =>
  screen
    .getAllByRole('button', {name: /^Choose/})
    .map(card => card.props.accessibilityLabel);

async function openBattle(showCount) {
  await launchApp({shows: manyShows(showCount)});
  await openTab('Plan');
  await tap('Battle: Best shows');
}

test('tonight’s show ticks its item at midnight, with a celebration', async () => {
  const {diary, services} = await launchApp({shows: [{date: TODAY}]});
  await meanwhile(() => addGoal(diary, 'Wolf Alice'));

  await meanwhile(() => services.clock.set(momentOf('2027-01-08')));

  expect(
    screen.getByLabelText('Ticked off your list: Wolf Alice'),
  ).toBeVisible();
});

test('a show that passed while the app was closed ticks its item at launch', async () => {
  const {diary, services} = await openDiary({shows: [{date: TODAY}]});
  await addGoal(diary, 'Wolf Alice');
  services.clock.set(momentOf('2027-03-01'));

  await mountApp(services);

  expect(
    await screen.findByLabelText('Ticked off your list: Wolf Alice'),
  ).toBeVisible();
});

test('a festival’s countdown drops at midnight', async () => {
  const {diary, services} = await openDiary();
  await addFestival(diary, []);
  services.clock.set(momentOf('2027-08-19', '00:30'));
  await mountApp(services);

  await openTab('Plan');

  expect(screen.getByText('Tomorrow')).toBeVisible();
});

test('an idea from a region joins the bucket list in one tap', async () => {
  const {diary} = await launchApp();
  await openTab('Plan');
  await tap('Inspiration');
  await choose('Asia');

  fireEvent.press(screen.getByRole('checkbox', {name: /^Nippon Budokan/}));
  await settle();

  expect(await readBucketList(diary)).toMatchObject([
    {kind: 'venue', label: 'Nippon Budokan', city: 'Tokyo'},
  ]);
});

test('an iconic venue picked in the show form brings its tier and place', async () => {
  const {diary} = await launchApp();
  await startShow();
  await type('Venue', 'red ro');

  await tap('Use Red Rocks Amphitheatre · Morrison');
  await tap('Save show');

  expect((await allShows(diary))[0].venue).toMatchObject({
    tier: 'arena',
    country: 'US',
    lat: 39.665,
  });
});

test('a song to hear is added to its list', async () => {
  await launchApp();
  await openTab('Plan');
  await tap(/^Songs to hear, /);
  await tap('Add a song');
  await type('Song', 'Roads');
  await type('Artist name', 'Portishead');

  await tap('Add to the list');

  expect(screen.getByLabelText('Roads, Portishead')).toBeVisible();
});

test('a pool of one says what to add', async () => {
  await openBattle(1);

  expect(screen.getByText(/needs two shows/)).toBeVisible();
});

test('Skip offers another pair', async () => {
  await openBattle(3);
  const before = offeredPair();

  await tap('Skip');

  expect(offeredPair()).not.toEqual(before);
});

test('Undo brings the pair back with its points', async () => {
  await openBattle(4);
  await tap('Skip');
  const before = offeredPair();
  await tap(before[0]);

  await tap('Undo');

  expect(offeredPair()).toEqual(before);
});
