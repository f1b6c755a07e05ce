import {routeMapOf} from './routeMap';

const LONDON = {
  name: 'Roundhouse',
  city: 'London',
  lat: 51.5,
  lng: -0.1,
  visits: 40,
};
const TOKYO = {
  name: 'Budokan',
  city: 'Tokyo',
  lat: 35.7,
  lng: 139.7,
  visits: 1,
};

test('one far trip is named, and left outside the view', () => {
  expect(routeMapOf([LONDON, TOKYO]).beyond).toEqual(['Tokyo']);
});

test('a far place that is often visited is in the view', () => {
  expect(
    routeMapOf([LONDON, {...TOKYO, visits: 20}]).tags.map(tag => tag.name),
  ).toEqual(['London', 'Tokyo']);
});

test('a venue far from any coast still stands on land', () => {
  expect(routeMapOf([{...LONDON, lat: 62, lng: 95}]).land).not.toBe('');
});
