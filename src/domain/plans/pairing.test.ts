import {nextPair} from './pairing';

function pairAmong(entries, recent = []) {
  const ratings = new Map(
    Object.entries(entries).map(([id, [elo, matches]]) => [id, {elo, matches}]),
  );
  return nextPair(Object.keys(entries), ratings, recent);
}

const NEW = [1000, 0];

test('one entry makes no pair', () => {
  expect(pairAmong({a: NEW})).toBeNull();
});

test('the least played entry meets the closest in Elo', () => {
  expect(
    pairAmong({far: [1200, 2], near: [1010, 9], fresh: [1000, 1]}),
  ).toEqual(['fresh', 'near']);
});

test('of two equally close rivals, the less played is chosen', () => {
  expect(pairAmong({a: NEW, busy: [1016, 5], idle: [984, 1]})).toEqual([
    'a',
    'idle',
  ]);
});

test('a pair is not repeated at once when another exists', () => {
  expect(pairAmong({a: NEW, b: NEW, c: [1400, 30]}, [['b', 'a']])).toContain(
    'c',
  );
});

test('the only pair is repeated', () => {
  expect(pairAmong({a: NEW, b: NEW}, [['a', 'b']])).toEqual(['a', 'b']);
});

test('a skip brings two new entries', () => {
  expect(pairAmong({a: NEW, b: NEW, c: NEW, d: NEW}, [['a', 'b']])).toEqual([
    'c',
    'd',
  ]);
});
