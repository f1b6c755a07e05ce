import {minutesIntoNight} from '../../domain/dates';
import {concertIdOfSet, songIdOf} from '../../domain/ids';
import {matchKey} from '../../domain/names';
import {targetOfItem} from '../../domain/plans/targets';
import type {Projection} from './Projection';

export const bucketItemProjection: Projection<'bucketItem'> = {
  table: 'bucketItems',
  row: ({kind, refId, label, targetYear, doneConcertId, createdAt}) =>
    kind && label
      ? {
          kind,
          refId,
          label,
          labelKey: matchKey(label),
          ...targetOfItem(kind, label, refId),
          targetYear,
          doneConcertId,
          createdAt,
        }
      : null,
};

export const songWishProjection: Projection<'songWish'> = {
  table: 'songWishes',
  row: ({artistId, title, doneConcertId, createdAt}) =>
    artistId && title
      ? {
          artistId,
          songId: songIdOf(artistId, title),
          title,
          doneConcertId,
          createdAt,
        }
      : null,
};

export const matchResultProjection: Projection<'matchResult'> = {
  table: 'matchResults',
  row: ({pool, winnerId, loserId, playedAt}) =>
    pool && winnerId && loserId && playedAt
      ? {pool, winnerId, loserId, playedAt}
      : null,
};

export const festivalProjection: Projection<'festival'> = {
  table: 'festivals',
  row: ({name, startDate, endDate, venueId, priceMinor, currency, stages}) =>
    name && startDate && endDate
      ? {
          name,
          nameKey: matchKey(name),
          startDate,
          endDate,
          venueId,
          priceMinor,
          currency,
          stages: JSON.stringify(stages ?? []),
        }
      : null,
};

export const festivalSetProjection: Projection<'festivalSet'> = {
  table: 'festivalSets',
  row: (
    {festivalId, artistId, stage, day, start, end, planned, dropped, concertId},
    id,
  ) =>
    festivalId && artistId
      ? {
          festivalId,
          artistId,
          stage,
          day,
          start,
          end,
          startMinute: start && minutesIntoNight(start),
          planned: Boolean(planned),
          dropped: Boolean(dropped),
          concertId: concertId ?? concertIdOfSet(id),
        }
      : null,
};
