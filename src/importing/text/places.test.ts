import {readPlace} from './places';

test.each([
  ['Leeds, Town Hall', {name: 'Town Hall', city: 'Leeds'}],
  ['Vega, 12, rue Haute, Metz', {name: 'Vega', city: 'Metz'}],
  ['12, rue Haute, Metz', {city: 'Metz'}],
  ['Vega, Lebanon, TN', {name: 'Vega', city: 'Lebanon', country: 'US'}],
  ['Menlo Park, CA 94025', {city: 'Menlo Park', country: 'US'}],
  ['Grant Park, IL', {name: 'Grant Park', country: 'US'}],
])('reads "%s"', (text, place) => {
  expect(readPlace(text)).toEqual(place);
});
