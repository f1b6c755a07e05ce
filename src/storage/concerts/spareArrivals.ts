import {sortBy} from 'es-toolkit/array';
import {isEqual, isNil} from 'es-toolkit/predicate';
import {songsOf} from '../../domain/concertFields';
import {
  membersOf,
  type AnyFields,
  type DiaryRecord,
  type Fields,
} from '../../domain/records';
import {
  editOf,
  TEXT_FIELDS,
  versionPrefix,
  type TextField,
} from '../../domain/stamps';

type Show = Fields<'concert'>;

/**
 * Sync can change a show while its form is open. These further changes settle that as a merge would have: text
 * that the user never saw becomes another version, and a removed photo stays removed.
 */
export function spareArrivals(
  stored: DiaryRecord,
  original: Show,
  edited: Show,
): Show {
  const current = stored.fields as Show;
  const changes: AnyFields = {};

  for (const field of TEXT_FIELDS) {
    const [seen, arrived, typed] = [original, current, edited].map(show =>
      textOf(show, field),
    );
    const allDiffer =
      !isEqual(seen, arrived) &&
      !isEqual(seen, typed) &&
      !isEqual(arrived, typed);
    if (allDiffer && !isNil(current[field])) {
      changes[versionPrefix(field) + editOf(stored.stamps[field] ?? '')] =
        current[field];
    }
  }
  for (const [id] of membersOf(original, 'photo')) {
    if (!current[`photo/${id}`]) {
      changes[`photo/${id}`] = null;
    }
  }
  return changes as Show;
}

/** A form lists the acts' setlists in the order of the bill, which need not be the stored order. */
function textOf(show: Show, field: TextField): unknown {
  return field === 'setlist'
    ? sortBy(songsOf(show), ['artistId'])
    : (show.moodNote ?? '');
}
