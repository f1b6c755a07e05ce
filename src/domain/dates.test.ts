import {momentOf} from './dates';

test.each([
  ['2026-07-12', new Date(2026, 6, 12, 19, 30)],
  ['2003-06', new Date(2003, 5, 1, 19, 30)],
  ['2003', new Date(2003, 0, 1, 19, 30)],
])('a time on %s is read in the device’s zone', (date, moment) => {
  expect(momentOf(date, '19:30')).toEqual(moment);
});
