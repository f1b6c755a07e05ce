import {flat, IN_BRITAIN} from '../../../test/importing';
import {aPass, PASS_FIELDS} from '../../../test/tickets';
import {readPass} from './readPass';

const showIn = (...pass) => flat(readPass(aPass(...pass), IN_BRITAIN));

test('reads the fields of a pass', () => {
  expect(showIn()).toEqual({
    artist: 'Big Thief',
    venue: 'Usher Hall',
    city: 'Edinburgh',
    date: '2027-04-24',
  });
});

test('semantic tags win over fields', () => {
  expect(
    showIn({...PASS_FIELDS, semantics: {performerNames: ['Low', 'Suede']}}),
  ).toMatchObject({artist: 'Low', support: ['Suede']});
});

test('accepts a byte order mark and trailing commas', () => {
  expect(
    showIn('\uFEFF{"eventTicket": {"primaryFields": [{"value": "Low",},],},}')
      .artist,
  ).toBe('Low');
});

test('looks values up in UTF-16 strings', () => {
  const strings = new Uint8Array(
    Buffer.from('\uFEFF"t1" = "Björk";', 'utf16le'),
  );

  expect(
    showIn(
      {eventTicket: {primaryFields: [{value: 't1'}]}},
      {'en.lproj/pass.strings': strings},
    ).artist,
  ).toBe('Björk');
});

test('refuses a boarding pass', () => {
  expect(() => showIn({boardingPass: {}})).toThrow('not an event ticket');
});
