import {isPlainObject} from 'es-toolkit/predicate';
import {Refusal} from '../../domain/Refusal';
import {BACKUP_FORMAT} from '../../importing/backup/format';
import {parseOrRefuse} from '../../importing/limits';

const LIST_START = /^"(\w+)": \[\r?$/;

export function notABackup(): Refusal {
  return new Refusal(
    'invalid',
    'That isn’t a Loud Years backup. Choose a .zip or .json file that the app made. Spreadsheets go in through Import, in the Diary.',
  );
}

/**
 * Parses a backup without holding all of its text. An item that has a line to itself is taken out as it goes by,
 * and kept only if it is a record. The rest is parsed last: a few lines, unless another program laid the file out anew.
 */
export async function parseBackupJson(
  parts: AsyncIterable<string> | Iterable<string>,
): Promise<unknown> {
  const records: unknown[] = [];
  const otherLines: string[] = [];
  let listName: string | undefined;
  for await (const lines of wholeLines(parts)) {
    for (const line of lines) {
      const item = listName ? itemOn(line) : null;
      if (item === null) {
        // Any other line ends the run of items, so that what is left of the list is still JSON.
        listName = LIST_START.exec(line)?.[1];
        otherLines.push(line);
      } else if (listName === 'records') {
        records.push(item);
      }
    }
  }

  const rest = otherLines.join('\n');
  if (!rest.includes(`"${BACKUP_FORMAT}"`)) {
    throw notABackup();
  }
  const json: unknown = parseOrRefuse('backup’s JSON', () => JSON.parse(rest));
  return isPlainObject(json) && Array.isArray(json.records)
    ? {...json, records: records.concat(json.records)}
    : json;
}

/** Null unless the line holds exactly one item. */
function itemOn(line: string): object | null {
  const text = line.trimEnd();
  if (!text.startsWith('{"id":')) {
    return null;
  }
  try {
    return JSON.parse(text.endsWith(',') ? text.slice(0, -1) : text);
  } catch {
    return null;
  }
}

/** The lines that end in each part, and then the last line. */
async function* wholeLines(
  parts: AsyncIterable<string> | Iterable<string>,
): AsyncGenerator<string[]> {
  let unfinished = '';
  for await (const part of parts) {
    const lines = part.split('\n');
    lines[0] = unfinished + lines[0];
    unfinished = lines.pop() ?? '';
    yield lines;
  }
  yield [unfinished];
}
