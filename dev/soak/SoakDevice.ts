import {millisecondsInDay} from 'date-fns/constants';
import {SqliteOnDisk} from '../../bench/SqliteOnDisk';
import {Diary} from '../../src/storage/Diary';
import {saveSettings} from '../../src/storage/settings';
import {Sync} from '../../src/sync/Sync';
import {
  fakeCoreServices,
  type FakeCoreServices,
} from '../../test/fakes/coreServices';
import {FakeSyncServices, type ServerAddress} from '../../test/fakes/sync';
import type {Dice} from '../sample/Dice';

/** The app's own storage and sync code on a fake phone. */
export interface SoakDevice {
  diary: Diary;
  services: FakeCoreServices<SqliteOnDisk>;
  connection: FakeSyncServices;
  sync: Sync;
}

export async function openSoakDevice(
  server: ServerAddress,
  dice: Dice,
): Promise<SoakDevice> {
  const services = fakeCoreServices(new SqliteOnDisk(':memory:'));
  // Ids and tie-breaks decide merges, so they too must follow from the seed.
  services.randomId = () => dice.between(2 ** 40, 2 ** 48).toString(16);

  const diary = await Diary.open(services);
  await saveSettings(diary, {isSubscriber: true});
  const connection = new FakeSyncServices(server);
  return {diary, services, connection, sync: new Sync(diary, connection)};
}

export function moveClock({services: {clock}}: SoakDevice, days: number): void {
  clock.set(new Date(clock.now().getTime() + days * millisecondsInDay));
}

export function relaunch(device: SoakDevice): void {
  device.sync = new Sync(device.diary, device.connection);
}
