import {fireEvent, screen, within} from '@testing-library/react-native';
import {choose, launchApp, meanwhile, settle, tap} from '../../../test/app';
import {allShows, manyShows} from '../../../test/diary';
import {anEvent} from '../../../test/fakes/FakeCalendar';

async function scan() {
  await tap(/^Import( more)?$/);
  await tap('Calendar scan');
  await tap('Scan my calendar');
}

async function decide(artist, decision) {
  fireEvent.press(
    within(screen.getByLabelText(artist)).getByRole('radio', {name: decision}),
  );
  await settle();
}

async function save(button = 'Save to my diary') {
  await tap(/^Import \d/);
  await choose('Fan');
  await tap(button);
}

const artistsIn = async diary =>
  (await allShows(diary)).map(show => show.artist);

test('saves what was accepted and not what was skipped', async () => {
  const {diary} = await launchApp();
  await scan();

  await decide('Alvvays', 'Skip');
  await tap('Accept all: Maybe');
  await save();

  expect(await artistsIn(diary)).toEqual(['Caribou', 'The Beths', 'Big Thief']);
});

test('a second scan offers only what is new', async () => {
  const {services} = await launchApp();
  await scan();
  await save();

  services.calendar.events = [
    ...services.calendar.events,
    anEvent({title: 'Low', organizer: 'AXS'}),
  ];
  await scan();

  expect(screen.getAllByRole('radio', {name: 'Skip'})).toHaveLength(1);
  expect(screen.getByText('Mentions AXS')).toBeVisible();
});

test('a skip is remembered even if nothing is imported', async () => {
  await launchApp();
  await scan();

  await decide('Alvvays', 'Skip');
  await tap('Back');
  await tap('Scan my calendar');

  expect(screen.getByRole('button', {name: 'Import 2 shows'})).toBeVisible();
});

test('a free diary takes what fits, and the rest is offered again', async () => {
  const {diary} = await launchApp({tier: 'free', shows: manyShows(8)});
  await scan();

  await save('Save only 2 shows');
  await scan();

  expect(await allShows(diary)).toHaveLength(10);
  expect(screen.getByRole('button', {name: 'Import 1 show'})).toBeVisible();
});

test('starting the trial makes room for the whole import', async () => {
  const {diary} = await launchApp({tier: 'free', shows: manyShows(9)});
  await scan();

  await save('Unlock unlimited shows');
  await tap('Start 14-day free trial');
  await tap('Save to my diary');

  expect(await allShows(diary)).toHaveLength(12);
});

test('the explanation of a refusal goes once access is given in settings', async () => {
  const {services} = await launchApp();
  services.calendar.answer = 'denied';
  await scan();
  expect(screen.getByText(/isn’t allowed/)).toBeVisible();

  services.calendar.access = 'granted';
  await meanwhile(() => services.lifecycle.comeForward());

  expect(screen.queryByText(/isn’t allowed/)).toBeNull();
});
