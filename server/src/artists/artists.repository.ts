import {Inject, Injectable} from '@nestjs/common';
import {MAX_ARTIST_MATCHES, type ArtistMatch} from '../../../protocol/artists';
import {Database} from '../database';

export interface ListedArtist {
  name: string;
  id?: string | null;
  imageUrl?: string | null;
}

@Injectable()
export class ArtistsRepository {
  constructor(@Inject(Database) private readonly database: Database) {}

  /**
   * Names that start with the text, with or without "The", and well-known ones with any word that does.
   * The first two branches read only a page of the index, however many names share the prefix.
   */
  findByPrefix(text: string): Promise<ArtistMatch[]> {
    return this.database.query(
      `SELECT id, name, image_url AS "imageUrl" FROM (
         (SELECT * FROM artists WHERE starts_with(name_key, artist_key($1))
          ORDER BY name_key USING ~<~ LIMIT $2)
         UNION
         (SELECT * FROM artists WHERE starts_with(name_key, 'the ' || artist_key($1))
          ORDER BY name_key USING ~<~ LIMIT $2)
         UNION
         SELECT * FROM artists WHERE is_well_known AND strpos(' ' || name_key, (SELECT ' ' || artist_key($1))) > 0
       ) AS found
       ORDER BY name_key IN (artist_key($1), 'the ' || artist_key($1)) DESC, is_well_known DESC,
         starts_with(name_key, artist_key($1)) DESC, name_key
       LIMIT $2`,
      [text, MAX_ARTIST_MATCHES],
    );
  }

  findBySpelling(text: string): Promise<ArtistMatch[]> {
    return this.database.query(
      `SELECT id, name, image_url AS "imageUrl" FROM artists WHERE name_key % artist_key($1)
       ORDER BY similarity(name_key, artist_key($1)) + is_well_known::int * 0.2 DESC, name_key
       LIMIT $2`,
      [text, MAX_ARTIST_MATCHES],
    );
  }

  /** A name that is already listed keeps its spelling, and takes the id and picture given for it. */
  async put(artists: ListedArtist[]): Promise<void> {
    await this.database.query(
      `INSERT INTO artists (name_key, name, id, image_url)
       SELECT DISTINCT ON (name_key) name_key, name, coalesce(id, md5(name_key)), image_url
       FROM unnest($1::text[], $2::text[], $3::text[]) AS listed (name, id, image_url), artist_key(name) AS name_key
       ON CONFLICT (name_key) DO UPDATE SET
         id = coalesce(nullif(excluded.id, md5(excluded.name_key)), artists.id),
         image_url = coalesce(excluded.image_url, artists.image_url)`,
      [
        artists.map(({name}) => name),
        artists.map(({id}) => id),
        artists.map(({imageUrl}) => imageUrl),
      ],
    );
  }

  /** After a large load, searches are slow until the trigram index and the statistics catch up. */
  async tidy(): Promise<void> {
    await this.database.query(`VACUUM ANALYZE artists`);
  }
}
