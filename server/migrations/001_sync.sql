-- Up Migration

CREATE TABLE identities (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  join_secret_hash bytea NOT NULL UNIQUE,
  -- The newest record's number. A sequence would let a pull skip a slow commit for good.
  position bigint NOT NULL DEFAULT 0,
  mark text,
  used_bytes bigint NOT NULL DEFAULT 0,
  created_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE devices (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  identity_id uuid NOT NULL REFERENCES identities ON DELETE CASCADE,
  token_hash bytea NOT NULL UNIQUE,
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX devices_by_identity ON devices (identity_id);

CREATE TABLE records (
  identity_id uuid NOT NULL REFERENCES identities ON DELETE CASCADE,
  key text COLLATE "C" NOT NULL,
  position bigint NOT NULL,
  sealed bytea NOT NULL,
  PRIMARY KEY (identity_id, key)
);
CREATE INDEX records_in_order ON records (identity_id, position);

-- One for each accepted push. A cursor with any other mark was issued before the database was restored.
CREATE TABLE marks (
  identity_id uuid NOT NULL REFERENCES identities ON DELETE CASCADE,
  mark text COLLATE "C" NOT NULL,
  PRIMARY KEY (identity_id, mark)
);

CREATE TABLE media (
  identity_id uuid NOT NULL REFERENCES identities ON DELETE CASCADE,
  key text COLLATE "C" NOT NULL,
  sealed bytea NOT NULL,
  PRIMARY KEY (identity_id, key)
);

-- Sealed bytes do not compress, so PostgreSQL need not try.
ALTER TABLE records ALTER sealed SET STORAGE EXTERNAL;
ALTER TABLE media ALTER sealed SET STORAGE EXTERNAL;
