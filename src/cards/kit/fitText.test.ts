import fc from 'fast-check';
import {fitText, LEADING, textWidth} from './fitText';

const BOX = {
  face: 'poster',
  size: 40,
  width: 200,
  height: 60,
  tracking: 0,
} as const;

test('a short name keeps the full size', () => {
  expect(fitText('IDLES', BOX)).toEqual({size: 40, lines: ['IDLES']});
});

test('a 60-character name is wrapped whole', () => {
  const name = 'The World Is a Beautiful Place & I Am No Longer Afraid to Die';

  expect(fitText(name, BOX).lines.join(' ')).toBe(name);
});

test('Japanese breaks between letters', () => {
  expect(fitText('東京スカパラダイスオーケストラ', BOX).lines).toEqual([
    '東京スカパラダイ',
    'スオーケストラ',
  ]);
});

test('text too long for the smallest size ends in an ellipsis', () => {
  expect(fitText('la '.repeat(900), BOX).lines.at(-1)).toMatch(/…$/);
});

test('no text leaves its box', () => {
  const texts = fc.oneof(
    fc.string({unit: 'grapheme', size: 'medium'}),
    fc.string({size: 'medium'}),
    fc.stringMatching(/^W{20,90}$/),
  );
  fc.assert(
    fc.property(texts, fc.integer({min: 30, max: 300}), (text, width) => {
      const {size, lines} = fitText(text, {...BOX, width});

      expect(lines.length * size * LEADING).toBeLessThanOrEqual(BOX.height);
      lines.forEach(line =>
        expect(textWidth(line, 'poster') * size).toBeLessThan(width + 0.01),
      );
    }),
    {seed: 6},
  );
});
