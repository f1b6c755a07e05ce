import {Refusal} from '../domain/Refusal';

const MEGABYTE = 1024 * 1024;
const MAX_TEXT_LENGTH = MEGABYTE;
const MAX_FILE_BYTES = 25 * MEGABYTE;
const MAX_TAGS = 20_000;
/** No name, place or date is longer. Cutting text here keeps every pattern quick. */
export const MAX_LINE_LENGTH = 400;
export const MAX_COLUMNS = 100;
export const MAX_ROWS = 50_000;

export function checkTextLength(text: string): void {
  if (text.length > MAX_TEXT_LENGTH) {
    throw new Refusal(
      'invalid',
      'That is more than 1 MB of text. Use just the part that names the show.',
    );
  }
}

/** The HTML parser slows to a crawl on tags that never close, and no order has nearly this many. */
export function checkPageSize(html: string): void {
  if (html.split('<', MAX_TAGS + 1).length > MAX_TAGS) {
    throw new Refusal(
      'invalid',
      'That page is too large to be one order. Paste just the part that names the show.',
    );
  }
}

export function checkFileSize(
  bytes: number,
  subject: string = 'That file',
): void {
  if (bytes > MAX_FILE_BYTES) {
    throw new Refusal(
      'invalid',
      `${subject} is over 25 MB, which is the most that can be imported.`,
    );
  }
}

export function checkUnpackedSize(bytes: number): void {
  checkFileSize(bytes, 'Unpacked, that file');
}

export function checkRowCount(count: number): void {
  if (count > MAX_ROWS) {
    throw new Refusal(
      'invalid',
      'That file has more than 50,000 rows. Split it and import each part.',
    );
  }
}

/** Runs a library's parser, and turns its failure into a message that names the kind of file. */
export function parseOrRefuse<Result>(
  kindOfFile: string,
  parse: () => Result,
): Result {
  try {
    return parse();
  } catch (error) {
    throw refusalOf(kindOfFile, error);
  }
}

export function refusalOf(kindOfFile: string, error: unknown): Refusal {
  return error instanceof Refusal
    ? error
    : new Refusal(
        'invalid',
        `That ${kindOfFile} is damaged or incomplete. Save or download it again.`,
      );
}
