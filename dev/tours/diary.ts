import type {Tour} from '../scripts/screens';

export const tour: Tour = async (app, snap) => {
  await app.open('/?sample');
  await snap('list');
  await app.tap('Search');
  await app.type('Search your diary', 'paradiso');
  await snap('search');
  await app.type('Search your diary', 'polka');
  await snap('search-empty');
  await app.tap('Close search');

  await app.tap(/Attended/);
  await snap('concert');
  await app.tap('Delete');
  await snap('delete');
  await app.tap('Keep it');
  await app.tap('Photo 2 of 3');
  await snap('photo');
  await app.tap('Close');
  await app.tap('Edit');
  await app.button('Add photos').scrollIntoViewIfNeeded();
  await snap('edit');
};
