import {chunk, groupBy} from 'es-toolkit/array';
import {delay} from 'es-toolkit/promise';
import type {Candidate} from '../../importing/found';
import {
  checkCandidates,
  draftOf,
  type CheckedCandidate,
} from '../../importing/review';
import type {Database} from '../../services/database';
import {duplicateKey, findDuplicates} from '../concerts/findDuplicates';

const CANDIDATES_PER_STEP = 2000;

/** Checks the candidates, sorts them newest first and marks those that the diary already has. It changes nothing. */
export async function previewImport(
  db: Database,
  candidates: Candidate[],
): Promise<CheckedCandidate[]> {
  const checked = newestFirst(await checkCandidates(candidates));
  const previewed: CheckedCandidate[] = [];
  for (const step of chunk(checked, CANDIDATES_PER_STEP)) {
    if (checked.length > CANDIDATES_PER_STEP) {
      // Lets the screen draw.
      await delay(0);
    }
    previewed.push(...(await withDuplicatesMarked(db, step)));
  }
  return previewed;
}

/** Sorting only the dates needs no comparing function, which is slow on a long list. */
function newestFirst(candidates: CheckedCandidate[]): CheckedCandidate[] {
  const byDate = groupBy(candidates, ({show}) => show.date ?? '');
  return Object.keys(byDate)
    .sort()
    .reverse()
    .flatMap(date => byDate[date] ?? []);
}

async function withDuplicatesMarked(
  db: Database,
  checked: CheckedCandidate[],
): Promise<CheckedCandidate[]> {
  const duplicates = await findDuplicates(
    db,
    checked.filter(({canSave}) => canSave).map(({show}) => draftOf(show)),
  );
  return checked.map(candidate =>
    candidate.canSave && duplicates.has(duplicateKey(draftOf(candidate.show)))
      ? {...candidate, group: 'duplicate'}
      : candidate,
  );
}
