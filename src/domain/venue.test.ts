import {tierOf} from './venue';

test.each([
  [999, 'club'],
  [1000, 'theatre'],
  [2999, 'theatre'],
  [3000, 'hall'],
  [7999, 'hall'],
  [8000, 'arena'],
  [29999, 'arena'],
  [30000, 'stadium'],
])('a capacity of %i is a %s, whatever tier was picked', (capacity, tier) => {
  expect(tierOf({capacity, pickedTier: 'hall'})).toBe(tier);
});

test('a venue of which nothing is known is a club', () => {
  expect(tierOf({capacity: null, pickedTier: null})).toBe('club');
});
