import fc from 'fast-check';
import {ACT_ROLES, CONCERT_TYPES, FAMILIARITIES} from '../src/domain/concert';
import {venueNamed} from '../src/domain/venue';
import {aDraft, songs, TODAY} from './diary';

const oneOf = values => fc.constantFrom(...values);
const setlist = fc
  .array(oneOf(['One', 'Two', 'Three']), {maxLength: 4})
  .map(titles => songs(...titles));
const artist = oneOf(['Björk', '!!!', 'The The', 'Кино', 'Squid']);

/** Drawn from so few names and dates that shows often share them. */
export const overlappingShow = fc
  .record({
    artist,
    setlist,
    type: oneOf(CONCERT_TYPES),
    date: oneOf([
      '2025',
      '2025-12-31',
      '2026',
      '2026-01',
      '2026-01-01',
      '2026-01-31',
      '2026-02-01',
      '2027-01-06',
      TODAY,
      '2027-03-01',
    ]),
    acts: fc.uniqueArray(
      fc.record({name: artist, role: oneOf(ACT_ROLES), setlist}),
      {maxLength: 2, selector: act => act.name},
    ),
    venue: oneOf([
      null,
      venueNamed('A field'),
      venueNamed('Academy', {
        city: 'Birmingham',
        country: 'GB',
        capacity: 3000,
      }),
      venueNamed('Academy', {city: 'Leeds', country: 'GB', capacity: 2300}),
      venueNamed('Legacy', {
        city: 'Birmingham',
        country: 'US',
        capacity: 18000,
      }),
    ]),
    companions: fc.subarray(['Ana', 'Ben', 'Cy']),
    familiarity: oneOf(FAMILIARITIES),
    rating: oneOf([null, 1, 2, 3, 4, 5]),
    priceMinor: oneOf([null, 0, 4550, 10_000_000]),
    currency: oneOf(['GBP', 'JPY', 'KWD']),
    festivalId: oneOf([null, null, 'hogmanay']),
    cancelled: oneOf([false, false, false, true]),
    markedSeen: oneOf([false, false, true]),
  })
  .map(details =>
    aDraft({
      ...details,
      acts: details.acts.filter(act => act.name !== details.artist),
    }),
  );
