import {act, screen} from '@testing-library/react-native';
import {launchApp, meanwhile, openTab, tap, type} from '../../test/app';
import {linkTo} from '../domain/links';

const heading = (name: string) => screen.queryByRole('heading', {name});

async function launchWithLink() {
  const {services, ids} = await launchApp({shows: [{artist: 'Squid'}]});
  return (url = linkTo('concert', ids[0])) => services.links.receive(url);
}

async function openThemeSheet() {
  await openTab('Settings');
  await tap(/^Theme/);
}

async function typeInSongSheet() {
  await openTab('Plan');
  await tap(/^Songs to hear.*catch live/);
  await tap('Add a song');
  await type('Song', 'Narrator');
}

test('a link closes an open sheet and shows its screen', async () => {
  const receiveLink = await launchWithLink();
  await openThemeSheet();

  await meanwhile(receiveLink);

  expect(heading('Theme')).toBeNull();
  expect(heading('Squid')).toBeVisible();
});

test('the screen does not open while the sheet is sliding away', async () => {
  const receiveLink = await launchWithLink();
  await openThemeSheet();

  await act(async () => receiveLink());

  expect(
    screen.queryByRole('button', {name: 'Back', includeHiddenElements: true}),
  ).toBeNull();
});

test('a link that names no screen leaves a sheet open', async () => {
  const receiveLink = await launchWithLink();
  await openThemeSheet();

  await meanwhile(() => receiveLink('loudyears://nowhere'));

  expect(heading('Theme')).toBeOnTheScreen();
});

test('a link leaves a sheet with typed text open', async () => {
  const receiveLink = await launchWithLink();
  await typeInSongSheet();

  await meanwhile(receiveLink);

  expect(screen.getByDisplayValue('Narrator')).toBeOnTheScreen();
});

test('a waiting link opens once the user closes the sheet', async () => {
  const receiveLink = await launchWithLink();
  await typeInSongSheet();
  await meanwhile(receiveLink);

  await tap('Dismiss');

  expect(heading('Squid')).toBeVisible();
});
