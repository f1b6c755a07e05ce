import sql from 'sql-template-tag';
import {
  concertDraft,
  type ConcertDraft,
  type SetlistSong,
} from '../src/domain/concert';
import {shiftDay} from '../src/domain/dates';
import {changeConcerts} from '../src/storage/concerts/changeConcerts';
import {readConcerts} from '../src/storage/concerts/readConcerts';
import {stageNewConcert} from '../src/storage/concerts/stageConcert';
import {Diary} from '../src/storage/Diary';
import {saveSettings} from '../src/storage/settings';
import {AndroidSqlite} from './fakes/AndroidSqlite';
import {fakeCoreServices} from './fakes/coreServices';
import type {ServerAddress} from './fakes/sync';

export {TODAY} from './fakes/coreServices';

export function aDraft(details: Partial<ConcertDraft> = {}) {
  return concertDraft({
    artist: 'Wolf Alice',
    date: '2026-11-22',
    familiarity: 'fan',
    ...details,
  });
}

export function songs(...titles: string[]): SetlistSong[] {
  return titles.map(title => ({title, isEncore: false, isCover: false}));
}

export function support(name: string, setlist: SetlistSong[] = []) {
  return {name, role: 'support' as const, setlist};
}

/** Shows by "Band 1", "Band 2" and so on, a day apart and oldest first. */
export function manyShows(count: number, firstDay = '2020-01-01') {
  return Array.from({length: count}, (_, index) => ({
    artist: `Band ${index + 1}`,
    date: shiftDay(firstDay, index),
  }));
}

/** Adds shows and gives their ids. */
export function addShows(diary: Diary, shows: Partial<ConcertDraft>[]) {
  return changeConcerts(diary, change =>
    shows.map(show => {
      const id = diary.services.randomId();
      stageNewConcert(change, id, aDraft(show), diary.services.clock.now());
      return id;
    }),
  );
}

/** Every saved show, oldest first. */
export async function allShows(diary: Diary) {
  const rows = await diary.db.query(
    sql`SELECT id FROM concerts ORDER BY sortKey`,
  );
  return readConcerts(
    diary,
    rows.map(row => row.id),
  );
}

export interface DiarySetup {
  shows?: Partial<ConcertDraft>[];
  tier?: 'free' | 'subscriber';
  /** Unless it is given one, each phone has a server to itself. */
  server?: ServerAddress;
}

/** A diary on a fake phone. It may hold more shows than its tier allows, as one does after a trial. */
export async function openDiary({
  shows = [],
  tier = 'subscriber',
  server,
}: DiarySetup = {}) {
  const services = fakeCoreServices(new AndroidSqlite(), server);
  const diary = await Diary.open(services);
  await saveSettings(diary, {isSubscriber: true});
  const ids = await addShows(diary, shows);

  services.billing.isSubscriber = tier === 'subscriber';
  await saveSettings(diary, {isSubscriber: tier === 'subscriber'});
  return {diary, services, ids};
}
