import {poseAt} from './motion';

test.each([0, 1])(
  'badges are at rest at time %d, so that a video loops',
  time => {
    expect([0, 1, 2].map(place => poseAt('pop', time, place))).toEqual(
      Array(3).fill({scale: 1, degrees: 0}),
    );
  },
);

test('badges pop in turn', () => {
  expect([0, 2].map(place => poseAt('pop', 0.1, place).scale > 1)).toEqual([
    true,
    false,
  ]);
});
