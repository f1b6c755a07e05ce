import {isEqual, isNil} from 'es-toolkit/predicate';
import type {DiaryRecord} from '../../domain/records';
import {
  editOf,
  hasSeen,
  isClearedStamp,
  restoredStamp,
  TEXT_FIELDS,
  versionPrefix,
  type TextField,
} from '../../domain/stamps';

export type MergeSource = 'pull' | 'backup';

/**
 * The one merge: field by field, the higher stamp wins, and a note or setlist that loses is kept as another
 * version. It reads no clock and draws no random number, so every device reaches the same record.
 */
export function mergeRecord(
  ours: DiaryRecord,
  theirs: DiaryRecord,
  source: MergeSource,
): DiaryRecord {
  const fields = {...ours.fields};
  const stamps = {...ours.stamps};
  for (const [name, stamp] of Object.entries(theirs.stamps)) {
    if (stamp > (stamps[name] ?? '')) {
      fields[name] = theirs.fields[name] ?? null;
      stamps[name] = stamp;
    }
  }

  const merged = {...ours, fields, stamps};
  for (const field of TEXT_FIELDS) {
    keepIfLost(merged, ours, field, source);
    keepIfLost(merged, theirs, field, source);
  }
  return merged;
}

function keepIfLost(
  {fields, stamps}: DiaryRecord,
  side: DiaryRecord,
  field: TextField,
  source: MergeSource,
): void {
  const text = side.fields[field];
  if (isNil(text) || isSameText(text, fields[field])) {
    return;
  }
  const [loser, winner] = [side.stamps[field] ?? '', stamps[field] ?? ''];
  const name = versionPrefix(field) + editOf(loser);
  const earlierOffer = stamps[name];

  // A backup offers its text even if that was knowingly replaced or discarded. What was cleared, it puts back whole.
  const isWorthOffering =
    source === 'backup'
      ? isNil(fields[name]) && !isClearedStamp(winner)
      : !earlierOffer && !hasSeen(winner, loser);
  if (isWorthOffering) {
    fields[name] = text;
    stamps[name] = earlierOffer ? restoredStamp(earlierOffer) : editOf(loser);
  }
}

/** Equal setlists nearly always have the same JSON, which is far quicker to compare. */
function isSameText(first: unknown, second: unknown): boolean {
  return (
    first === second ||
    JSON.stringify(first) === JSON.stringify(second) ||
    isEqual(first, second)
  );
}
