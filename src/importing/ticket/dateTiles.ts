import {SHORT_MONTH, WEEKDAY} from '../text/dates';
import {wholeText} from '../words/patterns';

const MONTH = wholeText(`${SHORT_MONTH}\\.?(?: 20\\d\\d)?`);
const DAY = /^(?:0?[1-9]|[12]\d|3[01])$/;
const YEAR = /^20\d\d$/;
/** Where the rest of a tile may stand, seen from its month, the likeliest first. */
const OFFSETS = [1, -1, 2, -2, 3, -3, 4];

/** Joins a date drawn as a calendar's leaf. Text recognition mixes its lines with those beside it. */
export function joinDateTiles(texts: string[]): string[] {
  const lines = [...texts];
  for (const [monthAt, month] of texts.entries()) {
    const nearby = (part: RegExp): number | undefined =>
      OFFSETS.map(offset => monthAt + offset).find(index =>
        part.test(lines[index] ?? ''),
      );
    const dayAt = MONTH.test(month) ? nearby(DAY) : undefined;
    if (dayAt === undefined) {
      continue;
    }
    const parts = [nearby(WEEKDAY), dayAt, monthAt, nearby(YEAR)].filter(
      index => index !== undefined,
    );
    const date = parts.map(index => lines[index]).join(' ');
    parts.forEach(index => (lines[index] = ''));
    lines[Math.max(dayAt, monthAt)] = date;
  }
  return lines.filter(Boolean);
}
