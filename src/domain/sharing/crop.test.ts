import fc from 'fast-check';
import {
  CENTRED,
  coverSize,
  cropFrom,
  dragged,
  overhangOf,
  zoomed,
} from './crop';

const FRAME = {width: 200, height: 300};

test('the photo follows the finger', () => {
  const overhang = overhangOf(CENTRED, coverSize(2, FRAME), FRAME);

  expect(dragged(CENTRED, 100, 50, overhang)).toEqual({
    zoom: 1,
    x: 0.25,
    y: 0.5,
  });
});

test('no run of drags and pinches leaves a gap', () => {
  const factor = fc.double({min: 0.1, max: 10, noNaN: true});
  const distance = fc.integer({min: -2000, max: 2000});
  fc.assert(
    fc.property(
      factor,
      fc.array(fc.tuple(distance, distance, factor)),
      (aspect, moves) => {
        const cover = coverSize(aspect, FRAME);
        let crop = CENTRED;
        for (const [right, down, pinch] of moves) {
          crop = zoomed(
            dragged(crop, right, down, overhangOf(crop, cover, FRAME)),
            pinch,
          );
        }

        const {width, height} = overhangOf(crop, cover, FRAME);
        expect(
          Math.min(
            crop.x * width,
            (1 - crop.x) * width,
            crop.y * height,
            (1 - crop.y) * height,
          ),
        ).toBeGreaterThan(-1e-9);
      },
    ),
    {seed: 6},
  );
});

test.each(['{', '{"zoom":0.2,"x":0,"y":0}', null])(
  'a stored crop of %s reads as centred',
  json => {
    expect(cropFrom(json)).toEqual(CENTRED);
  },
);
