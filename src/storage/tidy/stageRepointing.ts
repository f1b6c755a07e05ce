import type {Fields, RecordKind} from '../../domain/records';
import {
  repointArtist,
  repointCompanion,
  retitleSong,
} from '../../domain/repoint';
import type {NameKind} from '../../domain/scope';
import type {Change} from '../records/Change';
import {recordsUsing} from './usesSql';

interface NewName {
  id: string;
  name: string;
}

interface Repointing {
  show(fields: Fields<'concert'>): Fields<'concert'>;
  plans: {[Kind in RecordKind]?: Fields<Kind>};
}

const REPOINTINGS: Record<
  NameKind,
  (fromId: string, to: NewName) => Repointing
> = {
  artist: (fromId, {id, name}) => ({
    show: fields => repointArtist(fields, fromId, id),
    plans: {
      festivalSet: {artistId: id},
      songWish: {artistId: id},
      bucketItem: {refId: id, label: name},
    },
  }),
  venue: (_, {id, name}) => ({
    show: () => ({venueId: id}),
    plans: {festival: {venueId: id}, bucketItem: {refId: id, label: name}},
  }),
  song: (fromId, {name}) => ({
    show: fields => retitleSong(fields, fromId, name),
    plans: {songWish: {title: name}},
  }),
  companion: (fromId, {id}) => ({
    show: () => repointCompanion(fromId, id),
    plans: {},
  }),
};

/** Points every show and plan that holds one name at another. */
export async function stageRepointing(
  change: Change,
  kind: NameKind,
  fromId: string,
  to: NewName,
): Promise<void> {
  const {show, plans} = REPOINTINGS[kind](fromId, to);
  const records = await change.db.query<{kind: RecordKind; id: string}>(
    recordsUsing(kind, fromId),
  );

  const shows = await change.read(
    'concert',
    records.map(record => record.id),
  );
  shows.forEach((fields, id) => change.set('concert', id, show(fields)));
  for (const record of records) {
    const fields = plans[record.kind];
    if (fields) {
      change.set(record.kind, record.id, fields);
    }
  }
}
