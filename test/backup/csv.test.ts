import {sortBy} from 'es-toolkit/array';
import {omit} from 'es-toolkit/object';
import fc from 'fast-check';
import Papa from 'papaparse';
import {venueNamed} from '../../src/domain/venue';
import {readShowsCsv} from '../../src/importing/backup/readShowsCsv';
import {decodeText} from '../../src/importing/decodeText';
import {parseDelimited} from '../../src/importing/history/parseTable';
import {markSetSeen} from '../../src/storage/festivals/seenSets';
import {exported} from '../backups';
import {allShows, openDiary, support} from '../diary';
import {candidatesIn} from '../importing';
import {addFestival, aSet, FRIDAY, waitUntil} from '../plans';
import {anyShow} from '../randomShows';

const csvOf = async shows => exported(await openDiary({shows}), 'csv');
const tableOf = csv => parseDelimited(decodeText(new Uint8Array(csv)));

/** Apart from their ids, and the order of acts in different roles. */
async function showsOf({diary}) {
  return (await allShows(diary)).map(show => ({
    ...omit(show, ['id']),
    acts: sortBy(show.acts, ['role']),
  }));
}

test('any shows come back whole from their CSV', () =>
  fc.assert(
    fc.asyncProperty(
      fc.uniqueArray(anyShow, {selector: show => show.date, minLength: 1}),
      async shows => {
        const original = await openDiary({shows});

        const candidates = await readShowsCsv(
          await tableOf(await exported(original, 'csv')),
        );

        const copy = await openDiary({shows: candidates.map(({show}) => show)});
        expect(await showsOf(copy)).toEqual(await showsOf(original));
      },
    ),
    {seed: 2027, numRuns: 60},
  ));

test('text that looks like a formula stays text', async () => {
  const csv = await csvOf([
    {artist: '+44', moodNote: '=SUM(A1)\nand more', companions: ['@ana']},
  ]);

  expect(Papa.parse(String(csv), {header: true}).data[0]).toMatchObject({
    Artist: "'+44",
    Notes: "'=SUM(A1)\nand more",
    Companions: "'@ana",
  });
});

test('once a spreadsheet has rewritten its dates, the file is imported like any other', async () => {
  const show = {
    artist: 'Björk',
    date: '2026-11-22',
    acts: [support('Arca'), support('Earth, Wind & Fire')],
    venue: venueNamed('Paradiso', {city: 'Amsterdam', country: 'NL'}),
    companions: ['Ana', 'Ben'],
    doorsTime: '19:00',
    rating: 4,
    priceMinor: 4550,
    currency: 'EUR',
    moodNote: 'Loud.',
  };
  const csv = String(await csvOf([show])).replace('2026-11-22', '22/11/2026');

  expect(await readShowsCsv(await tableOf(Buffer.from(csv)))).toBeNull();
  expect(await candidatesIn('shows.csv', csv)).toMatchObject([{show}]);
});

test('a festival’s sets come back with its name', async () => {
  const phone = await openDiary();
  const {sets} = await addFestival(phone.diary, [aSet('Low', '19:00')]);
  waitUntil(phone.diary, FRIDAY);
  await markSetSeen(phone.diary, {setId: sets[0].id, familiarity: 'fan'});

  const csv = await exported(phone, 'csv');

  expect(await candidatesIn('shows.csv', csv)).toMatchObject([
    {show: {artist: 'Low', festival: 'Green Man'}},
  ]);
});
