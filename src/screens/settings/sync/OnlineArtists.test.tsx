import {screen} from '@testing-library/react-native';
import {flip, launchApp, openTab, startShow, tap} from '../../../../test/app';
import {allShows} from '../../../../test/diary';
import {neverAnswer} from '../../../../test/fakes/sync';

test('nothing typed is sent until the user asks', async () => {
  const {services} = await launchApp();

  await startShow('radio');

  expect(services.sync.routes).toEqual([]);
});

test('“Also search online” suggests the artist’s own spelling', async () => {
  await launchApp();
  await startShow('bjork');

  await tap('Also search online');
  await tap('Use Björk');

  expect(screen.getByLabelText('Artist')).toHaveDisplayValue('Björk');
});

test('Save does not wait for a server that never answers', async () => {
  const {diary, services} = await launchApp();
  services.sync.interference = neverAnswer;
  await startShow('My Cousin’s Band');
  await tap('Also search online');

  await tap('Save show');

  expect(services.sync.routes).toEqual(['GET /artists']);
  expect(await allShows(diary)).toMatchObject([{artist: 'My Cousin’s Band'}]);
});

test('opening a saved show’s form does not send its artist', async () => {
  const {services} = await launchApp({shows: [{}]});
  await openTab('Settings');
  await flip('Search artists online');
  await openTab('Diary');

  await tap(/^Wolf Alice/);
  await tap('Edit');

  expect(services.sync.routes).toEqual([]);
});
