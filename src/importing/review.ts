import {sumBy} from 'es-toolkit/math';
import {concertDraft, type ConcertDraft} from '../domain/concert';
import {concertSchema} from '../domain/concertSchema';
import {precisionOf} from '../domain/dates';
import {matchKey} from '../domain/names';
import {firstKnown, type Candidate, type FoundShow} from './found';
import {mapInSlices} from '../domain/mapInSlices';

/** `add` on a duplicate keeps both. */
export type Decision = 'add' | 'merge' | 'skip';

export interface CheckedCandidate extends Candidate {
  /** False if it has to be finished in the form first. */
  canSave: boolean;
}

/** Fills in what a draft needs but a found show may lack, so that it can be checked or saved. */
export function draftOf(show: FoundShow): ConcertDraft {
  return concertDraft({artist: '', date: '', familiarity: 'new', ...show});
}

/** Holds each candidate to the diary's rules, and folds a show that is listed twice into its first listing. */
export function checkCandidates(
  candidates: Candidate[],
): Promise<CheckedCandidate[]> {
  const firstListings = new Map<string, CheckedCandidate>();
  return mapInSlices(candidates, (candidate): CheckedCandidate => {
    if (candidate.group === 'skipped') {
      return {...candidate, canSave: false};
    }
    const draft = draftOf(candidate.show);
    const problem = concertSchema.safeParse(draft).error?.issues[0]?.message;
    if (problem) {
      const reason =
        candidate.group === 'needsLook' ? candidate.reason : problem;
      return {...candidate, group: 'needsLook', reason, canSave: false};
    }

    const checked = {...candidate, canSave: true};
    const identity = `${draft.date} ${matchKey(draft.artist)}`;
    const first = firstListings.get(identity);
    if (!first || !isSameNight(first.show, draft)) {
      firstListings.set(identity, checked);
      return checked;
    }
    first.show = firstKnown(first.show, candidate.show);
    if (first.group === 'maybe') {
      first.group = candidate.group;
      first.reason = candidate.reason;
    }
    return {
      ...candidate,
      group: 'skipped',
      reason: 'Listed twice, and joined with the other',
      canSave: false,
    };
  });
}

/** Two shows in one month, or in two venues on one day, are two shows. */
function isSameNight(first: FoundShow, second: ConcertDraft): boolean {
  const [one = '', other = ''] = [first.venue, second.venue].map(venue =>
    matchKey(venue?.name ?? ''),
  );
  return (
    precisionOf(second.date) === 'day' &&
    (one.includes(other) || other.includes(one))
  );
}

/** How many rows have no entry of their own, because they are part of another row's show. */
export function countJoinedRows(candidates: Candidate[]): number {
  return sumBy(candidates, ({rows}) => (rows ? rows.length - 1 : 0));
}

/** What happens to a candidate unless the user says otherwise. A "maybe" is left for them to decide. */
export function suggestedDecision({
  group,
  canSave,
}: CheckedCandidate): Decision | undefined {
  if (!canSave || group === 'maybe') {
    return undefined;
  }
  return group === 'duplicate' ? 'merge' : 'add';
}
