import {compact} from 'es-toolkit/array';
import type {Concert, SetlistSong} from '../../domain/concert';
import {
  attendanceOf,
  billOf,
  companionIdsOf,
  photosOf,
  songsOf,
} from '../../domain/concertFields';
import type {Day} from '../../domain/dates';
import {matchKeyInId} from '../../domain/ids';
import type {DiaryRecord, Fields} from '../../domain/records';
import {updatedAtOf} from '../../domain/stamps';
import {attendedAfter, statusOn} from '../../domain/status';
import {venueFromId} from '../../domain/venue';
import type {Diary} from '../Diary';
import {readRecords} from '../records/readRecords';
import {readLookupsFor, type Lookups} from './lookups';

export async function readConcert(
  diary: Diary,
  id: string,
): Promise<Concert | null> {
  const [concert] = await readConcerts(diary, [id]);
  return concert ?? null;
}

/** Whole shows, in the order asked for. An unknown id is left out. */
export async function readConcerts(
  diary: Diary,
  ids: string[],
  lookups?: Lookups,
): Promise<Concert[]> {
  const records = await readRecords(diary.db, ids);
  const found = await concertsFrom(diary, records, lookups);
  const concerts = new Map(found.map(concert => [concert.id, concert]));
  return compact(ids.map(id => concerts.get(id)));
}

/** The shows among these records, in their order. Their names and venues are looked up, unless they are given. */
export async function concertsFrom(
  diary: Diary,
  anyRecords: DiaryRecord[],
  lookups?: Lookups,
): Promise<Concert[]> {
  const records = anyRecords.filter(record => record.kind === 'concert');
  const shows = records.map(record => record.fields as Fields<'concert'>);
  const known = lookups ?? (await readLookupsFor(diary.db, shows));
  const today = diary.today();
  return compact(records.map(record => concertFrom(record, known, today)));
}

function concertFrom(
  record: DiaryRecord,
  {names, venues}: Lookups,
  today: Day,
): Concert | null {
  const fields = record.fields as Fields<'concert'>;
  const {type, artistId, date, familiarity, venueId = null} = fields;
  if (!type || !artistId || !date || !familiarity) {
    return null;
  }

  // A show can arrive before its artist. The key in the id stands in for the name, and leads back to the same id.
  const nameOf = (id: string): string => names.get(id) ?? matchKeyInId(id);
  const songs = songsOf(fields);
  const songsBy = (id: string): SetlistSong[] =>
    songs
      .filter(song => song.artistId === id)
      .map(({title, isEncore, isCover}) => ({title, isEncore, isCover}));
  const bill = billOf(fields);
  const companionIds = companionIdsOf(fields);
  const attendance = attendanceOf(fields);
  const updatedAt = updatedAtOf(record);

  return {
    id: record.id,
    type,
    artistId,
    artist: nameOf(artistId),
    setlist: songsBy(artistId),
    acts: bill.flatMap(act =>
      act.role === 'main'
        ? []
        : {
            name: nameOf(act.artistId),
            role: act.role,
            setlist: songsBy(act.artistId),
          },
    ),
    supportArtistIds: bill
      .filter(act => act.role === 'support')
      .map(act => act.artistId),
    venueId,
    venue:
      venueId === null ? null : (venues.get(venueId) ?? venueFromId(venueId)),
    festivalId: fields.festivalId ?? null,
    doorsTime: fields.doorsTime ?? null,
    setTime: fields.setTime ?? null,
    familiarity,
    rating: fields.rating ?? null,
    moodNote: fields.moodNote ?? null,
    priceMinor: fields.priceMinor ?? null,
    currency: fields.currency ?? null,
    companionIds,
    companions: companionIds.map(nameOf),
    photos: photosOf(fields),
    source: fields.source ?? 'manual',
    ...attendance,
    status: statusOn(today, attendedAfter(attendance)),
    createdAt: fields.createdAt ?? updatedAt,
    updatedAt,
  };
}
