import {daysBetween, momentOf, shiftDay} from './dates';

test.each([
  ['2026-07-12', new Date(2026, 6, 12, 19, 30)],
  ['2003-06', new Date(2003, 5, 1, 19, 30)],
  ['2003', new Date(2003, 0, 1, 19, 30)],
])('a time on %s is read in the device’s zone', (date, moment) => {
  expect(momentOf(date, '19:30')).toEqual(moment);
});

test.each([
  ['2027-03-13', 2, '2027-03-15'],
  ['2027-11-08', -2, '2027-11-06'],
  ['2028-02-28', 1, '2028-02-29'],
])(
  '%s shifted by %i days is %s, whatever the clocks do',
  (day, days, shifted) => {
    expect(shiftDay(day, days)).toBe(shifted);
  },
);

test('a day on which the clocks change counts as one day', () => {
  expect(daysBetween('2027-03-13', '2027-03-15')).toBe(2);
});
