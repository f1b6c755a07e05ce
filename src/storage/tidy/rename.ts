import {compact} from 'es-toolkit/array';
import {omitBy} from 'es-toolkit/object';
import {isNil} from 'es-toolkit/predicate';
import sql from 'sql-template-tag';
import {checked} from '../../domain/checked';
import {venueFieldsOf} from '../../domain/concertFields';
import {nameSchema, venueSchema} from '../../domain/concertSchema';
import {artistIdOf, companionIdOf, songIdOf, venueIdOf} from '../../domain/ids';
import {Refusal} from '../../domain/Refusal';
import type {NameKind} from '../../domain/scope';
import type {VenueDraft} from '../../domain/venue';
import {changeConcerts} from '../concerts/changeConcerts';
import {stageVenueEdit} from '../concerts/stageConcert';
import type {Diary} from '../Diary';
import type {Change} from '../records/Change';
import {readVenues} from '../venues';
import {readUsedNames, type UsedName} from './readNames';
import {stageRepointing} from './stageRepointing';
import {recordsUsing} from './usesSql';

export interface RenameRequest {
  kind: NameKind;
  id: string;
  name: string;
  /** Whatever else changes about a venue. Its city is part of which venue it is. */
  venueChanges?: Partial<VenueDraft>;
  /** Goes ahead even if the name is taken, making the two one. */
  mayMerge?: boolean;
  /** A second venue that moves to the new name too, bringing its details. */
  twinId?: string;
}

export type RenameResult =
  {status: 'saved'; id: string} | {status: 'taken'; by: UsedName};

/** Where a name is going. */
interface Target {
  id: string;
  /** Carries the old record's details over, in place of any that an unused record of this id still has. */
  stageMove?(): void;
  /** Fills the blanks of the record that is already in use. */
  stageMerge?(): void;
}

/** Renaming and merging are one action, because an id comes from a name. */
export function rename(
  diary: Diary,
  request: RenameRequest,
): Promise<RenameResult> {
  const {kind, id, mayMerge, twinId} = request;
  return changeConcerts(diary, async (change): Promise<RenameResult> => {
    const name = checked(nameSchema('Type a name.'), request.name);
    const target = await TARGETS[kind](change, {...request, name});
    const holder =
      target.id === id ? undefined : await readHolder(change, kind, target.id);
    if (holder && !mayMerge) {
      return {status: 'taken', by: holder};
    }

    if (holder) {
      target.stageMerge?.();
    } else {
      target.stageMove?.();
    }
    const newName = holder ?? {id: target.id, name};
    await stageRepointing(change, kind, id, newName);
    if (twinId) {
      await stageRepointing(change, kind, twinId, newName);
    }
    return {status: 'saved', id: target.id};
  });
}

const TARGETS: Record<
  NameKind,
  (change: Change, request: RenameRequest) => Promise<Target>
> = {
  async artist(change, {id, name}) {
    const toId = artistIdOf(name);
    const fields = {
      externalId: null,
      imageUrl: null,
      markedGraduated: null,
      ...(await change.read('artist', [id])).get(id),
      name,
    };
    return {
      id: toId,
      stageMove: () => change.set('artist', toId, fields),
      stageMerge: () => change.fill('artist', toId, fields),
    };
  },

  async companion(change, {name}) {
    const toId = companionIdOf(name);
    return {id: toId, stageMove: () => change.set('companion', toId, {name})};
  },

  async song(change, {id, name}) {
    const [song] = await change.db.query<{artistId: string}>(
      sql`SELECT artistId FROM songs WHERE id = ${id}`,
    );
    return {id: songIdOf(found(song).artistId, name)};
  },

  async venue(change, {id, twinId, name, venueChanges}) {
    const [venue] = await readVenues(change.db, [id]);
    const [twin] = await readVenues(change.db, compact([twinId]));
    const original = {...found(venue), ...omitBy(twin ?? {}, isNil)};
    const edited = checked(venueSchema, {...original, ...venueChanges, name});
    const toId = venueIdOf(edited);
    return {
      id: toId,
      stageMove: () => change.set('venue', toId, venueFieldsOf(edited)),
      stageMerge: () => stageVenueEdit(change, original, edited),
    };
  },
};

/** A name that nothing refers to any more is free to take. */
async function readHolder(
  {db}: Change,
  kind: NameKind,
  id: string,
): Promise<UsedName | undefined> {
  const uses = await db.query(sql`${recordsUsing(kind, id)} LIMIT 1`);
  return uses.length > 0 ? (await readUsedNames(db, kind, [id]))[0] : undefined;
}

function found<Row>(row: Row | undefined): Row {
  if (!row) {
    throw new Refusal('missing', 'That is no longer in your diary.');
  }
  return row;
}
