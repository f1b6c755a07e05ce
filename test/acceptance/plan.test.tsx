import {screen} from '@testing-library/react-native';
import {
  choose,
  launchApp,
  mountApp,
  openTab,
  startShow,
  tap,
  type,
} from '../app';
import {addShows, manyShows, openDiary} from '../diary';
import {addGoal} from '../plans';

async function openBucketList() {
  await openTab('Plan');
  await tap(/^Bucket list, /);
}

test('check 5: logging a show of a listed artist marks the item done, linked to that show', async () => {
  await launchApp({tier: 'free'});
  await openBucketList();
  await tap('Add a goal');
  await type('Artist name', 'Wolf Alice');
  await tap('Save goal');
  await tap('Back');

  await openTab('Diary');
  await startShow('Wolf Alice');
  await tap('Save show');
  await tap('Back');

  await openBucketList();
  await tap('Wolf Alice, Artist, Done 6 Jan 2027');
  expect(screen.getByRole('heading', {name: 'Wolf Alice'})).toBeVisible();
});

test('check 6: choosing one of two entries at 1000 gives 1016 and 984', async () => {
  await launchApp({tier: 'free', shows: manyShows(2)});
  await openTab('Plan');
  await tap('Battle: Best shows');

  await tap(/^Choose Band 1, 1000 points/);

  await choose('Ranking');
  expect(
    screen.getByRole('button', {name: /^Band 1, .*1016 points/}),
  ).toBeVisible();
  expect(
    screen.getByRole('button', {name: /^Band 2, .*984 points/}),
  ).toBeVisible();
});

test('check 10: deleting the show that ticked an item reopens it', async () => {
  const {diary, services} = await openDiary({tier: 'free'});
  await addGoal(diary, 'Wolf Alice');
  await addShows(diary, [{artist: 'Wolf Alice'}]);
  await mountApp(services);
  await tap('Ticked off your list: Wolf Alice');

  await tap(/^Wolf Alice/);
  await tap('Delete');
  await tap('Delete show');

  expect(
    screen.getByRole('heading', {name: 'Log your first show'}),
  ).toBeVisible();
  await openBucketList();
  expect(screen.getByText('0 of 1 ticked off')).toBeVisible();
});
