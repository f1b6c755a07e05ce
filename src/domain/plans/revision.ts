import {countBy, groupBy, partition} from 'es-toolkit/array';
import {memoize} from 'es-toolkit/function';
import {artistIdOf} from '../ids';
import {matchKey} from '../names';
import type {FestivalSet, SetDraft} from './festival';
import {wallMinute} from './setTimes';

export interface NewTimetable {
  sets: SetDraft[];
  /** Otherwise it speaks only for the stages and days that it names, so Saturday can be pasted after Friday. */
  isWhole: boolean;
  /** The lines that could not be read. An act named there has not gone. */
  unreadText?: string;
}

export interface Move {
  set: FestivalSet;
  to: SetDraft;
}

/** What importing a timetable does to the sets that a festival has. */
export interface Revision {
  added: SetDraft[];
  moved: Move[];
  unchangedCount: number;
  /** Planned sets that have gone. They stay, flagged. */
  dropped: FestivalSet[];
  removed: FestivalSet[];
}

/** A name with more is a placeholder, such as "TBA", and is paired only within each stage and day. */
const MOST_SETS_OF_AN_ACT = 50;
/** Further than any two times of one festival are apart. */
const UNKNOWN_GAP = 1_000_000;

/** A set that was seen is never taken away. */
export function reviseTimetable(
  existing: FestivalSet[],
  {sets: incoming, isWhole, unreadText = ''}: NewTimetable,
): Revision {
  const stageKey = memoize((stage: string | null) => matchKey(stage ?? ''));
  const placeOf = (set: SetDraft): string =>
    `${set.day} ${stageKey(set.stage)}`;
  const oldCounts = countBy(existing, placeOf);
  const newCounts = countBy(
    incoming.filter(set => set.start),
    placeOf,
  );
  const isCovered = (set: FestivalSet): boolean =>
    isWhole || (set.start !== null && placeOf(set) in newCounts);

  // A line or two for a full stage is a correction or a secret set, not that stage's new running order.
  const isReplaced = (place: string): boolean =>
    isWhole || (newCounts[place] ?? 0) > (oldCounts[place] ?? 0) / 2;
  const unread = matchKey(unreadText);
  const hasGone = (set: FestivalSet): boolean =>
    !set.concertId &&
    isCovered(set) &&
    isReplaced(placeOf(set)) &&
    !unread.includes(matchKey(set.artist));

  const setCounts = countBy(existing, set => set.artistId);
  const actOf = (artistId: string, set: SetDraft): string =>
    (setCounts[artistId] ?? 0) > MOST_SETS_OF_AN_ACT
      ? `${artistId} ${placeOf(set)}`
      : artistId;
  const setsByAct = groupBy(existing, set => actOf(set.artistId, set));
  const pairs = Object.entries(
    groupBy(incoming, set => actOf(artistIdOf(set.artist), set)),
  ).flatMap(([act, drafts]) => pairUp(setsByAct[act] ?? [], drafts, isCovered));
  const paired = new Set<SetDraft>(pairs.flatMap(({set, to}) => [set, to]));

  const moved = pairs
    .map(({set, to}) => ({set, to: filledFrom(set, to)}))
    .filter(
      ({set, to}) =>
        set.dropped ||
        set.start !== to.start ||
        set.end !== to.end ||
        placeOf(set) !== placeOf(to),
    );
  const [dropped, removed] = partition(
    existing.filter(set => !paired.has(set) && hasGone(set)),
    set => set.planned,
  );
  return {
    added: incoming.filter(set => !paired.has(set)),
    moved,
    unchangedCount: pairs.length - moved.length,
    dropped: dropped.filter(set => !set.dropped),
    removed,
  };
}

/** Pairs one act's sets with its new times, nearest first, so that an act playing twice keeps the right one planned. */
function pairUp(
  sets: FestivalSet[],
  drafts: SetDraft[],
  isCovered: (set: FestivalSet) => boolean,
): Move[] {
  const options = sets.flatMap(set => {
    const isFree = isCovered(set) || set.dropped || !set.start;
    return drafts
      .map(to => ({set, to, gap: gapBetween(set, to)}))
      .filter(({to, gap}) => isFree || !to.start || gap === 0);
  });
  const changesStage = ({set, to}: Move): number =>
    Number(set.stage !== to.stage);
  options.sort((a, b) => a.gap - b.gap || changesStage(a) - changesStage(b));

  const taken = new Set<SetDraft>();
  const pairs: Move[] = [];
  for (const {set, to} of options) {
    if (!taken.has(set) && !taken.has(to)) {
      taken.add(set).add(to);
      pairs.push({set, to});
    }
  }
  return pairs;
}

function gapBetween(first: SetDraft, second: SetDraft): number {
  if (first.day && first.start && second.day && second.start) {
    return Math.abs(
      wallMinute(first.day, first.start) - wallMinute(second.day, second.start),
    );
  }
  return first.day === second.day ? UNKNOWN_GAP : 2 * UNKNOWN_GAP;
}

/** A bare line-up does not wipe the stage or the times that are known. */
function filledFrom(set: FestivalSet, draft: SetDraft): SetDraft {
  const day = draft.day ?? set.day;
  const keepsTimes =
    day === set.day &&
    !draft.end &&
    (!draft.start || draft.start === set.start);
  const {start, end} = keepsTimes ? set : draft;
  return {
    artist: draft.artist,
    stage: draft.stage ?? set.stage,
    day,
    start,
    end,
  };
}
