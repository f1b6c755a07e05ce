// Tables refer to other records without foreign keys, because a show can arrive before its artist.
export const diaryTables: string[] = [
  `CREATE TABLE records (
    id TEXT NOT NULL PRIMARY KEY,
    kind TEXT NOT NULL,
    fields TEXT NOT NULL,
    stamps TEXT NOT NULL
  )`,
  `CREATE TABLE settings (name TEXT PRIMARY KEY, value TEXT NOT NULL) WITHOUT ROWID`,
  `CREATE TABLE loosePhotos (id TEXT PRIMARY KEY) WITHOUT ROWID`,
  `CREATE TABLE namesKeptApart (pairId TEXT PRIMARY KEY) WITHOUT ROWID`,

  `CREATE TABLE artists (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    nameKey TEXT NOT NULL,
    externalId TEXT,
    imageUrl TEXT,
    markedGraduated INTEGER NOT NULL
  ) WITHOUT ROWID`,
  `CREATE TABLE venues (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    nameKey TEXT NOT NULL,
    city TEXT,
    cityKey TEXT,
    country TEXT,
    lat REAL,
    lng REAL,
    capacity INTEGER,
    pickedTier TEXT,
    tier TEXT NOT NULL
  ) WITHOUT ROWID`,
  `CREATE INDEX venuesByCity ON venues (cityKey, country)`,
  `CREATE TABLE companions (id TEXT PRIMARY KEY, name TEXT NOT NULL, nameKey TEXT NOT NULL) WITHOUT ROWID`,
  `CREATE TABLE songs (id TEXT PRIMARY KEY, artistId TEXT NOT NULL) WITHOUT ROWID`,
  `CREATE INDEX songsByArtist ON songs (artistId)`,

  `CREATE TABLE concerts (
    id TEXT NOT NULL PRIMARY KEY,
    type TEXT NOT NULL,
    artistId TEXT NOT NULL,
    venueId TEXT,
    festivalId TEXT,
    date TEXT NOT NULL,
    doorsTime TEXT,
    setTime TEXT,
    familiarity TEXT NOT NULL,
    rating INTEGER,
    priceMinor INTEGER,
    currency TEXT,
    markedSeen INTEGER NOT NULL,
    liveStatusOff INTEGER NOT NULL,
    loggedAt TEXT,
    coverPhotoId TEXT,
    liveSongCount INTEGER NOT NULL,
    month TEXT NOT NULL,
    traits TEXT NOT NULL,
    outing TEXT NOT NULL,
    attendedAfter TEXT,
    sortKey TEXT NOT NULL
  )`,
  `CREATE INDEX concertsInOrder ON concerts (sortKey, attendedAfter)`,
  `CREATE INDEX concertsByVenue ON concerts (venueId, sortKey, attendedAfter, outing)`,
  `CREATE INDEX concertsByAnniversary ON concerts (substr(date, 6))`,
  `CREATE INDEX concertsByFestival ON concerts (festivalId) WHERE festivalId IS NOT NULL`,

  `CREATE TABLE acts (
    concertId TEXT NOT NULL REFERENCES concerts ON DELETE CASCADE,
    artistId TEXT NOT NULL,
    role TEXT NOT NULL,
    position INTEGER NOT NULL,
    date TEXT NOT NULL,
    attendedAfter TEXT,
    sortKey TEXT NOT NULL,
    PRIMARY KEY (concertId, artistId)
  ) WITHOUT ROWID`,
  `CREATE INDEX actsByArtist ON acts (artistId, sortKey, attendedAfter, date, role)`,
  `CREATE TABLE setlistSongs (
    concertId TEXT NOT NULL REFERENCES concerts ON DELETE CASCADE,
    position INTEGER NOT NULL,
    songId TEXT NOT NULL,
    title TEXT NOT NULL,
    isEncore INTEGER NOT NULL,
    isCover INTEGER NOT NULL,
    date TEXT NOT NULL,
    attendedAfter TEXT,
    PRIMARY KEY (concertId, position)
  ) WITHOUT ROWID`,
  `CREATE INDEX setlistSongsBySong ON setlistSongs (songId, date, attendedAfter)`,
  // A partner can be on thousands of shows. Their rows lie together, and repeat all that a figure is counted from.
  `CREATE TABLE concertCompanions (
    concertId TEXT NOT NULL REFERENCES concerts ON DELETE CASCADE,
    companionId TEXT NOT NULL,
    venueId TEXT,
    priceMinor INTEGER,
    currency TEXT,
    coverPhotoId TEXT,
    liveSongCount INTEGER NOT NULL,
    month TEXT NOT NULL,
    traits TEXT NOT NULL,
    outing TEXT NOT NULL,
    sortKey TEXT NOT NULL,
    date TEXT NOT NULL,
    attendedAfter TEXT,
    PRIMARY KEY (companionId, outing, concertId),
    UNIQUE (concertId, companionId)
  ) WITHOUT ROWID`,
  `CREATE TABLE photos (
    concertId TEXT NOT NULL REFERENCES concerts ON DELETE CASCADE,
    id TEXT NOT NULL,
    orderIndex INTEGER NOT NULL,
    cropJson TEXT,
    PRIMARY KEY (concertId, id)
  ) WITHOUT ROWID`,
  `CREATE INDEX photosById ON photos (id)`,
  // Stored in the Diary's order, so that a search reads straight through it.
  `CREATE TABLE concertWords (
    sortKey TEXT PRIMARY KEY,
    concertId TEXT NOT NULL UNIQUE REFERENCES concerts ON DELETE CASCADE,
    festivalId TEXT,
    words TEXT NOT NULL
  ) WITHOUT ROWID`,
];
