import {deepStrictEqual, ok, strictEqual} from 'node:assert';
import sql from 'sql-template-tag';
import {
  recordFromRow,
  type RecordRow,
} from '../../src/storage/records/readRecords';
import {readOtherVersions} from '../../src/storage/sync/otherVersions';
import {
  readRecentlyDeleted,
  restoreConcert,
} from '../../src/storage/sync/recentlyDeleted';
import {keepsakesOf, type Ledger} from './Ledger';
import type {SoakDevice} from './SoakDevice';
import {readShows} from './userActions';

async function contentsOf({diary, services}: SoakDevice): Promise<unknown> {
  const rows = await diary.db.query<RecordRow>(
    sql`SELECT * FROM recordsAndTombstones ORDER BY id`,
  );
  return {
    records: rows.map(recordFromRow),
    shows: await readShows(diary),
    photos: services.photoFiles.stored,
  };
}

export async function checkConverged(
  devices: SoakDevice[],
  witness: SoakDevice,
): Promise<void> {
  const expected = await contentsOf(witness);
  for (const device of devices) {
    const {state, waiting} = await device.sync.status();
    deepStrictEqual([state, waiting], ['idle', {records: 0, photos: 0}]);
    deepStrictEqual(await contentsOf(device), expected);
  }
}

/** Looks where a user would: in the diary, in Recently deleted, and among a show's other versions. */
export async function checkNothingLost(
  {diary, services}: SoakDevice,
  ledger: Ledger,
): Promise<void> {
  for (const {id} of await readRecentlyDeleted(diary)) {
    ok(ledger.everDeleted.has(id), `Nobody deleted show ${id}.`);
    await restoreConcert(diary, id);
  }

  const shows = new Map((await readShows(diary)).map(show => [show.id, show]));
  for (const [id, keepsakes] of ledger.keepsakes) {
    if (ledger.hasMonthPassed && ledger.everDeleted.has(id)) {
      continue;
    }
    const show = shows.get(id);
    ok(show, `Show ${id} was lost.`);
    const offered = (await readOtherVersions(diary, id)).flatMap(
      ({field, value}) =>
        field === 'moodNote' ? value : value.map(({title}) => title),
    );
    const found = [...keepsakesOf(show), ...offered];
    for (const keepsake of keepsakes) {
      ok(found.includes(keepsake), `Show ${id} lost ${keepsake}.`);
      strictEqual(
        services.photoFiles.stored.get(keepsake),
        ledger.photoBytes.get(keepsake),
      );
    }
  }
}
