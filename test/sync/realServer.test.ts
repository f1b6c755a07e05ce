import {queryOnce} from '../../dev/server/databases';
import {startScratchServer} from '../../dev/server/startScratchServer';
import {venueNamed} from '../../src/domain/venue';
import {syncAll, twoDevices} from '../devices';
import {songs} from '../diary';

const SHOW = {
  artist: 'Quartz Herons',
  venue: venueNamed('Lantern Cellar'),
  moodNote: 'Wept through the encore',
  companions: ['Marguerite'],
  setlist: songs('Undertow Waltz'),
};
const PHOTO = 'file:///pixels-of-the-stage';

let server;
let devices;
beforeAll(async () => {
  server = await startScratchServer();
  devices = await twoDevices([SHOW], {url: server.url, http: fetch});
  await devices.phone.addPhoto(devices.id, PHOTO);
  await syncAll(devices.phone, devices.tablet);
});
afterAll(() => server?.stop());

test('a show and its photo cross the real server', async () => {
  const {phone, tablet, id} = devices;

  expect(await tablet.show(id)).toEqual(await phone.show(id));
  expect(tablet.photoFiles()).toEqual([PHOTO]);
});

test('no name, note, id, code or photo bytes are in any of the server’s tables', async () => {
  const tables = await queryOnce(
    server.databaseUrl,
    `SELECT tablename FROM pg_tables WHERE schemaname = 'public'`,
  );
  const rows = {};
  for (const {tablename} of tables) {
    rows[tablename] = await queryOnce(
      server.databaseUrl,
      `SELECT * FROM ${tablename}`,
    );
  }
  const everything = Object.values(rows)
    .flat()
    .flatMap(Object.values)
    .join('\n');

  expect([rows.records.length, rows.media.length]).toEqual([4, 1]);
  expect(everything).not.toMatch(
    /quartz|lantern|encore|marguerite|undertow|pixels|2026-11-22/i,
  );
  expect(everything).not.toContain(devices.id);
  expect(everything).not.toContain(await devices.phone.sync.recoveryCode());
});
