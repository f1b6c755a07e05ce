import {uniqWith} from 'es-toolkit/array';
import {isEqual, isNil} from 'es-toolkit/predicate';
import type {AnyFields, StoredSong} from '../../domain/records';
import {Refusal} from '../../domain/Refusal';
import {TEXT_FIELDS, versionPrefix} from '../../domain/stamps';
import {changeConcerts} from '../concerts/changeConcerts';
import type {Diary} from '../Diary';
import {readRecords} from '../records/readRecords';

/** A note or setlist that lost a merge, and waits on its show for the user's choice. */
export type OtherVersion = {id: string} & (
  {field: 'moodNote'; value: string} | {field: 'setlist'; value: StoredSong[]}
);

function versionsIn(fields: AnyFields): OtherVersion[] {
  const names = Object.keys(fields).sort();
  return TEXT_FIELDS.flatMap(field =>
    names
      .filter(id => id.startsWith(versionPrefix(field)) && !isNil(fields[id]))
      .map(id => ({id, field, value: fields[id]}) as OtherVersion),
  );
}

function readsTheSame(first: OtherVersion, second: OtherVersion): boolean {
  return isEqual(first.value, second.value);
}

/** Notes, then setlists, oldest first. None repeats another, or what the show already says. */
export async function readOtherVersions(
  diary: Diary,
  concertId: string,
): Promise<OtherVersion[]> {
  const [record] = await readRecords(diary.db, [concertId]);
  const fields = record?.fields ?? {};
  return uniqWith(versionsIn(fields), readsTheSame).filter(
    ({field, value}) => !isEqual(value, fields[field]),
  );
}

/** Puts a version in place of the show's own text, or discards it. Either way, no device offers it again. */
export function resolveVersion(
  diary: Diary,
  concertId: string,
  versionId: string,
  choice: 'use' | 'discard',
): Promise<void> {
  return changeConcerts(diary, async change => {
    const concerts = await change.read('concert', [concertId]);
    const versions = versionsIn(concerts.get(concertId) ?? {});
    const chosen = versions.find(({id}) => id === versionId);
    if (!chosen) {
      throw new Refusal('missing', 'That version is no longer on this show.');
    }
    for (const {id} of versions.filter(other => readsTheSame(other, chosen))) {
      change.set('concert', concertId, {[id]: null});
    }
    if (choice === 'use') {
      change.set(
        'concert',
        concertId,
        chosen.field === 'moodNote'
          ? {moodNote: chosen.value}
          : {setlist: chosen.value},
      );
    }
  });
}
