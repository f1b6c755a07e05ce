import type {ConcertDraft} from '../src/domain/concert';
import {readConcert} from '../src/storage/concerts/readConcerts';
import {saveConcert} from '../src/storage/concerts/saveConcert';
import {storePhoto} from '../src/storage/photos';
import {readOtherVersions} from '../src/storage/sync/otherVersions';
import {Sync} from '../src/sync/Sync';
import {allShows, openDiary, type DiarySetup} from './diary';
import {MemoryServer} from './fakes/server/MemoryServer';
import {FakeSyncServices, type ServerAddress} from './fakes/sync';

/** A phone that can reach `server`, with sync not yet switched on. */
export async function openDevice(
  server: ServerAddress,
  setup: DiarySetup = {},
) {
  const {diary, services, ids} = await openDiary(setup);
  const connection = new FakeSyncServices(server);
  const show = (id: string) => readConcert(diary, id);

  const edit = async (id: string, changes: Partial<ConcertDraft>) => {
    const original = await show(id);
    await saveConcert(diary, {id, original, draft: {...original, ...changes}});
  };

  return {
    diary,
    services,
    ids,
    connection,
    sync: new Sync(diary, connection),
    show,
    edit,
    artists: async () =>
      (await allShows(diary)).map(({artist}) => artist).sort(),
    photoFiles: () => [...services.photoFiles.stored.values()].sort(),
    versions: async (id: string) =>
      (await readOtherVersions(diary, id)).map(({value}) => value),

    async addPhoto(id: string, uri: string) {
      await edit(id, {
        photos: [...(await show(id)).photos, await storePhoto(diary, uri)],
      });
    },

    passDays(days: number) {
      services.clock.set(
        new Date(services.clock.now().getTime() + days * 86_400_000),
      );
    },
  };
}

type Device = Awaited<ReturnType<typeof openDevice>>;

/** Syncs each in turn, twice over, so that all have everything. */
export async function syncAll(...devices: Device[]) {
  for (const {sync} of [...devices, ...devices]) {
    await sync.syncNow();
    expect((await sync.status()).problem).toBeNull();
  }
}

/** A phone and a tablet that share a diary. The tablet's clock is a day ahead, so its edits are the later ones. */
export async function twoDevices(
  shows: DiarySetup['shows'] = [{}],
  server = new MemoryServer(),
) {
  const phone = await openDevice(server, {shows});
  const tablet = await openDevice(server);
  tablet.passDays(1);
  await phone.sync.switchOn();
  await tablet.sync.join(await phone.sync.recoveryCode());
  await syncAll(phone, tablet);

  const stored = () => [...server.identities.values()][0];
  return {server, stored, phone, tablet, id: phone.ids[0]};
}
