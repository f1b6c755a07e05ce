import {keepFactsWhole} from './keepFactsWhole';

const LINE = 'The Royal Albert Hall · 7 Jan 2027';

test('a short fact is held together, and a long one may wrap', () => {
  expect(keepFactsWhole(LINE, 1)).toBe(
    'The Royal Albert Hall · 7\u00a0Jan\u00a02027',
  );
});

test('with large text a short fact may wrap too', () => {
  expect(keepFactsWhole(LINE, 2)).toBe(LINE);
});
