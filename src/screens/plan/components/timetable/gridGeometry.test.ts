import {aSet} from '../../../../../test/plans';
import {timetableOf} from '../../../../domain/plans/timetable';
import {TAP_SIZE} from '../../../../theme/metrics';
import {closestStarts, geometryFor} from './gridGeometry';

const PHONE = {width: 320, height: 568, fontScale: 1};

function minuteHeightFor(...sets) {
  const timetable = timetableOf(sets, []);
  return geometryFor(PHONE, timetable.columns.length, closestStarts(timetable))
    .minuteHeight;
}

test('short sets in a row stretch the grid until each fits a thumb', () => {
  const minuteHeight = minuteHeightFor(
    aSet('Low', '19:00-19:15'),
    aSet('Pulp', '19:15-19:30'),
  );

  expect(15 * minuteHeight).toBeCloseTo(TAP_SIZE);
});

test('a short set with a gap after it leaves the grid as it is', () => {
  expect(
    minuteHeightFor(aSet('Low', '19:00-19:15'), aSet('Pulp', '20:00-21:00')),
  ).toBe(minuteHeightFor(aSet('Pulp', '20:00-21:00')));
});

test('sets a minute apart stretch the grid no more than sets ten minutes apart', () => {
  const minuteHeight = minuteHeightFor(
    aSet('Low', '19:00-19:01'),
    aSet('Pulp', '19:01-19:30'),
  );

  expect(10 * minuteHeight).toBeCloseTo(TAP_SIZE);
});
