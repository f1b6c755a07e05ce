import {calendarOf, periodBefore} from './period';

test.each([
  ['2026', '2025'],
  ['2026-01', '2025-12'],
  ['', null],
])('the period before %j is %j', (period, before) => {
  expect(periodBefore(period)).toBe(before);
});

test('a month that starts on a Thursday has three gaps', () => {
  expect(calendarOf('2024-02').slice(0, 4)).toEqual([
    null,
    null,
    null,
    '2024-02-01',
  ]);
});
