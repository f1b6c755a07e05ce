import {venueSchema} from '../concertSchema';
import {listIdeas} from './ideas';

describe.each([
  ['venue', 100],
  ['festival', 40],
])('the %s ideas', (kind, least) => {
  test(`number at least ${least}, all different`, () => {
    const keys = new Set(listIdeas(kind).map(idea => idea.target.targetKey));

    expect(keys.size).toBe(listIdeas(kind).length);
    expect(keys.size).toBeGreaterThanOrEqual(least);
  });

  test.each(['AF', 'AS', 'EU', 'NA', 'OC', 'SA'])(
    'include several in %s',
    region => {
      expect(listIdeas(kind, region).length).toBeGreaterThanOrEqual(3);
    },
  );
});

test('every iconic venue can be saved on a show', () => {
  expect(
    listIdeas('venue').filter(
      idea => !venueSchema.safeParse(idea.venue).success,
    ),
  ).toEqual([]);
});
