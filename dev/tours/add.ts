import type {Tour} from '../scripts/screens';

const LONG_NAME =
  'The World Is a Beautiful Place & I Am No Longer Afraid to Die';

export const tour: Tour = async (app, snap) => {
  await app.open();
  await snap('first-show');
  await app.tap('Add a show');
  await app.tap('Save show');
  await snap('errors');

  await app.type('Artist', 'Wolf Alice');
  await app.type('Venue', 'Paradiso');
  await app.tap(/^Details/);
  await app.type('City', 'Amsterdam');
  await app.tap(/^Country/);
  await app.type('Search the list', 'ne');
  await snap('country');
  await app.tap('Netherlands');
  await app.type('Capacity', '1500');
  await snap('venue');
  await app.tap('Done');
  await app.choose('Last night');
  await app.choose('Fan');
  await app.choose('4 stars');
  await snap('form');

  await app.type('Artist', LONG_NAME);
  await app.tap('More about the night');
  await app.type('Who else played?', 'Sorry');
  await app.tap('Add Sorry');
  await app.type('Who came with you?', 'Priya');
  await app.tap('Add Priya');
  await app.type('Price', '32,50');
  await snap('more');

  await app.tap('Add songs');
  await snap('setlist-empty');
  await app.tap('Paste a setlist');
  await app.type(
    'One song on each line',
    '1. Bros\n2. Silk\n3. Song to the Siren (Tim Buckley cover)\nEncore\n4. Giant Peach',
  );
  await snap('setlist-paste');
  await app.tap('Add 4 songs');
  await snap('setlist');
  await app.tap('Done');
  await app.tap('Save show');
  await snap('saved');

  await app.tap('Back');
  await snap('listed');
  await app.tap('Add a show');
  await app.type('Artist', 'the w');
  await app.tap(`Use ${LONG_NAME}`);
  await app.choose('Last night');
  await app.choose('Fan');
  await app.tap('Save show');
  await snap('duplicate');
};
