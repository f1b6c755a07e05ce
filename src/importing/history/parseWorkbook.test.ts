import {CFB} from '@e965/xlsx';
import {range} from 'es-toolkit/math';
import {strFromU8, strToU8, unzipSync, zipSync} from 'fflate';
import {read} from '../../../test/importing';
import {aWorkbook, aWorkbookOf} from '../../../test/tickets';
import {readSingleSheet} from './readCells';
import {splitWorkbook} from './splitWorkbook';

const HEADER = ['Artist', 'Date'];
const ONE_SHOW = [HEADER, ['Low', '2018']];
const SHEET_FILE = 'xl/worksheets/sheet1.xml';

const history = count => [
  HEADER,
  ...range(count).map(index => [`Björk & <米津> ${index}`, '2018']),
];
const tableOf = async bytes => (await read('a.xlsx', bytes)).table;

/** For what other programs write and SheetJS does not. */
function rewritten(bytes, path, rewrite) {
  const files = unzipSync(bytes);
  const xml = rewrite(strFromU8(files[path]));
  return zipSync({...files, [path]: new Uint8Array(strToU8(xml))});
}

test('a long sheet is cut into short parts', async () => {
  const [parts] = await splitWorkbook(aWorkbook(history(249)));

  expect(parts.map(build => readSingleSheet(build()).rows.length)).toEqual([
    100, 100, 50,
  ]);
});

test('a long sheet comes back whole, with its empty rows in place', async () => {
  const rows = history(250).with(100, []);

  expect(await tableOf(aWorkbook(rows))).toEqual(rows.with(100, ['', '']));
});

test.each([
  ['rows have no numbers', xml => xml.replace(/ r="\w+"/g, '')],
  ['tags have a prefix', xml => xml.replace(/<\/?(?=\w)/g, '$&x:')],
  ['tags are on lines of their own', xml => xml.replaceAll('><', '>\n<')],
])('reads a long sheet whose %s', async (_, rewrite) => {
  const bytes = rewritten(aWorkbook(history(250)), SHEET_FILE, rewrite);

  expect(await tableOf(bytes)).toEqual(history(250));
});

test.each([
  ['a number', 4.5, '4.5'],
  ['a time', {t: 'n', v: 0.8125, z: 'h:mm AM/PM'}, '19:30'],
  ['a formula’s saved value', {t: 'n', f: '20+5', v: 25}, '25'],
  ['an error', {t: 'e', v: 42}, ''],
])('reads %s', async (_, cell, text) => {
  expect(await tableOf(aWorkbook([HEADER, ['Low', cell]]))).toEqual([
    HEADER,
    ['Low', text],
  ]);
});

test('reads a date that counts from 1904', async () => {
  const Gigs = [HEADER, ['Low', {t: 'n', v: 41701, z: 'm/d/yy'}]];

  expect(await tableOf(aWorkbookOf({Gigs}, {date1904: true}))).toEqual([
    HEADER,
    ['Low', '2018-03-04'],
  ]);
});

test('reads text that is partly bold', async () => {
  const bytes = rewritten(
    aWorkbook([HEADER, ['Name', '2018']]),
    'xl/sharedStrings.xml',
    xml =>
      xml.replace(
        '<t>Name</t>',
        '<r><rPr><b/></rPr><t>L</t></r><r><t>ow</t></r>',
      ),
  );

  expect(await tableOf(bytes)).toEqual(ONE_SHOW);
});

test.each(['<f>Bands!A1</f>', '<f t="shared" si="0"/>'])(
  'reads the result of %s from among the shared texts',
  async formula => {
    const bytes = rewritten(aWorkbook(ONE_SHOW), SHEET_FILE, xml =>
      xml.replace('<c r="A2" t="s">', `$&${formula}`),
    );

    expect(await tableOf(bytes)).toEqual(ONE_SHOW);
  },
);

test('passes over the binary metadata that Google Sheets adds', async () => {
  const bytes = zipSync({
    ...unzipSync(aWorkbook(ONE_SHOW)),
    'xl/metadata': new Uint8Array([0x0a, 0x01, 0xe9]),
  });

  expect(await tableOf(bytes)).toEqual(ONE_SHOW);
});

test('passes over a sheet’s file that no tab refers to', async () => {
  const files = unzipSync(aWorkbook(ONE_SHOW));
  const bytes = zipSync({
    ...files,
    'xl/worksheets/sheet2.xml': files[SHEET_FILE],
  });

  expect(await tableOf(bytes)).toEqual(ONE_SHOW);
});

test.each(['xls', 'xlsb'])('reads an .%s file', async bookType => {
  expect(await tableOf(aWorkbookOf({Gigs: ONE_SHOW}, {bookType}))).toEqual(
    ONE_SHOW,
  );
});

test.each([
  ['is alike', [HEADER, ['Pulp', '2019']]],
  [
    'has its headings in capitals',
    [
      ['ARTIST', 'DATE'],
      ['Pulp', '2019'],
    ],
  ],
  ['has a remark beside a row', [HEADER, ['Pulp', '2019', 'rain']]],
])('a second sheet that %s follows the first', async (_, Later) => {
  const table = await tableOf(aWorkbookOf({Earlier: ONE_SHOW, Later}));

  expect([table[1][0], table[3][0]]).toEqual(['Low', 'Pulp']);
});

test('an empty sheet does not count as unread', async () => {
  const bytes = aWorkbookOf({Notes: [['Hello']], Gigs: ONE_SHOW, Spare: []});

  expect((await read('a.xlsx', bytes)).unreadSheets).toEqual(['Notes']);
});

test.each([50_002, 1_000_000])(
  'a sheet that ends at row %i is refused',
  async last => {
    const bytes = rewritten(aWorkbook(ONE_SHOW), SHEET_FILE, xml =>
      xml.replace(/(?<= r="[AB]?)2/g, last),
    );

    await expect(tableOf(bytes)).rejects.toThrow('more than 50,000 rows');
  },
);

test('a long text counts towards the unpacked size each time it is used', async () => {
  const note = 'a'.repeat(30_000);
  const bytes = aWorkbook([HEADER, ...range(900).map(() => [note])]);

  await expect(tableOf(bytes)).rejects.toThrow('Unpacked, that file is over');
});

test('a workbook with a password is refused for that reason', async () => {
  const container = CFB.utils.cfb_new();
  CFB.utils.cfb_add(container, 'encryption', [1]);

  await expect(tableOf(CFB.write(container, {type: 'array'}))).rejects.toThrow(
    'has a password',
  );
});
