import {parseCoordinates} from './coordinates';

test.each([
  '-33.86, 151.21',
  '-33.86,151.21',
  '(−33.86 151.21)',
  '-33,86; 151,21',
  '-33,86, 151,21',
  '33.86° S, 151.21° E',
])('"%s" is Sydney', text => {
  expect(parseCoordinates(text)).toEqual({lat: -33.86, lng: 151.21});
});

test.each(['', '52.36', '52,36', '91, 0', '0, 181', 'Amsterdam'])(
  '"%s" is no place',
  text => {
    expect(parseCoordinates(text)).toBeNull();
  },
);
