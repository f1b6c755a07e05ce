export const planTables: string[] = [
  `CREATE TABLE bucketItems (
    id TEXT PRIMARY KEY,
    kind TEXT NOT NULL,
    refId TEXT,
    label TEXT NOT NULL,
    labelKey TEXT NOT NULL,
    targetYear INTEGER,
    doneConcertId TEXT,
    createdAt TEXT
  ) WITHOUT ROWID`,
  `CREATE TABLE songWishes (
    id TEXT PRIMARY KEY,
    artistId TEXT NOT NULL,
    songId TEXT NOT NULL,
    title TEXT NOT NULL,
    doneConcertId TEXT,
    createdAt TEXT
  ) WITHOUT ROWID`,
  `CREATE TABLE matchResults (
    id TEXT PRIMARY KEY,
    pool TEXT NOT NULL,
    winnerId TEXT NOT NULL,
    loserId TEXT NOT NULL,
    playedAt TEXT NOT NULL
  ) WITHOUT ROWID`,
  `CREATE TABLE festivals (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    nameKey TEXT NOT NULL,
    startDate TEXT NOT NULL,
    endDate TEXT NOT NULL,
    venueId TEXT,
    priceMinor INTEGER,
    currency TEXT
  ) WITHOUT ROWID`,
  `CREATE TABLE festivalSets (
    id TEXT PRIMARY KEY,
    festivalId TEXT NOT NULL,
    artistId TEXT NOT NULL,
    stage TEXT,
    day TEXT,
    start TEXT,
    "end" TEXT,
    planned INTEGER NOT NULL
  ) WITHOUT ROWID`,
  `CREATE INDEX setsByFestival ON festivalSets (festivalId, day)`,
];
