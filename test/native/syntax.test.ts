/** @jest-environment ./test/native/parserEnvironment.js */
import {filesIn, readText} from './project';

const SWIFT_FILES = [
  'ios/LoudYears',
  'ios/LoudYearsWidgets',
  'modules',
].flatMap(folder => filesIn(folder, /\.swift$/));
const KOTLIN_FILES = filesIn('android/app/src', /\.kt$/);

const parses = (language, source) =>
  !globalThis.parsers[language].parse(source).rootNode.hasError;

test.each(SWIFT_FILES)('%s parses', path => {
  expect(parses('swift', readText(path))).toBe(true);
});

test.each(KOTLIN_FILES)('%s parses', path => {
  expect(parses('kotlin', readText(path))).toBe(true);
});

test.each(['swift', 'kotlin'])(
  'the %s parser notices a missing brace',
  language => {
    expect(parses(language, 'class Broken {')).toBe(false);
  },
);
