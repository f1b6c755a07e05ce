import {zipSync} from 'fflate';
import {read} from '../../test/importing';
import {aPass} from '../../test/tickets';

const OVER_LIMIT = new Uint8Array(25 * 1024 * 1024 + 1);

test.each([
  ['a.csv', 'is empty', () => ''],
  ['a.csv', 'no rows', () => 'Artist,Date\n'],
  [
    'a.csv',
    'Row 2 opens a quotation mark',
    () => 'Artist,Date\n"Low,2018\nSuede,2019',
  ],
  [
    'a.csv',
    'more than 50,000 rows',
    () => `Artist,Date\n${'Low,2018\n'.repeat(50_001)}`,
  ],
  [
    'a.csv',
    'Row 40002 opens a quotation mark',
    () => `Artist,Date\n${'Low,2018\n'.repeat(40_000)}"Suede,2019`,
  ],
  [
    'a.ics',
    'more than 50,000 rows',
    () =>
      `BEGIN:VCALENDAR${'\nBEGIN:VEVENT\nEND:VEVENT'.repeat(50_001)}\nEND:VCALENDAR`,
  ],
  ['a.json', 'is a backup', () => '{"format": "loud-years-backup"}'],
  ['a.zip', 'is a backup', () => zipSync({'diary.json': new Uint8Array(2)})],
  ['a.csv', 'over 25 MB', () => OVER_LIMIT],
  ['a.txt', 'more than 1 MB', () => 'a'.repeat(1024 * 1024 + 1)],
  [
    'a.xlsx',
    'Unpacked, that file is over 25 MB',
    () => zipSync({'xl/a.xml': OVER_LIMIT}, {level: 1}),
  ],
  ['a.xlsx', 'not a real .xlsx file', () => 'Not found'],
  ['a.pkpass', 'file is damaged', () => aPass().slice(0, 60)],
  ['a.pkpass', 'wallet pass is damaged', () => aPass('{"eventTicket":')],
  ['a.ics', 'calendar file is damaged', () => 'BEGIN:VCALENDAR\nBEGIN:VEVENT'],
  ['a.html', 'too large to be one order', () => '<div>x'.repeat(20_001)],
  [
    'a.html',
    'page is damaged',
    () =>
      `<script type="application/ld+json">${'['.repeat(50_000)}${']'.repeat(50_000)}</script>`,
  ],
  ['a.json', 'no setlist.fm setlists', () => '{"a": 1}'],
  [
    'a.mp3',
    'can’t read that kind of file',
    () => new Uint8Array([73, 68, 51, 0, 0, 1]),
  ],
])('%s is refused with "%s"', async (name, message, content) => {
  await expect(read(name, content())).rejects.toThrow(message);
});

test.each([
  ['padded with NULs', 'Artist,Date\nLow\0\0,2018'],
  [
    'in UTF-16 with no byte order mark',
    Buffer.from('Artist,Date\nLow,2018', 'utf16le'),
  ],
])('a file %s reads like a clean one', async (_, content) => {
  expect(await read('a.csv', content)).toEqual(
    await read('a.csv', 'Artist,Date\nLow,2018'),
  );
});

test('UTF-16 with no byte order mark is refused where it would be garbled', async () => {
  const bytes = Buffer.from('Artist,Date\nКино,1988', 'utf16le');

  await expect(read('a.csv', new Uint8Array(bytes))).rejects.toThrow(
    'save it again as UTF-8',
  );
});
