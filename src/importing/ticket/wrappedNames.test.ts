import {flat, IN_BRITAIN} from '../../../test/importing';
import {readTicketText} from './readTicketText';

const showIn = text => flat(readTicketText(text, IN_BRITAIN)[0]);
const artistOf = title => showIn(`${title}\n12 March 2027\nCorn Hall`).artist;

test.each([
  ['a full line', 'Seven Paper Lantern\nMakers', 'Seven Paper Lantern Makers'],
  ['a linking word', 'Ana de\nValmont', 'Ana de Valmont'],
  ['a comma', 'Goodnight,\nOld Harbour', 'Goodnight, Old Harbour'],
])('a name runs on after %s', (_, title, artist) => {
  expect(artistOf(title)).toBe(artist);
});

test('a list of support acts runs on', () => {
  expect(
    showIn('Ada Vale with Moth, Paper\nLions\n12 March 2027\nCorn Hall')
      .support,
  ).toEqual(['Moth', 'Paper Lions']);
});

test('a word under a short name is not the rest of it', () => {
  expect(artistOf('Ada Vale\nDaybreak')).toBe('Ada Vale');
});

test('a venue’s name runs on into its last words', () => {
  expect(
    showIn('Low\n12 March 2027\nRiverside Performing\nArts Center').venue,
  ).toBe('Riverside Performing Arts Center');
});

test('the only name above a plain "Arena" is the artist', () => {
  expect(showIn('Low\nArena\n12 March 2027').artist).toBe('Low');
});
