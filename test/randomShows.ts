import fc from 'fast-check';
import {ACT_ROLES, CONCERT_TYPES, FAMILIARITIES} from '../src/domain/concert';
import {shiftDay} from '../src/domain/dates';
import {matchKey} from '../src/domain/names';
import {VENUE_TIERS, venueNamed} from '../src/domain/venue';

const AWKWARD_NAMES = [
  '+44',
  '-M-',
  '=LOVE',
  "'=1+1",
  '!!!',
  'AC/DC',
  'Earth, Wind & Fire',
  '"Weird Al"',
  'Sigur Rós',
  'きのこ帝国',
  'None',
  'Total',
  'A; B',
  '__proto__',
  'Encore',
  'Hurt (cover)',
];

export const anyName = fc
  .oneof(
    fc.constantFrom(...AWKWARD_NAMES),
    fc.string({unit: 'grapheme', maxLength: 12}),
  )
  .filter(name => matchKey(name) !== '');

const anyTime = fc.option(fc.constantFrom('19:00', '21:45', '00:30'));
const anySetlist = fc.array(
  fc.record({title: anyName, isEncore: fc.boolean(), isCover: fc.boolean()}),
  {maxLength: 5},
);

const anyVenue = fc
  .tuple(
    anyName,
    fc.record({
      city: fc.option(anyName),
      country: fc.constantFrom(null, 'GB', 'JP', 'GE', 'CD'),
      capacity: fc.option(fc.integer({min: 1, max: 90_000})),
      pickedTier: fc.constantFrom(null, ...VENUE_TIERS),
    }),
    fc.constantFrom({}, {lat: -33.87, lng: 151.2}, {lat: 0, lng: -0.12}),
  )
  .map(([name, details, place]) => venueNamed(name, {...details, ...place}));

export const anyShow = fc.record({
  artist: anyName,
  date: fc
    .tuple(fc.nat(10_500), fc.constantFrom(10, 10, 7, 4))
    .map(([days, length]) => shiftDay('2000-01-01', days).slice(0, length)),
  type: fc.constantFrom(...CONCERT_TYPES),
  familiarity: fc.constantFrom(...FAMILIARITIES),
  venue: fc.option(anyVenue),
  setlist: anySetlist,
  acts: fc.array(
    fc.record({
      name: anyName,
      role: fc.constantFrom(...ACT_ROLES),
      setlist: anySetlist,
    }),
    {maxLength: 3},
  ),
  companions: fc.array(anyName, {maxLength: 3}),
  doorsTime: anyTime,
  setTime: anyTime,
  rating: fc.option(fc.integer({min: 1, max: 5})),
  moodNote: fc.array(anyName, {maxLength: 3}).map(lines => lines.join('\n')),
  priceMinor: fc.option(fc.nat(10_000_000)),
  currency: fc.constantFrom('GBP', 'JPY', 'KWD'),
  cancelled: fc.boolean(),
});
