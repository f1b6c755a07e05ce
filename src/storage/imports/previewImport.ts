import {orderBy} from 'es-toolkit/array';
import type {Candidate} from '../../importing/found';
import {
  checkCandidates,
  draftOf,
  type CheckedCandidate,
} from '../../importing/review';
import type {Database} from '../../services/database';
import {duplicateKey, findDuplicates} from '../concerts/findDuplicates';

/** Checks the candidates, sorts them newest first and marks those that the diary already has. It changes nothing. */
export async function previewImport(
  db: Database,
  candidates: Candidate[],
): Promise<CheckedCandidate[]> {
  const checked = orderBy(
    await checkCandidates(candidates),
    [({show}) => show.date ?? ''],
    ['desc'],
  );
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
