import {regionAround, zoomed} from './mapRegion';

test('a region is centred between its places', () => {
  expect(
    regionAround([
      {lat: 50, lng: -4},
      {lat: 54, lng: 10},
    ]),
  ).toMatchObject({lat: 52, lng: 3});
});

test('a region crosses the date line when that is shorter', () => {
  expect(
    regionAround([
      {lat: -37, lng: 175},
      {lat: 21, lng: -157},
    ]).lng,
  ).toBe(-171);
});

test('zooming out stops short of the poles', () => {
  const {lat, latSpan} = zoomed(regionAround([{lat: 70, lng: 19}]), 1 / 2000);

  expect(lat + latSpan / 2).toBeLessThanOrEqual(85);
});
