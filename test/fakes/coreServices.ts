import {randomUUID} from 'node:crypto';
import {momentOf} from '../../src/domain/dates';
import type {DatabaseFile} from '../../src/services/database';
import type {CoreServices} from '../../src/services/Services';
import {FakeClock, FakeLifecycle, FakeLinks, FakeNetwork} from './device';
import {FakeBilling} from './FakeBilling';
import {FakeCalendar} from './FakeCalendar';
import {FakeFilePicker} from './FakeFilePicker';
import {FakeReminderServices} from './FakeReminderServices';
import {FakeShell} from './FakeShell';
import {FakeTransferFiles} from './FakeTransferFiles';
import {FakePhotoFiles, FakePhotoPicker} from './photos';
import {MemoryServer} from './server/MemoryServer';
import {FakeSyncServices, type ServerAddress} from './sync';
import {FakeInbox, FakeTextRecognizer} from './tickets';

export const TODAY = '2027-01-07';

export interface FakeCoreServices<
  File extends DatabaseFile,
> extends CoreServices {
  billing: FakeBilling;
  calendar: FakeCalendar;
  clock: FakeClock;
  databaseFile: File;
  filePicker: FakeFilePicker;
  inbox: FakeInbox;
  lifecycle: FakeLifecycle;
  links: FakeLinks;
  network: FakeNetwork;
  photoFiles: FakePhotoFiles;
  photoPicker: FakePhotoPicker;
  reminders: FakeReminderServices;
  shell: FakeShell;
  sync: FakeSyncServices;
  textRecognizer: FakeTextRecognizer;
  transferFiles: FakeTransferFiles;
}

/** A British phone, online, at noon on `TODAY`. */
export function fakeCoreServices<File extends DatabaseFile>(
  databaseFile: File,
  server: ServerAddress = new MemoryServer(),
): FakeCoreServices<File> {
  const network = new FakeNetwork();
  const filePicker = new FakeFilePicker();
  const photoFiles = new FakePhotoFiles();
  return {
    about: {
      version: '1.2.3 (45)',
      otherApps: [],
      subscriptionsUrl: 'https://store.test/subscriptions',
    },
    billing: new FakeBilling(network),
    calendar: new FakeCalendar(),
    clock: new FakeClock(momentOf(TODAY, '12:00')),
    databaseFile,
    filePicker,
    inbox: new FakeInbox(),
    lifecycle: new FakeLifecycle(),
    links: new FakeLinks(),
    locale: {tag: 'en-GB', currency: 'GBP'},
    network,
    photoFiles,
    photoPicker: new FakePhotoPicker(),
    randomId: randomUUID,
    reminders: new FakeReminderServices(),
    shell: new FakeShell(),
    sync: new FakeSyncServices(server),
    textRecognizer: new FakeTextRecognizer(),
    transferFiles: new FakeTransferFiles(filePicker, photoFiles),
  };
}
