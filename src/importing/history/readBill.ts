import {uniq} from 'es-toolkit/array';
import {isSameName, matchKey} from '../../domain/names';
import {BETWEEN_ACTS, isCommaList, NOBODY} from '../text/lineUp';
import type {Place} from '../text/places';
import {readTitle} from '../text/titles';
import {wholeText} from '../words/patterns';
import type {Habits} from './habits';
import {NO, YES} from './showType';

interface BillCells {
  artist?: string;
  support?: string;
  role?: string;
  type?: string;
  venue?: string;
}

/** Who played, as one row tells it. */
interface Bill {
  artist?: string;
  support: string[];
  /** From "Artist @ Venue". */
  place: Place;
  /** The row's artist opened for that of another row. */
  isSupport: boolean;
}

export const SUPPORT_ROLE =
  /^(?:support(?:ing)?|opener|opening|opened|vorband|première partie|telonero|voorprogramma)(?: act| slot| for .*)?$/i;
const HEADLINE_ROLE = wholeText(
  `(?:co-?)?headlin\\w+, main(?: act)?, h, haupt\\w+, t[êe]te d['’]affiche, principal, hoofd\\w+`,
);
/** A cell is taken as it is written, unless it has a mark that no name holds. */
const BILLING_MARK =
  / @ |[ (]w\/|[ (]support(?::|ed by )|\(with | special guests?\b|(?: [-–]|:) .{0,80}\btour\b/i;
const NIGHT_OF_RUN = /^(?:night|day|show) \d$/i;
/** Two single words around a plus are a duo. */
const DUO = /^\S+ \+ \S+$/;

export function readBill(cells: BillCells, habits: Habits): Bill {
  const {artist: cell = '', support = '', type = ''} = cells;
  const [aside = '', remark = ''] = / \(([^()]{1,60})\)$/.exec(cell) ?? [];
  const isMarkedSupport = SUPPORT_ROLE.test(remark) && !/[,/+]/.test(cell);
  const written =
    isMarkedSupport || HEADLINE_ROLE.test(remark) || NIGHT_OF_RUN.test(remark)
      ? cell.replace(aside, '')
      : cell;
  const title =
    habits.listsEvents || BILLING_MARK.test(written)
      ? readTitle(written, cells.venue)
      : undefined;
  const [artist, ...sharing] = splitLineUp(
    title?.show.artist || written,
    habits,
  );
  const isFlag = YES.test(support) || NO.test(support);
  return {
    artist,
    support: uniq([
      ...sharing,
      ...(isFlag
        ? []
        : splitSupport(support, habits).filter(
            name => !isSameName(name, written),
          )),
      ...(title?.show.acts ?? []).map(act => act.name),
    ]),
    place: title?.place ?? {},
    isSupport:
      isMarkedSupport ||
      YES.test(support) ||
      SUPPORT_ROLE.test(type) ||
      !canHeadline(cells),
  };
}

/** The column holds a word, a yes or no, or the headliner's name. */
function canHeadline({role, artist = ''}: BillCells): boolean {
  return (
    !role ||
    HEADLINE_ROLE.test(role) ||
    YES.test(role) ||
    isSameName(role, artist)
  );
}

function splitLineUp(cell: string, {actSeparator}: Habits): string[] {
  return splitList(cell, actSeparator ?? plainSeparatorIn(cell)).filter(
    (name, index) => index === 0 || !NOBODY.test(name),
  );
}

/** In a file of single acts, a cell has to be a list beyond doubt. */
function plainSeparatorIn(cell: string): RegExp | undefined {
  if (cell.includes('\n')) {
    return /\n/;
  }
  if (isCommaList(cell)) {
    return /, (?:and |& )?/;
  }
  return DUO.test(cell) ? undefined : BETWEEN_ACTS;
}

export function splitList(
  cell: string | undefined,
  separator: string | RegExp | undefined,
): string[] {
  if (!cell) {
    return [];
  }
  return (separator ? cell.split(separator) : [cell])
    .map(name => name.trim())
    .filter(Boolean);
}

/** Commas split a cell only when it has no plainer separator, and is not a headliner on another row. */
function splitSupport(cell: string, habits: Habits): string[] {
  if (/[,+]/.test(cell) && habits.artistKeys.has(matchKey(cell))) {
    return splitLineUp(cell, habits).filter(name => !NOBODY.test(name));
  }
  const plain = /[;\n]| \/ |\||---/;
  return splitList(
    cell,
    plain.test(cell)
      ? plain
      : /、|,(?: and | & )?| \+ (?![Tt]he )|(?<=\p{Ll}{2})\/(?=\p{Lu})/u,
  ).filter(name => !NOBODY.test(name));
}
