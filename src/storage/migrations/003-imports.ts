// All of these belong to the device. None is synced.
export const importTables: string[] = [
  `CREATE TABLE imports (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    day TEXT NOT NULL,
    addedCount INTEGER NOT NULL,
    mergedCount INTEGER NOT NULL
  )`,
  // `merged` is null for a record that the import added, and otherwise its `MergedFields` as JSON.
  `CREATE TABLE importedRecords (
    importId TEXT NOT NULL REFERENCES imports ON DELETE CASCADE,
    id TEXT NOT NULL,
    kind TEXT NOT NULL,
    merged TEXT,
    PRIMARY KEY (importId, id)
  ) WITHOUT ROWID`,
  `CREATE TABLE reviewedEvents (
    eventKey TEXT PRIMARY KEY,
    importId TEXT REFERENCES imports ON DELETE CASCADE
  ) WITHOUT ROWID`,
  'CREATE TABLE textRecognitionConsent (givenOn TEXT NOT NULL)',
];
