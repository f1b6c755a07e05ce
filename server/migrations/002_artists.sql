-- Up Migration

CREATE EXTENSION IF NOT EXISTS pg_trgm;
CREATE EXTENSION IF NOT EXISTS unaccent;

-- Immutable, so that the planner works out a search's key once and can use the prefix index.
CREATE FUNCTION artist_key(name text) RETURNS text
  LANGUAGE sql IMMUTABLE PARALLEL SAFE
  RETURN lower(unaccent(normalize(name, NFKC)));

-- One row for each name, since a diary tells artists apart by name alone.
CREATE TABLE artists (
  name_key text NOT NULL,
  id text NOT NULL,
  name text NOT NULL,
  image_url text,
  is_well_known boolean NOT NULL DEFAULT false
);
CREATE UNIQUE INDEX artists_by_prefix ON artists (name_key text_pattern_ops);
CREATE INDEX artists_by_spelling ON artists USING gin (name_key gin_trgm_ops);
CREATE INDEX well_known_artists ON artists (name_key) WHERE is_well_known;
