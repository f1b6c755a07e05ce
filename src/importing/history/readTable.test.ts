import {candidatesIn, flat, IN_BRITAIN} from '../../../test/importing';
import {aWorkbook, HISTORY_CSV} from '../../../test/tickets';

const showsIn = async (content, name = 'a.csv', context = IN_BRITAIN) =>
  (await candidatesIn(name, content, context)).map(({show}) => flat(show));

test('accounts for every row', async () => {
  expect(
    (await candidatesIn('a.csv', HISTORY_CSV)).map(({rows, group}) => [
      rows,
      group,
    ]),
  ).toEqual([
    [[2], 'new'],
    [[3, 4], 'new'],
    [[5], 'needsLook'],
    [[6], 'skipped'],
  ]);
});

test('rows of one night are one show, with the rating out of 10 halved upwards', async () => {
  expect((await showsIn(HISTORY_CSV))[1]).toEqual({
    artist: 'Low',
    support: ['Nadine Shah'],
    venue: 'Barbican',
    city: 'London',
    date: '2018-11-03',
    priceMinor: 2500,
    currency: 'GBP',
    rating: 4,
  });
});

test('a row of totals does not change the rating scale', async () => {
  const [show] = await showsIn(
    'Artist,Date,Rating\nLow,2018,5\nSuede,2019,4\nTotal,,9',
  );

  expect(show.rating).toBe(5);
});

test('rows of a festival stay separate sets', async () => {
  expect(
    await showsIn(
      'Date,Artist,Festival\n2019-06-28,Low,Green Man\n2019-06-28,Suede,Green Man',
    ),
  ).toMatchObject([
    {artist: 'Low', type: 'festivalSet'},
    {artist: 'Suede', type: 'festivalSet'},
  ]);
});

const CLEAN = 'Artist,Date,Price\nBjörk,2018-02-13,£50\n';

test.each([
  ['semicolons', CLEAN.replaceAll(',', ';')],
  [
    'tabs in UTF-16',
    Buffer.from(`\uFEFF${CLEAN.replaceAll(',', '\t')}`, 'utf16le'),
  ],
  ['Windows-1252', Buffer.from(CLEAN, 'latin1')],
  ['capital headings', CLEAN.replace('Artist,Date', 'ARTIST,DATE')],
  ['a title and empty rows', `My gigs\n\n${CLEAN},,\n`],
])('%s gives the same as a clean file', async (_, content) => {
  expect(await showsIn(content)).toEqual([
    {artist: 'Björk', date: '2018-02-13', priceMinor: 5000, currency: 'GBP'},
  ]);
});

test.each([
  ['13.2.18', '2018-02-13'],
  ['"Feb 13, 2018"', '2018-02-13'],
  ['13-Feb-98', '1998-02-13'],
  ['12-abr-19', '2019-04-12'],
  ['43144', '2018-02-13'],
  ['20180213', '2018-02-13'],
  ['June 2003', '2003-06'],
  ['-/06/2003', '2003-06'],
  ['2003', '2003'],
  ['31/02/2018', undefined],
  ['31 Feb 2018', undefined],
  ['13 Feb', undefined],
])('the date %s is %s', async (cell, date) => {
  expect((await showsIn(`Artist,Date\nLow,${cell}`))[0].date).toBe(date);
});

test('one plain date settles day and month for the whole file', async () => {
  expect(
    (await showsIn('Artist,Date\nLow,03/04/2018\nSuede,12/25/2018'))[0].date,
  ).toBe('2018-03-04');
});

test('an unreadable price is named, and the show can still be saved', async () => {
  expect(
    await candidatesIn('a.csv', 'Artist,Date,Price\nLow,2018-02-13,a tenner'),
  ).toMatchObject([
    {
      group: 'needsLook',
      reason: 'The price “a tenner” was left out.',
      canSave: true,
    },
  ]);
});

