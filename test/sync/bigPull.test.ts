import {MAX_PAGE_RECORDS} from '../../protocol/limits';
import {readRecords} from '../../src/storage/records/readRecords';
import {openDevice} from '../devices';
import {manyShows} from '../diary';
import {MemoryServer} from '../fakes/server/MemoryServer';
import {offline} from '../fakes/sync';

/** With their artists, they fill three pages. */
const SHOW_COUNT = 1.5 * MAX_PAGE_RECORDS;

/** The tablet has joined, and has yet to pull. */
async function joinBigDiary() {
  const server = new MemoryServer();
  const phone = await openDevice(server, {shows: manyShows(SHOW_COUNT)});
  await phone.sync.switchOn();
  await phone.sync.syncNow();
  const tablet = await openDevice(server);
  await tablet.sync.join(await phone.sync.recoveryCode());
  const onThirdPage = interference =>
    tablet.connection.once('GET /sync/pull', interference, 2);
  return {phone, tablet, onThirdPage};
}

test('a pull that is cut off keeps the pages that it had yet to store', async () => {
  const {tablet, onThirdPage} = await joinBigDiary();
  onThirdPage(offline);
  await tablet.sync.syncNow();
  tablet.connection.routes = [];

  await tablet.sync.syncNow();

  expect(tablet.connection.routes).toEqual(['GET /sync/pull']);
  expect(await tablet.artists()).toHaveLength(SHOW_COUNT);
});

test('pages that could not be stored together are all pulled again', async () => {
  const {tablet, onThirdPage} = await joinBigDiary();
  onThirdPage(deliver => {
    tablet.services.databaseFile.failOn = /INTO concerts/;
    return deliver();
  });
  await tablet.sync.syncNow();
  tablet.services.databaseFile.failOn = null;

  await tablet.sync.syncNow();

  expect(await tablet.artists()).toHaveLength(SHOW_COUNT);
});

test('a show that is edited during the pull arrives as edited', async () => {
  const {phone, tablet, onThirdPage} = await joinBigDiary();
  const onSecondPage = phone.ids[SHOW_COUNT / 2];
  onThirdPage(async deliver => {
    await phone.edit(onSecondPage, {moodNote: 'Loud'});
    await phone.sync.syncNow();
    return deliver();
  });

  await tablet.sync.syncNow();

  expect(await readRecords(tablet.diary.db, [onSecondPage])).toEqual(
    await readRecords(phone.diary.db, [onSecondPage]),
  );
});

test('the first page is shown at once, and the second waits for more', async () => {
  const {tablet, onThirdPage} = await joinBigDiary();
  let shownMidway;
  onThirdPage(async deliver => {
    shownMidway = await tablet.artists();
    return deliver();
  });

  await tablet.sync.syncNow();

  const onFirstPage = manyShows(MAX_PAGE_RECORDS / 2).map(show => show.artist);
  expect(shownMidway).toEqual(onFirstPage.sort());
});

test('pages that were dropped by switching sync off are pulled again', async () => {
  const {tablet, onThirdPage} = await joinBigDiary();
  onThirdPage((...request) => {
    tablet.sync.switchOff();
    return offline(...request);
  });
  await tablet.sync.syncNow();

  await tablet.sync.switchOn();
  await tablet.sync.syncNow();

  expect(await tablet.artists()).toHaveLength(SHOW_COUNT);
});
