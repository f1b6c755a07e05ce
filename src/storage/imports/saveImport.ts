import {keyBy} from 'es-toolkit/array';
import type {
  ConcertDraft,
  ConcertSource,
  Familiarity,
} from '../../domain/concert';
import type {Day} from '../../domain/dates';
import {mergeDrafts} from '../../domain/mergeDrafts';
import {isSameName} from '../../domain/names';
import type {AnyFields} from '../../domain/records';
import {changedFields} from '../../domain/stamps';
import type {FoundShow} from '../../importing/found';
import {mapInSlices} from '../../domain/mapInSlices';
import {draftOf} from '../../importing/review';
import {changeConcerts} from '../concerts/changeConcerts';
import {duplicateKey, findDuplicates} from '../concerts/findDuplicates';
import {readConcerts} from '../concerts/readConcerts';
import {stageConcertEdit, stageNewConcert} from '../concerts/stageConcert';
import type {Diary} from '../Diary';
import type {Change} from '../records/Change';
import {putRows, type TableRow} from '../sql';
import {findFestivals, stageNewFestivals} from './importedFestivals';
import {markReviewed} from './reviewedEvents';

export interface ImportRequest {
  /** What the list of past imports calls it. */
  name: string;
  source: ConcertSource;
  /** For the added shows that do not say. */
  familiarity?: Familiarity;
  add: FoundShow[];
  /** These fill the blanks of the saved show with the same artist and date. */
  merge: FoundShow[];
  /** The calendar events not to offer again. */
  eventKeys: string[];
}

export interface PastImport {
  id: string;
  name: string;
  day: Day;
  addedCount: number;
  mergedCount: number;
}

/** The fields that a merge changed, as they were on each side of it. */
export interface MergedFields {
  before: AnyFields;
  after: AnyFields;
}

/** What undoing looks at. Each kind comes before those that it can refer to. */
export const IMPORTED_KINDS = ['concert', 'festival', 'venue'] as const;

/** One transaction: every show is saved, along with what it takes to undo that, or nothing is. */
export function saveImport(
  diary: Diary,
  request: ImportRequest,
): Promise<PastImport> {
  const {name, source, familiarity = 'new', eventKeys} = request;
  const {clock, randomId} = diary.services;

  return changeConcerts(diary, async change => {
    const importId = randomId();
    const festivals = await findFestivals(diary, [
      ...request.add,
      ...request.merge,
    ]);
    const festivalIds = new Map(
      festivals.flatMap(({id, sets}) => sets.map(set => [set, id])),
    );
    const asDraft = (show: FoundShow): ConcertDraft =>
      draftOf({
        familiarity,
        ...show,
        source,
        festivalId: festivalIds.get(show) ?? null,
      });

    const unmatched = await stageMerges(
      diary,
      change,
      request.merge.map(asDraft),
    );
    const added = [...request.add.map(asDraft), ...unmatched];
    await mapInSlices(added, draft =>
      stageNewConcert(change, randomId(), draft, clock.now()),
    );
    await stageNewFestivals(change, festivals);

    const done = {
      id: importId,
      name,
      day: diary.today(),
      addedCount: added.length,
      mergedCount: request.merge.length - unmatched.length,
    };
    change.runLocally([
      ...putRows('imports', [done]),
      ...putRows('importedRecords', await rowsForUndoing(change, importId)),
      ...markReviewed(eventKeys, importId),
    ]);
    return done;
  });
}

async function rowsForUndoing(
  change: Change,
  importId: string,
): Promise<TableRow[]> {
  const rows: TableRow[] = [];
  for (const kind of IMPORTED_KINDS) {
    for (const {id, before, after} of await change.transitions(kind)) {
      const merged =
        before && after && JSON.stringify(mergedFields(before, after));
      rows.push({importId, id, kind, merged});
    }
  }
  return rows;
}

function mergedFields(before: AnyFields, after: AnyFields): MergedFields {
  return {
    before: changedFields(after, before),
    after: changedFields(before, after),
  };
}

/** Gives back the drafts whose show has been deleted since the preview. */
async function stageMerges(
  diary: Diary,
  change: Change,
  drafts: ConcertDraft[],
): Promise<ConcertDraft[]> {
  const duplicates = await findDuplicates(diary.db, drafts);
  const concerts = await readConcerts(diary, [...duplicates.values()].flat());
  const saved = keyBy(concerts, concert => concert.id);

  const unmatched = await mapInSlices(drafts, draft => {
    const twins = (duplicates.get(duplicateKey(draft)) ?? []).flatMap(
      id => saved[id] ?? [],
    );
    const twin =
      twins.find(({venue}) =>
        isSameName(venue?.name ?? '', draft.venue?.name ?? ''),
      ) ?? twins[0];
    if (!twin) {
      return [draft];
    }
    stageConcertEdit(change, twin.id, twin, mergeDrafts(twin, draft));
    return [];
  });
  return unmatched.flat();
}