test('a row with more cells than headings needs a look', async () => {
  expect(
    await candidatesIn(
      'a.csv',
      'Date,Artist,Venue\n2018-02-13,Earth, Wind & Fire,Vega',
    ),
  ).toMatchObject([{group: 'needsLook', canSave: false}]);
});

test('brings status and coordinates', async () => {
  const [{show}] = await candidatesIn(
    'a.csv',
    'Artist,Date,Venue,Status,Lat,Lon\nLow,2020-04-01,Vega,Cancelled,55.67,12.54',
  );

  expect(show).toMatchObject({
    cancelled: true,
    venue: {lat: 55.67, lng: 12.54},
  });
});

test('a workbook may have a column with no heading', async () => {
  const bytes = aWorkbook([
    ['Artist', 'Date'],
    [],
    ['Low', '2018-03-04', 'a remark'],
  ]);

  expect(await candidatesIn('a.xlsx', bytes)).toMatchObject([
    {group: 'new', rows: [3]},
  ]);
});

test('reads a workbook’s dates and currency formats', async () => {
  const bytes = aWorkbook([
    ['Artist', 'Date', 'Price'],
    ['Low', {t: 'n', v: 43163, z: 'm/d/yy'}, {t: 'n', v: 20.5, z: '"€"0'}],
  ]);

  expect(await showsIn(bytes, 'a.xlsx')).toEqual([
    {artist: 'Low', date: '2018-03-04', priceMinor: 2050, currency: 'EUR'},
  ]);
});

test('setlist.fm’s longest set of a night is the headliner’s, and its city’s coordinates are not the venue’s', async () => {
  const setlist = (name, set) => ({
    eventDate: '04-03-2018',
    artist: {name},
    venue: {
      name: 'Vega',
      city: {
        name: 'Copenhagen',
        coords: {lat: 55, long: 12},
        country: {code: 'DK'},
      },
    },
    sets: {set},
  });
  const json = JSON.stringify({
    setlist: [
      setlist('Suede', [{song: [{name: 'Trash'}]}]),
      setlist('Low', [
        {song: [{name: 'Fly'}]},
        {encore: 1, song: [{name: 'Stay', cover: {}}]},
      ]),
    ],
  });

  const [{show}] = await candidatesIn('a.json', json);

  expect(show).toMatchObject({
    artist: 'Low',
    date: '2018-03-04',
    venue: {country: 'DK', lat: null},
    setlist: [{title: 'Fly'}, {title: 'Stay', isEncore: true, isCover: true}],
    acts: [{name: 'Suede', setlist: [{title: 'Trash'}]}],
  });
});

test('the rows of a record collection are only maybes', async () => {
  expect(
    await candidatesIn('a.csv', 'Artist,Album,Year\nLow,Daybreak,2018'),
  ).toMatchObject([{group: 'maybe'}]);
});

test('a row of another kind of outing is a maybe', async () => {
  expect(
    await candidatesIn(
      'a.csv',
      'Name,Type,Year\nLow,Concert,2018\nOtters,Football,2018',
    ),
  ).toMatchObject([{group: 'new'}, {group: 'maybe'}]);
});

test('a backslash before a price is a yen sign', async () => {
  expect(await showsIn('Artist,Year,Price\nLow,2018,\\6500')).toMatchObject([
    {priceMinor: 6500, currency: 'JPY'},
  ]);
});

test('a headliner with a comma in its name is one act as a support too', async () => {
  const [, show] = await showsIn(
    'Artist,Date,Support\n"Black Country, New Road",2021,\nSquid,2019,"Black Country, New Road"',
  );

  expect(show.support).toEqual(['Black Country, New Road']);
});

test.each([
  ['Cancelled', true],
  ['Support cancelled', false],
])('a note of "%s" cancels the show: %s', async (note, isCancelled) => {
  const [{show}] = await candidatesIn(
    'a.csv',
    `Artist,Date,Notes\nLow,2018,${note}`,
  );

  expect(Boolean(show.cancelled)).toBe(isCancelled);
});
