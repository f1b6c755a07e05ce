import {bytesToHex} from '@noble/hashes/utils.js';
import {hkdfSync} from 'node:crypto';
import {keysFrom, makeRecoveryCode, tidyRecoveryCode} from './recoveryCode';

const SEED = Uint8Array.from({length: 16}, (_, index) => index);
const CODE = makeRecoveryCode({randomBytes: () => SEED});

test('a code is eight groups of four', () => {
  expect(CODE).toMatch(/^([0-9A-Z]{4}-){7}[0-9A-Z]{4}$/);
});

test.each([
  ['in lower case', CODE.toLowerCase()],
  ['without dashes', CODE.replaceAll('-', '')],
  [
    'with long dashes and line breaks',
    ` ${CODE.replaceAll('-', ' –\n')}\u200B`,
  ],
  ['with look-alike letters', CODE.replaceAll('0', 'o').replaceAll('1', 'l')],
])('a code typed %s is the same code', (_, typed) => {
  expect(tidyRecoveryCode(typed)).toBe(CODE);
});

test.each([
  ['This has 28', CODE.slice(5)],
  ['has a typo', `Z${CODE.slice(1)}`],
  ['never has “U”', `u${CODE.slice(1)}`],
])('a wrong code is told “%s”', (message, typed) => {
  expect(() => tidyRecoveryCode(typed)).toThrow(message);
});

test('each key is standard HKDF of the code’s random bits, for its own purpose', () => {
  const {joinSecret, dataKey, idKey} = keysFrom(CODE);
  const expected = ['join', 'data', 'ids'].map(purpose =>
    bytesToHex(
      new Uint8Array(
        hkdfSync('sha256', SEED, '', `loud-years/1/${purpose}`, 32),
      ),
    ),
  );

  expect([joinSecret, bytesToHex(dataKey), bytesToHex(idKey)]).toEqual(
    expected,
  );
});
