export const syncTables: string[] = [
  // Deleted records have a table of their own, so that no query of the diary can meet one.
  `CREATE TABLE tombstones (
    id TEXT NOT NULL PRIMARY KEY,
    kind TEXT NOT NULL,
    fields TEXT NOT NULL,
    stamps TEXT NOT NULL,
    keptSince INTEGER
  )`,
  `CREATE INDEX tombstonesWithValues ON tombstones (keptSince) WHERE keptSince IS NOT NULL`,
  `CREATE VIEW recordsAndTombstones AS
    SELECT id, kind, fields, stamps FROM records
    UNION ALL SELECT id, kind, fields, stamps FROM tombstones`,

  // One row while the device has a recovery code, and none otherwise.
  `CREATE TABLE syncLink (cursor TEXT NOT NULL, lastSyncedAt TEXT)`,
  // A revision is never used twice, so an edit made during a push outlives that push's acknowledgement.
  `CREATE TABLE outbox (revision INTEGER PRIMARY KEY AUTOINCREMENT, id TEXT NOT NULL UNIQUE)`,

  // Photos that a record names but the diary does not show: removed, or kept for a deleted show.
  `CREATE TABLE hiddenPhotos (
    concertId TEXT NOT NULL,
    id TEXT NOT NULL,
    isKept INTEGER NOT NULL,
    PRIMARY KEY (concertId, id)
  ) WITHOUT ROWID`,
  `CREATE INDEX hiddenPhotosById ON hiddenPhotos (id)`,
  `CREATE VIEW namedPhotos AS
    SELECT id, 1 AS isKept FROM photos UNION ALL SELECT id, isKept FROM hiddenPhotos`,
  // Photos last known to be on both this device and the server, or on neither.
  `CREATE TABLE settledPhotos (id TEXT PRIMARY KEY, isKept INTEGER NOT NULL) WITHOUT ROWID`,
];
