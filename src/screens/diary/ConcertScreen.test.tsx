import {screen} from '@testing-library/react-native';
import {choose, launchApp, tap, type} from '../../../test/app';
import {songs, support} from '../../../test/diary';
import {readConcert} from '../../storage/concerts/readConcerts';

async function openShow(show = {}) {
  const {diary, ids, services} = await launchApp({shows: [show]});
  await tap(/^Wolf Alice/);
  return {services, saved: () => readConcert(diary, ids[0])};
}

test('a price of 0 reads as free', async () => {
  await openShow({priceMinor: 0, currency: 'GBP'});

  expect(screen.getByLabelText('Spent: Free')).toBeVisible();
});

test('a photo opens full screen', async () => {
  await openShow({photos: ['a', 'b'].map(id => ({id, cropJson: null}))});

  await tap('Photo 2 of 2');

  expect(screen.getByRole('heading', {name: '2 of 2'})).toBeVisible();
});

describe('deleting', () => {
  test('removes the show once confirmed', async () => {
    await openShow();

    await tap('Delete');
    await tap('Delete show');

    expect(screen.getByText('Log your first show')).toBeVisible();
  });

  test('can be called off', async () => {
    const {saved} = await openShow();

    await tap('Delete');
    await tap('Keep it');

    expect(await saved()).not.toBeNull();
  });

  test('says so when it fails', async () => {
    const {services} = await openShow();
    services.databaseFile.failOn = /DELETE/;

    await tap('Delete');
    await tap('Delete show');

    expect(screen.getByRole('alert')).toHaveTextContent(/out of storage/);
  });
});

describe('the setlist editor', () => {
  test('saves a pasted setlist', async () => {
    const {saved} = await openShow();
    await tap('Add the setlist');

    await tap('Paste a whole setlist');
    await type('One song on each line', '1. Bros\n2. Silk');
    await tap('Add 2 songs');
    await tap('Save setlist');

    expect((await saved()).setlist).toEqual(songs('Bros', 'Silk'));
  });

  test('saves a title that was typed but not added', async () => {
    const {saved} = await openShow();
    await tap('Add the setlist');

    await type('Next song', 'Bros');
    await tap('Save setlist');

    expect((await saved()).setlist).toEqual(songs('Bros'));
  });

  test('moves a song without dragging', async () => {
    const {saved} = await openShow({setlist: songs('Bros', 'Silk')});
    await tap('Edit the setlist of Wolf Alice');

    await tap('Options for Silk');
    await tap('Move up');
    await tap('Save setlist');

    expect((await saved()).setlist).toEqual(songs('Silk', 'Bros'));
  });

  test.each([
    ['Mark as encore', {isEncore: true}],
    ['Mark as cover', {isCover: true}],
  ])('saves "%s"', async (action, marks) => {
    const {saved} = await openShow({setlist: songs('Bros')});
    await tap('Edit the setlist of Wolf Alice');

    await tap('Options for Bros');
    await tap(action);
    await tap('Save setlist');

    expect((await saved()).setlist).toMatchObject([marks]);
  });

  test('keeps a setlist for each act', async () => {
    const {saved} = await openShow({
      setlist: songs('Bros'),
      acts: [support('Sorry')],
    });
    await tap('Edit the setlist of Wolf Alice');

    await choose('Sorry');
    await type('Next song', 'Starstruck');
    await tap('Save setlist');

    expect(await saved()).toMatchObject({
      setlist: songs('Bros'),
      acts: [support('Sorry', songs('Starstruck'))],
    });
  });

  test('suggests songs heard at the artist’s other shows', async () => {
    await launchApp({
      shows: [
        {date: '2026-11-22'},
        {date: '2018-03-01', setlist: songs('Bros')},
      ],
    });
    await tap(/^Wolf Alice.*2026/);
    await tap('Add the setlist');

    await tap('Use Bros');

    expect(screen.getByLabelText('Song 1')).toHaveDisplayValue('Bros');
  });
});
