import {aDraft, songs, support} from '../../test/diary';
import {mergeDrafts} from './mergeDrafts';
import {venueNamed} from './venue';

const merged = (kept, extra) => mergeDrafts(aDraft(kept), aDraft(extra));

test('a blank is filled and a value is kept', () => {
  expect(merged({rating: 3}, {rating: 5, doorsTime: '19:00'})).toMatchObject({
    rating: 3,
    doorsTime: '19:00',
  });
});

test('a free show stays free', () => {
  expect(
    merged(
      {priceMinor: 0, currency: 'GBP'},
      {priceMinor: 900, currency: 'JPY'},
    ),
  ).toMatchObject({priceMinor: 0, currency: 'GBP'});
});

test('companions are joined without repeats', () => {
  expect(
    merged({companions: ['Zoë']}, {companions: ['zoe', 'Ana']}).companions,
  ).toEqual(['Zoë', 'Ana']);
});

test('a support act gains the setlist that it lacked', () => {
  const withSongs = [support('Sorry', songs('Starstruck'))];

  expect(merged({acts: [support('Sorry')]}, {acts: withSongs}).acts).toEqual(
    withSongs,
  );
});

test('a venue takes no details from a different venue', () => {
  const kept = venueNamed('Paradiso');

  expect(
    merged({venue: kept}, {venue: venueNamed('Melkweg', {city: 'Amsterdam'})})
      .venue,
  ).toEqual(kept);
});
