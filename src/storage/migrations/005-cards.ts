// The photo that each card shows. It belongs to the device and is not synced.
export const cardTables: string[] = [
  // A null `photoId` is a choice of no photo. A show's own photo keeps its crop with the show.
  `CREATE TABLE cardPhotos (
    slot TEXT PRIMARY KEY,
    concertId TEXT,
    photoId TEXT,
    isFromPhone INTEGER NOT NULL,
    cropJson TEXT
  ) WITHOUT ROWID`,
  `CREATE INDEX photographedConcerts ON concerts (sortKey) WHERE coverPhotoId IS NOT NULL`,
  `CREATE VIEW pickedCardPhotos AS
    SELECT photoId AS id, (concertId IS NULL OR concertId IN (SELECT id FROM concerts)) AS isKept
    FROM cardPhotos WHERE isFromPhone`,
];
