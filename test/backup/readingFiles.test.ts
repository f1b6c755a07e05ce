import {mapKeys} from 'es-toolkit/object';
import {strToU8, unzipSync, zipSync} from 'fflate';
import {readBackupFile} from '../../src/state/backup/readBackupFile';
import {PART_BYTES} from '../../src/storage/backup/textInParts';
import {
  aBackup,
  aZip,
  exported,
  filledTables,
  openBackup,
  PHOTO,
  restore,
} from '../backups';
import {allShows, manyShows, openDiary} from '../diary';

test('a backup is parsed a line at a time', async () => {
  const phone = await openDiary({shows: manyShows(50)});
  const file = await exported(phone, 'json');
  const parse = jest.spyOn(JSON, 'parse');

  await openBackup(phone, file);

  const longest = Math.max(...parse.mock.calls.map(([text]) => text.length));
  parse.mockRestore();
  expect(longest).toBeLessThan(file.length / 50);
});

test.each([
  ['is cut short', text => text.slice(0, -40), /damaged or incomplete/],
  [
    'is newer',
    text => text.replace('"version": 1', '"version": 2'),
    /newer version/,
  ],
  [
    'has an impossible date',
    text => text.replaceAll('2026-11-22', '2026-13-45'),
    /damaged at “records\[\d\]\.fields\.date”/,
  ],
  [
    'has a number for a name',
    text => text.replaceAll('"Björk"', '311'),
    /damaged at .*name/,
  ],
  [
    'has lost its records',
    text => text.replace('"records"', '"recods"'),
    /damaged at “records”/,
  ],
  [
    'has lost a line',
    text => text.replace(/.*"kind":"artist".*/, '').replace(/,\s*]/, ']'),
    /should hold 1 “artist”/,
  ],
  [
    'has two records with one id',
    text =>
      text.replace(
        /"id":"[^"]+","kind":"concert"/,
        '"id":"artist:bjork","kind":"concert"',
      ),
    /damaged at “records\[1\]\.id”/,
  ],
  [
    'repeats a line',
    text => text.replace(/(?<="records": \[\n).*\n/, '$&$&'),
    /damaged at “records\[1\]\.id”/,
  ],
  [
    'has a misspelt kind',
    text => text.replace('"kind":"concert"', '"kind":"Concert"'),
    /should hold 1 “concert”/,
  ],
  ['was saved again as Latin-1', text => Buffer.from(text, 'latin1'), /UTF-8/],
  ['is another app’s', () => '{"shows": []}', /isn’t a Loud Years backup/],
  ['is empty', () => '', /isn’t a Loud Years backup/],
  [
    'is a zip of something else',
    () => zipSync({'notes.txt': strToU8('Hello')}),
    /isn’t a Loud Years backup/,
  ],
  [
    'is half a zip',
    text => zipSync({'diary.json': strToU8(text)}).slice(0, 200),
    /zip is damaged/,
  ],
  [
    'holds two backups',
    text => zipSync({'a.json': strToU8(text), 'b.json': strToU8(text)}),
    /more than one/,
  ],
])(
  'a file that %s is refused, and leaves nothing behind',
  async (_, spoil, message) => {
    const phone = await openDiary({shows: [{}]});
    const before = await filledTables(phone);

    await expect(restore(phone, spoil(await aBackup()))).rejects.toThrow(
      message,
    );

    expect(await filledTables(phone)).toEqual(before);
    expect(phone.services.filePicker.copies.size).toBe(0);
  },
);

test('a file over the limit is refused by its size', async () => {
  const phone = await openDiary();
  const file = phone.services.filePicker.keep('film.mov', new Uint8Array(4));

  await expect(
    readBackupFile(phone, {...file, size: 2 ** 30}, {}),
  ).rejects.toThrow(/over 250 MB/);
});

test.each([
  ['with a byte order mark', text => `\uFEFF${text}`],
  ['as UTF-16', text => Buffer.from(`\uFEFF${text}`, 'utf16le')],
  ['indented', text => JSON.stringify(JSON.parse(text), null, 2)],
  ['on one line', text => JSON.stringify(JSON.parse(text))],
  ['with Windows line ends', text => text.replaceAll('\n', '\r\n')],
  ['with blank lines', text => text.replaceAll('},\n', '},\n\n')],
  ['with two records on a line', text => text.replaceAll('},\n{', '},{')],
  [
    'with a record on two lines',
    text => text.replaceAll('},"stamps"', '},\n"stamps"'),
  ],
  [
    'with each list closed on its last line',
    text => text.replaceAll('\n]', ']'),
  ],
])('a backup saved again %s restores the same', async (_, save) => {
  const phone = await openDiary();

  await restore(phone, save(await aBackup()));

  expect(await allShows(phone.diary)).toMatchObject([{artist: 'Björk'}]);
});

test('a letter that is split between two parts of the file is restored whole', async () => {
  const phone = await openDiary();
  const text = await aBackup();
  const bytesBefore = Buffer.from(text).lastIndexOf('ö');

  await restore(phone, ' '.repeat(PART_BYTES - bytesBefore - 1) + text);

  expect(await allShows(phone.diary)).toMatchObject([{artist: 'Björk'}]);
});

test('a backup that a Mac unzipped and zipped again keeps its photos', async () => {
  const phone = await openDiary();
  const inFolder = mapKeys(
    unzipSync(await aZip()),
    (_, name) => `backup/${name}`,
  );

  await restore(
    phone,
    zipSync({'__MACOSX/backup/._diary.json': strToU8('x'), ...inFolder}),
  );

  expect([...phone.services.photoFiles.stored.values()]).toEqual([PHOTO]);
});
