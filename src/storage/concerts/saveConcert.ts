import type {Concert, ConcertDraft} from '../../domain/concert';
import {concertFieldsOf} from '../../domain/concertFields';
import {mergeDrafts} from '../../domain/mergeDrafts';
import {Refusal} from '../../domain/Refusal';
import type {VenueDraft} from '../../domain/venue';
import type {Diary} from '../Diary';
import type {Change} from '../records/Change';
import {readRecords} from '../records/readRecords';
import {changeConcerts} from './changeConcerts';
import {duplicateKey, findDuplicates} from './findDuplicates';
import {readConcert} from './readConcerts';
import {spareArrivals} from './spareArrivals';
import {
  stageConcertEdit,
  stageNewConcert,
  stageVenueEdit,
} from './stageConcert';

export interface SaveRequest {
  /** Chosen when the form opens, so that saving twice makes one show. */
  id: string;
  draft: ConcertDraft;
  /** The show as it was when editing began. A new show has none. */
  original?: ConcertDraft;
  /** The venue as it was before the user edited its details. */
  originalVenue?: VenueDraft | null;
  /** Saves even if the diary has the same artist on the same date. */
  keepBoth?: boolean;
}

export type SaveResult =
  {status: 'saved'} | {status: 'duplicate'; existing: Concert};

const DELETED = 'That show has been deleted from your diary.';

export function saveConcert(
  diary: Diary,
  request: SaveRequest,
): Promise<SaveResult> {
  const {id, draft, original, originalVenue} = request;
  const save = async (change: Change): Promise<SaveResult> => {
    const isRedated = draft.date !== original?.date;
    if (draft.markedSeen && isRedated && draft.date > diary.today()) {
      throw new Refusal(
        'invalid',
        'This set is marked as seen, so it can’t be on a day still to come.',
      );
    }
    const existing = await readDuplicate(diary, request);
    if (existing) {
      return {status: 'duplicate', existing};
    }

    if (original) {
      await stageFormEdit(change, id, original, draft);
    } else {
      stageNewConcert(change, id, draft, diary.services.clock.now());
    }
    if (originalVenue && draft.venue) {
      stageVenueEdit(change, originalVenue, draft.venue);
    }
    return {status: 'saved'};
  };
  return changeConcerts(diary, save, 'allMatches');
}

/** Fills the blanks of a saved show from a draft. */
export function mergeIntoConcert(
  diary: Diary,
  id: string,
  draft: ConcertDraft,
): Promise<void> {
  const merge = async (change: Change): Promise<void> => {
    const existing = await readConcert(diary, id);
    if (!existing) {
      throw new Refusal('missing', DELETED);
    }
    stageConcertEdit(change, id, existing, mergeDrafts(existing, draft));
  };
  return changeConcerts(diary, merge, 'allMatches');
}

export function deleteConcert(diary: Diary, id: string): Promise<void> {
  return changeConcerts(diary, change => change.remove('concert', id));
}

async function stageFormEdit(
  change: Change,
  id: string,
  original: ConcertDraft,
  edited: ConcertDraft,
): Promise<void> {
  const [stored] = await readRecords(change.db, [id]);
  if (!stored) {
    throw new Refusal('missing', DELETED);
  }
  stageConcertEdit(change, id, original, edited);
  change.set(
    'concert',
    id,
    spareArrivals(stored, concertFieldsOf(original), concertFieldsOf(edited)),
  );
}

async function readDuplicate(
  diary: Diary,
  {id, draft, original, keepBoth}: SaveRequest,
): Promise<Concert | null> {
  const wasSettledBefore =
    original && duplicateKey(original) === duplicateKey(draft);
  if (keepBoth || wasSettledBefore) {
    return null;
  }
  const duplicates = await findDuplicates(diary.db, [draft]);
  const otherId = duplicates
    .get(duplicateKey(draft))
    ?.find(duplicateId => duplicateId !== id);
  return otherId ? readConcert(diary, otherId) : null;
}
