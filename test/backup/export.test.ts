import {unzipSync} from 'fflate';
import {venueNamed} from '../../src/domain/venue';
import {exportDiary} from '../../src/storage/backup/exportDiary';
import {recordMatch} from '../../src/storage/plans/matches';
import {readSettings} from '../../src/storage/settings';
import {exported, exportedJson, openDiaryWithPhoto, PHOTO} from '../backups';
import {openDiary, songs, support} from '../diary';
import {addFestival, addGoal, aSet, FRIDAY, SUNDAY} from '../plans';

test('the JSON lists a show with its venue, songs and companions', async () => {
  const venue = venueNamed('Troxy', {
    city: 'London',
    country: 'GB',
    capacity: 3100,
  });
  const phone = await openDiary({
    shows: [
      {
        venue,
        setlist: songs('Bros'),
        companions: ['Ana'],
        acts: [support('Sorry')],
        rating: 5,
      },
    ],
  });
  const now = phone.services.clock.now().toISOString();

  const json = await exportedJson(phone);

  expect(json).toMatchObject({
    format: 'loud-years-backup',
    version: 1,
    concerts: [
      {
        id: phone.ids[0],
        artistId: 'artist:wolf alice',
        supportArtistIds: ['artist:sorry'],
        venueId: json.venues[0].id,
        festivalId: null,
        date: '2026-11-22',
        doorsTime: null,
        setTime: null,
        type: 'concert',
        familiarity: 'fan',
        rating: 5,
        moodNote: null,
        priceMinor: null,
        currency: null,
        companionIds: ['companion:ana'],
        source: 'manual',
        status: 'attended',
        createdAt: now,
        updatedAt: now,
      },
    ],
    venues: [
      {
        name: 'Troxy',
        city: 'London',
        country: 'GB',
        lat: null,
        lng: null,
        capacity: 3100,
        tier: 'hall',
      },
    ],
    setlistSongs: [
      {
        concertId: phone.ids[0],
        songId: json.songs[0].id,
        position: 0,
        isEncore: false,
        isCover: false,
      },
    ],
    songs: [{title: 'Bros', artistId: 'artist:wolf alice'}],
    companions: [{id: 'companion:ana', name: 'Ana'}],
    settings: {
      syncEnabled: false,
      currency: 'GBP',
      notifyAnniversaries: true,
      isSubscriber: true,
      trialEndsAt: null,
    },
  });
});

test('the JSON says when a support act graduated', async () => {
  const phone = await openDiary({
    shows: [
      {date: '2019-03-01', acts: [support('Sorry')]},
      {
        date: '2026-03-01',
        artist: 'Sorry',
        venue: venueNamed('The O2', {capacity: 20_000}),
      },
    ],
  });

  expect((await exportedJson(phone)).artists[0]).toEqual({
    id: 'artist:sorry',
    name: 'Sorry',
    externalId: null,
    imageUrl: null,
    firstSeenAsSupport: '2019-03-01',
    headlinedLargeAt: '2026-03-01',
  });
});

test('the JSON lists plans with their ratings', async () => {
  const phone = await openDiary();
  const winnerId = await addGoal(phone.diary, 'Björk', {targetYear: 2028});
  const loserId = await addGoal(phone.diary, 'Pulp');
  await recordMatch(phone.diary, 'bucket', {winnerId, loserId});
  const {festivalId} = await addFestival(phone.diary, [
    aSet('Squid', '19:00-20:00'),
  ]);

  expect(await exportedJson(phone)).toMatchObject({
    bucketItems: [
      {
        id: winnerId,
        kind: 'artist',
        refId: 'artist:bjork',
        label: 'Björk',
        targetYear: 2028,
        done: false,
        doneConcertId: null,
        elo: 1016,
      },
      {elo: 984},
    ],
    battleEntries: [
      {pool: 'bucket', refId: winnerId, elo: 1016, matches: 1},
      {refId: loserId},
    ],
    festivals: [
      {
        id: festivalId,
        name: 'Green Man',
        startDate: FRIDAY,
        endDate: SUNDAY,
        venueId: null,
      },
    ],
    festivalSets: [
      {
        festivalId,
        artistId: 'artist:squid',
        stage: 'Mountain',
        day: FRIDAY,
        start: '19:00',
        end: '20:00',
        planned: false,
        concertId: null,
      },
    ],
  });
});

test('a zip holds each photo under the name that its JSON gives', async () => {
  const files = unzipSync(await exported(await openDiaryWithPhoto(), 'zip'));

  const [{localUri}] = JSON.parse(
    String(Buffer.from(files['diary.json'])),
  ).photos;
  expect(String(Buffer.from(files[localUri]))).toBe(PHOTO);
});

test('a zip counts the photos that it had to leave out', async () => {
  const {diary, services} = await openDiaryWithPhoto();
  await services.photoFiles.removeAll();

  expect(
    await exportDiary(diary, services.transferFiles, {format: 'zip'}),
  ).toEqual({outcome: 'shared', missingPhotoCount: 1});
});

test.each([
  ['a spreadsheet', 'csv', 'shared'],
  ['a file that was not saved anywhere', 'zip', 'cancelled'],
])('%s does not count as a backup', async (_, format, outcome) => {
  const phone = await openDiary({shows: [{}]});
  phone.services.transferFiles.nextOutcome = outcome;

  await exported(phone, format);

  expect((await readSettings(phone.diary)).lastBackupAt).toBeNull();
});

test('a cancelled export shares nothing', async () => {
  const {diary, services} = await openDiary({shows: [{}]});
  const work = new AbortController();

  await expect(
    exportDiary(diary, services.transferFiles, {
      format: 'json',
      signal: work.signal,
      onProgress: () => work.abort(),
    }),
  ).rejects.toMatchObject({code: 'cancelled'});

  expect(services.transferFiles.lastShared).toBeNull();
});
