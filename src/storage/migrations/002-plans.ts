export const planTables: string[] = [
  `CREATE TABLE bucketItems (
    id TEXT PRIMARY KEY,
    kind TEXT NOT NULL,
    refId TEXT,
    label TEXT NOT NULL,
    labelKey TEXT NOT NULL,
    targetKey TEXT NOT NULL,
    cityKey TEXT NOT NULL,
    targetYear INTEGER,
    doneConcertId TEXT,
    createdAt TEXT
  ) WITHOUT ROWID`,
  `CREATE INDEX bucketItemsByTarget ON bucketItems (targetKey)`,
  `CREATE INDEX bucketItemsByConcert ON bucketItems (doneConcertId)`,
  `CREATE TABLE songWishes (
    id TEXT PRIMARY KEY,
    artistId TEXT NOT NULL,
    songId TEXT NOT NULL,
    title TEXT NOT NULL,
    doneConcertId TEXT,
    createdAt TEXT
  ) WITHOUT ROWID`,
  `CREATE INDEX songWishesBySong ON songWishes (songId)`,
  `CREATE INDEX songWishesByConcert ON songWishes (doneConcertId)`,
  // Everything that a show can tick.
  `CREATE VIEW goals AS
    SELECT id, 'bucketItem' AS kind, label, targetKey, cityKey, doneConcertId, createdAt FROM bucketItems
    UNION ALL
    SELECT id, 'songWish', title, songId, CAST('' AS TEXT), doneConcertId, createdAt FROM songWishes`,
  // This device's own list of the ticks that it has yet to celebrate.
  `CREATE TABLE freshTicks (id TEXT PRIMARY KEY) WITHOUT ROWID`,

  `CREATE TABLE matchResults (
    id TEXT PRIMARY KEY,
    pool TEXT NOT NULL,
    winnerId TEXT NOT NULL,
    loserId TEXT NOT NULL,
    playedAt TEXT NOT NULL
  ) WITHOUT ROWID`,
  `CREATE INDEX matchesInOrder ON matchResults (pool, playedAt)`,

  `CREATE TABLE festivals (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    nameKey TEXT NOT NULL,
    startDate TEXT NOT NULL,
    endDate TEXT NOT NULL,
    venueId TEXT,
    priceMinor INTEGER,
    currency TEXT,
    stages TEXT NOT NULL
  ) WITHOUT ROWID`,
  `CREATE TABLE festivalSets (
    id TEXT PRIMARY KEY,
    festivalId TEXT NOT NULL,
    artistId TEXT NOT NULL,
    stage TEXT,
    day TEXT,
    start TEXT,
    "end" TEXT,
    startMinute INTEGER,
    planned INTEGER NOT NULL,
    dropped INTEGER NOT NULL,
    concertId TEXT NOT NULL
  ) WITHOUT ROWID`,
  `CREATE INDEX setsByFestival ON festivalSets (festivalId, day, stage, startMinute)`,
  `CREATE INDEX plannedSets ON festivalSets (festivalId, planned, dropped) WHERE planned = 1`,
];
