/** @jest-environment ./test/travellingEnvironment.js */
import {formatterFor} from './format';
import {ordinal} from './words';

const british = formatterFor('en-GB');

test.each([
  ['2026-12-01', '1 Dec 2026'],
  ['2003-06', 'June 2003'],
  ['2003', '2003'],
])('%s is written %s', (date, text) => {
  expect(british.date(date)).toBe(text);
});

test.each([
  [7850, 'GBP', '£78.50'],
  [7800, 'GBP', '£78'],
  [7700, 'JPY', 'JP¥7,700'],
  [12345, 'KWD', 'KWD\u00A012.345'],
])('%i %s is written %s', (minor, currency, text) => {
  expect(british.money({minor, currency})).toBe(text);
});

test('times follow the locale', () => {
  expect(formatterFor('en-US').time('18:30')).toMatch(/^6:30\sPM$/);
});

test('ordinals take the right ending', () => {
  expect([1, 2, 3, 4, 11, 12, 21, 113].map(ordinal)).toEqual([
    '1st',
    '2nd',
    '3rd',
    '4th',
    '11th',
    '12th',
    '21st',
    '113th',
  ]);
});

test('after a flight, a show keeps its day and its time', () => {
  const written = () => [british.date('2027-01-15'), british.time('19:00')];
  written();

  globalThis.travelTo('Asia/Tokyo');

  expect(written()).toEqual(['15 Jan 2027', '19:00']);
});

test.each([
  ['en-GB', '2026-08-21', '2026-08-21', '21 Aug 2026'],
  ['en-GB', '2026-08-21', '2026-08-23', '21 Aug – 23 Aug 2026'],
  ['en-GB', '2026-12-30', '2027-01-01', '30 Dec 2026 – 1 Jan 2027'],
  ['en-US', '2026-08-21', '2026-08-23', 'Aug 21 – Aug 23, 2026'],
  ['ja-JP', '2026-08-21', '2026-08-23', '2026年8月21日 – 8月23日'],
])('in %s, %s to %s is written %s', (locale, first, last, text) => {
  expect(formatterFor(locale).days(first, last)).toBe(text);
});
