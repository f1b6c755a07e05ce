import {fireEvent, screen} from '@testing-library/react-native';
import {
  choose,
  launchApp,
  settle,
  startShow,
  tap,
  type,
} from '../../../test/app';
import {allShows, songs, support} from '../../../test/diary';

test('saving an empty form names each missing field', async () => {
  await launchApp();
  await tap('Add a show');

  await tap('Save show');

  expect(screen.getByText('Who did you see? Add the artist.')).toBeVisible();
  expect(screen.getByText('When was it? Choose a date.')).toBeVisible();
  expect(screen.getByText('Choose how well you knew them.')).toBeVisible();
});

test('a bad price gets a message and stays as typed', async () => {
  await launchApp();
  await startShow();
  await tap('More about the night');

  await type('Price', '-5');
  await tap('Save show');

  expect(screen.getByText('A price can’t be less than 0.')).toBeVisible();
  expect(screen.getByLabelText('Price')).toHaveDisplayValue('-5');
});

test('a double tap on Save makes one show', async () => {
  const {diary} = await launchApp();
  await startShow();

  const save = screen.getByRole('button', {name: 'Save show'});
  fireEvent.press(save);
  fireEvent.press(save);
  await settle();

  expect(await allShows(diary)).toHaveLength(1);
});

test('a failed write says so and leaves the form filled', async () => {
  const {services} = await launchApp();
  await startShow('Squid');
  services.databaseFile.failOn = /INTO acts/;

  await tap('Save show');

  expect(screen.getByRole('alert')).toHaveTextContent(/out of storage/);
  expect(screen.getByLabelText('Artist')).toHaveDisplayValue('Squid');
});

test('the details of the night are saved', async () => {
  const {diary} = await launchApp();
  await startShow();
  await choose('4 stars');
  await tap('More about the night');

  await type('Price', '45,50');
  await tap('Doors');
  await type('Doors picker', '18:30');
  await type('How did the night feel?', 'Loud.');
  await tap('Save show');

  expect(await allShows(diary)).toMatchObject([
    {
      rating: 4,
      priceMinor: 4550,
      currency: 'GBP',
      doorsTime: '18:30',
      moodNote: 'Loud.',
    },
  ]);
});

test('names that were typed but not added are saved too', async () => {
  const {diary} = await launchApp();
  await startShow();
  await tap('More about the night');

  await type('Who else played?', 'Sorry');
  await type('Who came with you?', 'Priya');
  await tap('Save show');

  expect(await allShows(diary)).toMatchObject([
    {acts: [support('Sorry')], companions: ['Priya']},
  ]);
});

test('an act can be made a co-headliner', async () => {
  await launchApp();
  await startShow('Blur');
  await tap('More about the night');
  await type('Who else played?', 'Pulp');
  await tap('Add Pulp');

  await tap(/Pulp: Support/);
  await tap('Save show');

  expect(screen.getByRole('heading', {name: 'Blur + Pulp'})).toBeVisible();
});

test('an old show can have only a year', async () => {
  const {diary} = await launchApp();
  await startShow();

  await choose('Year or month only');
  await type('Year', '2003');
  await tap('Save show');

  expect(await allShows(diary)).toMatchObject([{date: '2003'}]);
});

test('a setlist made in the form is saved with the show', async () => {
  const {diary} = await launchApp();
  await startShow();
  await tap('More about the night');

  await tap('Add songs');
  await type('Next song', 'Bros');
  await tap('Done');
  await tap('Save show');

  expect(await allShows(diary)).toMatchObject([{setlist: songs('Bros')}]);
});

test('an artist is suggested from the diary', async () => {
  await launchApp({shows: [{artist: 'Björk'}]});
  await tap('Add a show');

  await type('Artist', 'bjo');
  await tap('Use Björk');

  expect(screen.getByLabelText('Artist')).toHaveDisplayValue('Björk');
});

test('a show can be cancelled by editing it', async () => {
  const {diary} = await launchApp({shows: [{}]});
  await tap(/^Wolf Alice/);
  await tap('Edit');

  fireEvent(
    screen.getByRole('switch', {name: 'Cancelled'}),
    'valueChange',
    true,
  );
  await tap('Save show');

  expect(await allShows(diary)).toMatchObject([{status: 'cancelled'}]);
});

describe('leaving', () => {
  test('an untouched form closes at once', async () => {
    await launchApp();
    await tap('Add a show');

    await tap('Close');

    expect(screen.getByText('Log your first show')).toBeVisible();
  });

  test('"Keep editing" keeps what was typed', async () => {
    await launchApp();
    await startShow('Squid');

    await tap('Close');
    await tap('Keep editing');

    expect(screen.getByLabelText('Artist')).toHaveDisplayValue('Squid');
  });

  test('"Discard" closes the form without saving', async () => {
    await launchApp();
    await startShow();

    await tap('Close');
    await tap('Discard');

    expect(screen.getByText('Log your first show')).toBeVisible();
  });
});

describe('the same artist on the same date', () => {
  test.each([
    ['Merge', [5]],
    ['Keep both', [5, null]],
    ['Skip', [null]],
  ])('"%s" leaves shows rated %j', async (answer, ratings) => {
    const {diary} = await launchApp({
      shows: [{artist: 'Squid', date: '2027-01-06'}],
    });
    await startShow('squid');
    await choose('5 stars');
    await tap('Save show');

    await tap(answer);

    expect((await allShows(diary)).map(show => show.rating).sort()).toEqual(
      ratings,
    );
  });
});
