import {
  attendanceOf,
  billOf,
  companionIdsOf,
  photosOf,
  songsOf,
} from '../../domain/concertFields';
import {
  minutesIntoNight,
  monthOf,
  precisionOf,
  yearOf,
} from '../../domain/dates';
import {matchKeyInId, songIdOf, titleKeyInSongId} from '../../domain/ids';
import {matchKey} from '../../domain/names';
import type {Fields} from '../../domain/records';
import {attendedAfter} from '../../domain/status';
import type {TableRow} from '../sql';
import type {Projection, RowsByTable} from './Projection';

export const concertProjection: Projection<'concert'> = {
  table: 'concerts',
  row,
  otherRows,
};

function row(fields: Fields<'concert'>, id: string): TableRow | null {
  const {type, artistId, date, familiarity} = fields;
  if (!type || !artistId || !date || !familiarity) {
    return null;
  }
  return {
    type,
    artistId,
    familiarity,
    festivalId: fields.festivalId,
    doorsTime: fields.doorsTime,
    setTime: fields.setTime,
    rating: fields.rating,
    markedSeen: Boolean(fields.markedSeen),
    liveStatusOff: Boolean(fields.liveStatusOff),
    loggedAt: fields.createdAt,
    ...countedColumns(fields, id),
  };
}

/** What figures are counted from. */
function countedColumns(fields: Fields<'concert'>, id: string): TableRow {
  const {type, familiarity} = fields;
  const {date, attendedAfter: afterDay} = attendanceColumns(fields);
  return {
    venueId: fields.venueId,
    priceMinor: fields.priceMinor,
    currency: fields.currency,
    coverPhotoId: photosOf(fields)[0]?.id,
    liveSongCount: type === 'screening' ? 0 : (fields.setlist?.length ?? 0),
    month: monthOf(date),
    // In one column, so that one tally gives the shows of each type, familiarity and rating.
    traits: `[${type}][${familiarity}][${fields.rating ?? ''}]`,
    outing: outingOf(fields, id),
    sortKey: sortKeyOf(fields, id),
    date,
    attendedAfter: afterDay,
  };
}

// These rows repeat the show's date and `attendedAfter`, so that counting them needs no join.
function otherRows(fields: Fields<'concert'>, concertId: string): RowsByTable {
  const {date, attendedAfter: afterDay} = attendanceColumns(fields);
  // At a screening nobody is seen, and nothing is heard, live.
  const liveAfterDay = fields.type === 'screening' ? null : afterDay;
  const sortKey = sortKeyOf(fields, concertId);
  const counted = countedColumns(fields, concertId);

  const bill = billOf(fields);
  const companionIds = companionIdsOf(fields);
  const songs = songsOf(fields).map(({artistId, title, isEncore, isCover}) => ({
    id: songIdOf(artistId, title),
    artistId,
    title,
    isEncore,
    isCover,
  }));
  const namedIds = [
    ...bill.map(act => act.artistId),
    fields.venueId ?? '',
    ...companionIds,
  ];
  const words = [
    ...namedIds.map(matchKeyInId),
    ...songs.map(song => titleKeyInSongId(song.id)),
    matchKey(fields.moodNote ?? ''),
    yearOf(date),
  ];

  return {
    acts: bill.map(({artistId, role}, position) => ({
      concertId,
      artistId,
      role,
      position,
      sortKey,
      date,
      attendedAfter: liveAfterDay,
    })),
    songs: songs.map(({id, artistId}) => ({id, artistId})),
    setlistSongs: songs.map(({id, title, isEncore, isCover}, position) => ({
      concertId,
      position,
      songId: id,
      title,
      isEncore,
      isCover,
      date,
      attendedAfter: liveAfterDay,
    })),
    concertCompanions: companionIds.map(companionId => ({
      concertId,
      companionId,
      ...counted,
    })),
    photos: photosOf(fields).map(({id, cropJson}, orderIndex) => ({
      concertId,
      id,
      orderIndex,
      cropJson,
    })),
    concertWords: [
      {
        sortKey,
        concertId,
        festivalId: fields.festivalId,
        words: words.join('\n'),
      },
    ],
  };
}

function attendanceColumns(fields: Fields<'concert'>): {
  date: string;
  attendedAfter: string | null;
} {
  const attendance = attendanceOf(fields);
  return {date: attendance.date, attendedAfter: attendedAfter(attendance)};
}

/**
 * Shows of one day share this, so that a venue or a companion counts once for them all.
 * Two concerts known only as "2003" are taken to be two nights, and two festival sets to be one day.
 */
function outingOf({date, type}: Fields<'concert'>, id: string): string {
  return date && (precisionOf(date) === 'day' || type === 'festivalSet')
    ? date
    : `${date} ${id}`;
}

/** Orders shows by date, then by time of night. The id makes it unique, so a page can end anywhere. */
function sortKeyOf(
  {date, setTime, doorsTime}: Fields<'concert'>,
  id: string,
): string {
  const time = setTime ?? doorsTime;
  const minutes = time ? minutesIntoNight(time) : 0;
  return `${date} ${String(minutes).padStart(4, '0')} ${id}`;
}
