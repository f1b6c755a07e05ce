import {sortBy} from 'es-toolkit/array';
import {range} from 'es-toolkit/math';
import fc from 'fast-check';
import {openDiary} from '../../test/diary';
import {read} from '../../test/importing';
import {shiftDay} from '../domain/dates';
import {countJoinedRows} from '../importing/review';
import {defaultSettings} from '../domain/settings';
import {importApi} from './importApi';
import {createStore} from './store';

const HEADER = 'Artist,Date,Venue,Type';
const SAVED_SHOW = {artist: 'Low', date: '2018-11-03'};

/** So few values that rows often repeat each other, share a night or match the diary. */
const messyLines = fc
  .array(
    fc.oneof(
      {
        weight: 5,
        arbitrary: fc
          .tuple(
            fc.constantFrom('Low', 'LOW', 'Pulp', 'Suede w/ Low', '', '?'),
            fc.constantFrom(
              '2018-11-03',
              '3 Nov 2018',
              '2019-05-04',
              '2018',
              'soon',
              '',
            ),
            fc.constantFrom('Barbican', 'barbican', 'Vega', ''),
            fc.constantFrom('', '', 'Support', 'Festival', 'one,too many'),
          )
          .map(cells => cells.join()),
      },
      fc.constantFrom('', ' , ,,', HEADER, 'Total,,,', 'a remark'),
    ),
    {maxLength: 40, size: 'max'},
  )
  .map(lines => ['Blur,1995-06-17,,', ...lines]);

const numbersOfFilled = lines =>
  lines.flatMap((line, index) => (/[^ ,]/.test(line) ? index + 2 : []));

async function preview(phone, lines) {
  const sheet = await read('a.csv', [HEADER, ...lines].join('\n'));
  const {candidates} = await createStore(phone, defaultSettings('GBP'))
    .dispatch(importApi.endpoints.previewSpreadsheet.initiate(sheet))
    .unwrap();
  return candidates;
}

async function forAnyPreview(check) {
  const phone = await openDiary({shows: [SAVED_SHOW]});
  await fc.assert(
    fc.asyncProperty(messyLines, async lines =>
      check(await preview(phone, lines), lines),
    ),
    {seed: 606, numRuns: 200},
  );
}

test('every row that holds anything is in exactly one entry', () =>
  forAnyPreview((entries, lines) => {
    expect(
      sortBy(
        entries.flatMap(({rows}) => rows),
        [Number],
      ),
    ).toEqual(numbersOfFilled(lines));
  }));

test('the entries and the joined rows add up to the file’s rows', () =>
  forAnyPreview((entries, lines) => {
    expect(entries.length + countJoinedRows(entries)).toBe(
      numbersOfFilled(lines).length,
    );
  }));

test('every entry that cannot be saved says why', () =>
  forAnyPreview(entries => {
    expect(entries.filter(({canSave, reason}) => !canSave && !reason)).toEqual(
      [],
    );
  }));

test('entries come newest first, and those with no date last', async () => {
  const entries = await preview(await openDiary(), [
    'Blur,',
    'Low,2018',
    'Pulp,2019-05-04',
    'Suede,2018-11-03',
  ]);

  expect(entries.map(({show}) => show.artist)).toEqual([
    'Pulp',
    'Suede',
    'Low',
    'Blur',
  ]);
});

test('a duplicate is found at the far end of a long history', async () => {
  const phone = await openDiary({shows: [SAVED_SHOW]});

  const entries = await preview(
    phone,
    range(2500).map(days => `Low,${shiftDay(SAVED_SHOW.date, days)}`),
  );

  expect(entries.findIndex(({group}) => group === 'duplicate')).toBe(2499);
});

test('the store does not walk a preview to freeze each entry', async () => {
  const [entry] = await preview(await openDiary(), ['Low,2018']);

  expect(Object.isFrozen(entry)).toBe(false);
});
