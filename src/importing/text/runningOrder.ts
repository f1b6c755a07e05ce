import {isSameName} from '../../domain/names';
import {labelNamed} from '../words/labels';
import {trimMarks, wholeWord} from '../words/patterns';
import {splitActs} from './lineUp';
import {findDoorsTime, findTime, withoutTimes} from './times';

const NOT_AN_ACT = wholeWord(
  `open\\w*, clos\\w+, interval, break, changeover, after\\w*, box office, parking, pause, umbau\\w*, entracte, descanso, cierre, pauze, eind\\w*, sluit\\w*`,
);
const DATED = /\d{4}|\d[./]\d|^\S+ \d/;
const LONGEST_SLOT = 60;

/** The others in a list of set times that has the headliner in it. */
export function supportInRunningOrder(
  lines: string[],
  artist: string,
): string[] {
  const slots = lines.map(actInSlot);
  const last = slots.findIndex(act => act && isSameName(act, artist));
  const before = slots.slice(0, Math.max(0, last));
  return before
    .slice(before.lastIndexOf(undefined) + 1)
    .flatMap(act => act || []);
}

/** Empty for a slot that is no act's, and undefined for a line that is no slot. */
function actInSlot(line: string): string | undefined {
  if (line.length > LONGEST_SLOT || !findTime(line) || findDoorsTime(line)) {
    return undefined;
  }
  const text = trimMarks(withoutTimes(line));
  if (DATED.test(text)) {
    return undefined;
  }
  const [act = ''] = splitActs(text.replace(/^[^:]+: /, ''));
  return labelNamed(act) || NOT_AN_ACT.test(act) ? '' : act;
}
