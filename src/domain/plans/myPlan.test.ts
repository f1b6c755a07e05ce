import {aPlannedSet, SATURDAY} from '../../../test/plans';
import {momentOf} from '../dates';
import {clashesIn, nowAndNext} from './myPlan';
import {festivalDayAt, wallMinuteAt} from './setTimes';
import {timetableOf} from './timetable';

const playingAt = (sets, moment) =>
  nowAndNext(sets, wallMinuteAt(moment)).now.map(slot => slot.set.artist);

test('a clash across midnight is counted in minutes', () => {
  const clashes = clashesIn([
    aPlannedSet('Wolf Alice', '22:15-00:15'),
    aPlannedSet('Jon Hopkins', '23:45-01:00'),
  ]);

  expect(clashes.get('Wolf Alice')).toEqual([
    {artist: 'Jon Hopkins', minutes: 30},
  ]);
});

test('back-to-back sets do not clash', () => {
  expect(
    clashesIn([
      aPlannedSet('A', '19:00-20:00'),
      aPlannedSet('B', '20:00-21:00'),
    ]).size,
  ).toBe(0);
});

test('Friday’s set at 00:30 is playing at 00:45 on Saturday', () => {
  const sets = [
    aPlannedSet('Bicep', '00:30-01:30'),
    aPlannedSet('Four Tet', '00:30-01:30', {day: SATURDAY}),
  ];

  expect(playingAt(sets, momentOf(SATURDAY, '00:45'))).toEqual(['Bicep']);
});

test('a set that runs past 06:00 is still playing', () => {
  expect(
    playingAt(
      [aPlannedSet('Bicep', '04:00-07:00')],
      momentOf(SATURDAY, '06:30'),
    ),
  ).toEqual(['Bicep']);
});

// The tests run in Los Angeles, whose clocks change at 02:00 on these Sundays.
describe.each([
  ['forward', '2027-03-13', '2027-03-14'],
  ['back', '2027-11-06', '2027-11-07'],
])('on the weekend that the clocks go %s', (_, saturday, sunday) => {
  test('the set playing is the one that the wall clock shows', () => {
    const sets = [
      aPlannedSet('Early', '00:30-03:00', {day: saturday}),
      aPlannedSet('Late', '03:00-04:00', {day: saturday}),
    ];

    expect(playingAt(sets, momentOf(sunday, '03:30'))).toEqual(['Late']);
  });

  test('the festival day still turns at 06:00', () => {
    expect(
      ['05:59', '06:00'].map(time => festivalDayAt(momentOf(sunday, time))),
    ).toEqual([saturday, sunday]);
  });
});

test('sets that overlap on one stage get a column each', () => {
  const sets = [
    aPlannedSet('A', '19:00-20:00'),
    aPlannedSet('B', '19:30-20:30'),
    aPlannedSet('C', '21:00', {stage: 'Far Out'}),
  ];

  const {columns} = timetableOf(sets, ['Far Out', 'Mountain', 'Unused']);

  expect(columns.map(column => column.stage)).toEqual([
    'Far Out',
    'Mountain',
    'Mountain',
  ]);
});
