import {initialsOf, isSameName, matchKey} from './names';

test.each([
  ['Björk', 'BJORK'],
  ['  Wolf \u00A0 Alice ', 'wolf alice'],
  ['Guns N’ Roses', "guns n' roses"],
  ['MØ', 'mo'],
  ['Sơn Tùng', 'son tung'],
  ['Beyonce\u0301', 'Beyoncé'],
  ['ＹＭＯ', 'ymo'],
])('%s is the same name as %s', (first, second) => {
  expect(isSameName(first, second)).toBe(true);
});

test.each([
  ['The The', 'The'],
  ['バンド', 'ハント'],
  ['Мой', 'Мои'],
  ['!!!', '???'],
])('%s is not the same name as %s', (first, second) => {
  expect(isSameName(first, second)).toBe(false);
});

test.each(['!!!', 'ac/dc', '방탄소년단'])('%s stays whole', name => {
  expect(matchKey(name)).toBe(name);
});

test.each([
  ['Little Simz', 'LS'],
  ['Florence + the Machine', 'FM'],
  ['𝔊host', '𝔊'],
])('%s has the initials %s', (name, initials) => {
  expect(initialsOf(name)).toBe(initials);
});
