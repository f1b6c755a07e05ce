/** How the rows of a table count towards one kind of tally. `subject` and `amount` name columns. */
interface Tally {
  kind: string;
  subject: string;
  amount?: string;
  isOnceADay?: boolean;
}

const IS_ATTENDED = 'attendedAfter < (SELECT day FROM tallyDay)';

// Running counts of the shows attended by `tallyDay`, so that all-time figures need not read every show.
export const tallyTables: string[] = [
  `CREATE TABLE tallies (
    kind TEXT NOT NULL,
    subjectId TEXT NOT NULL,
    count INTEGER NOT NULL,
    amount INTEGER NOT NULL,
    PRIMARY KEY (kind, subjectId)
  ) WITHOUT ROWID`,
  // One row, or none before the first count.
  `CREATE TABLE tallyDay (day TEXT NOT NULL)`,
  `CREATE INDEX concertsByOuting ON concerts (outing, venueId, attendedAfter)`,

  ...triggersOn('concerts', [
    {kind: 'showsAtVenue', subject: 'venueId'},
    {kind: 'daysAtVenue', subject: 'venueId', isOnceADay: true},
    {kind: 'showsInMonth', subject: 'month'},
    {kind: 'showsWithTraits', subject: 'traits', amount: 'liveSongCount'},
    {kind: 'tickets', subject: 'currency', amount: 'priceMinor'},
  ]),
  ...triggersOn('acts', [{kind: 'sightings', subject: 'artistId'}]),
  ...triggersOn('setlistSongs', [{kind: 'playings', subject: 'songId'}]),
  ...triggersOn('concertCompanions', [
    {kind: 'daysTogether', subject: 'companionId', isOnceADay: true},
  ]),
];

/** A show's rows are only ever inserted and deleted, so there is none for an update. */
function triggersOn(table: string, tallies: Tally[]): string[] {
  return [
    `CREATE TRIGGER ${table}Added BEFORE INSERT ON ${table} ${adjust(table, tallies, 'NEW', '+')}`,
    `CREATE TRIGGER ${table}Removed AFTER DELETE ON ${table} ${adjust(table, tallies, 'OLD', '-')}`,
  ];
}

function adjust(
  table: string,
  tallies: Tally[],
  row: 'NEW' | 'OLD',
  sign: '+' | '-',
): string {
  const shares = tallies.map(({kind, subject, amount, isOnceADay}) => {
    const isAloneOnItsDay = `NOT EXISTS (SELECT 1 FROM ${table}
      WHERE ${subject} = ${row}.${subject} AND outing = ${row}.outing AND ${IS_ATTENDED})`;
    return `('${kind}', ${row}.${subject}, ${isOnceADay ? isAloneOnItsDay : 1}, ${amount ? `${row}.${amount}` : 0})`;
  });
  // IGNORE passes over a share that holds a null, such as that of a show with no venue.
  return `WHEN ${row}.${IS_ATTENDED} BEGIN
    INSERT OR IGNORE INTO tallies VALUES ${shares.join()} ON CONFLICT (kind, subjectId)
      DO UPDATE SET count = count ${sign} excluded.count, amount = amount ${sign} excluded.amount;
  END`;
}
