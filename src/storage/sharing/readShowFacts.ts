import sql, {type Sql} from 'sql-template-tag';
import type {ShowFacts} from '../../domain/sharing/facts';
import type {Fields} from '../../domain/records';
import type {Diary} from '../Diary';
import {attended} from '../sql';
import {keyIn} from '../stats/namesSql';

interface ShowRow extends Omit<
  ShowFacts,
  'otherActs' | 'companions' | 'price' | 'setlist'
> {
  otherActs: string | null;
  companions: string | null;
  fields: string;
}

const UNIT_SEPARATOR = '\u001f';

/** All that a card prints about one show, in one call. `whichId` is an expression that gives its id. */
export async function readShowFacts(
  diary: Diary,
  whichId: Sql,
): Promise<ShowFacts | null> {
  const today = diary.today();
  const [row] = await diary.db
    .query<ShowRow>(sql`SELECT show.id, type, date, doorsTime, familiarity, rating, fields,
      coalesce(artists.name, ${keyIn('show.artistId')}) AS artist, coalesce(festivals.name, venues.name) AS place, city,
      (SELECT group_concat(name, ${UNIT_SEPARATOR}) FROM (SELECT name FROM acts JOIN artists ON artists.id = acts.artistId
        WHERE concertId = show.id AND role <> 'main' ORDER BY position)) AS otherActs,
      (SELECT group_concat(name, ${UNIT_SEPARATOR}) FROM concertCompanions JOIN companions ON companions.id = companionId
        WHERE concertId = show.id) AS companions,
      CASE WHEN ${attended('show', today)} THEN
        (SELECT count(*) FROM concerts WHERE sortKey <= show.sortKey AND ${attended('concerts', today)}) END AS number
    FROM concerts AS show JOIN records ON records.id = show.id LEFT JOIN artists ON artists.id = show.artistId
    LEFT JOIN venues ON venues.id = show.venueId LEFT JOIN festivals ON festivals.id = show.festivalId
    WHERE show.id = (${whichId})`);
  if (!row) {
    return null;
  }
  const {fields, otherActs, companions, ...show} = row;
  const {artistId, setlist, priceMinor, currency}: Fields<'concert'> =
    JSON.parse(fields);
  return {
    ...show,
    otherActs: otherActs?.split(UNIT_SEPARATOR) ?? [],
    companions: companions?.split(UNIT_SEPARATOR) ?? [],
    price:
      typeof priceMinor === 'number' && currency
        ? {minor: priceMinor, currency}
        : null,
    setlist: (setlist ?? []).filter(song => song.artistId === artistId),
  };
}
