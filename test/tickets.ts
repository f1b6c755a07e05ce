import {utils, write, type BookType} from '@e965/xlsx';
import {zipSync} from 'fflate';

export const TICKET_TEXT = `Your booking is confirmed
Order date: 02/11/2026 10:04
Big Thief
with Laraaji
Usher Hall, Edinburgh
Saturday 24 April 2027
Doors 7pm
1 x Standing £42.50`;

export const HISTORY_CSV = `Date,Band,Venue,City,Paid,Score,Went with
17/06/1995,Blur,Mile End Stadium,London,17.50,10,Dad
03/11/2018,Low,Barbican,London,25,7,
03/11/2018,Nadine Shah,Barbican,London,,,
,Portishead,Academy,Bristol,,,
Total,,,,42.50,,`;

export const PASS_FIELDS = {
  relevantDate: '2027-04-24T19:30+01:00',
  eventTicket: {
    primaryFields: [{key: 'a', value: 'Big Thief'}],
    secondaryFields: [
      {key: 'b', label: 'Venue', value: 'Usher Hall, Edinburgh'},
    ],
  },
};

export function aWorkbook(rows: unknown[][]): Uint8Array {
  return aWorkbookOf({Gigs: rows});
}

export function aWorkbookOf(
  sheets: Record<string, unknown[][]>,
  {
    bookType = 'xlsx',
    date1904 = false,
  }: {bookType?: BookType; date1904?: boolean} = {},
): Uint8Array {
  const book = {...utils.book_new(), Workbook: {WBProps: {date1904}}};
  for (const [name, rows] of Object.entries(sheets)) {
    utils.book_append_sheet(book, utils.aoa_to_sheet(rows), name);
  }
  return new Uint8Array(
    write(book, {type: 'array', bookType, bookSST: true, compression: true}),
  );
}

export function aPass(
  pass: object | string = PASS_FIELDS,
  otherFiles: Record<string, Uint8Array> = {},
): Uint8Array {
  const json = typeof pass === 'string' ? pass : JSON.stringify(pass);
  return zipSync({
    'pass.json': new Uint8Array(Buffer.from(json)),
    ...otherFiles,
  });
}
