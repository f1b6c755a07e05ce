import {version} from '../../package.json';
import {parseOtherApps} from '../../src/domain/otherApps';
import type {Locale} from '../../src/services/device';
import type {Services} from '../../src/services/Services';
import {
  FakeClock,
  FakeLifecycle,
  FakeLinks,
  FakeNetwork,
} from '../../test/fakes/device';
import {FakeBilling} from '../../test/fakes/FakeBilling';
import {FakeInbox} from '../../test/fakes/tickets';
import {browserCardServices} from './browserCardServices';
import {browserDatabaseFile} from './browserDatabaseFile';
import {BrowserDateTimePicker} from './BrowserDateTimePicker';
import {browserFilePicker} from './browserFilePicker';
import {BrowserPdfView} from './BrowserPdfView';
import {openBrowserPhotoFiles} from './browserPhotoFiles';
import {browserPhotoPicker} from './browserPhotoPicker';
import {browserReminderServices} from './browserReminderServices';
import {browserShell} from './browserShell';
import {browserSyncServices} from './browserSyncServices';
import {browserTextRecognizer} from './browserTextRecognizer';
import {BrowserTransferFiles} from './BrowserTransferFiles';
import {currencyOfLocale} from './currencyOfLocale';
import {OutlineMapView} from './OutlineMapView';
import {sampleCalendar} from './sampleCalendar';

export interface StandIns extends Services {
  billing: FakeBilling;
  clock: FakeClock;
  inbox: FakeInbox;
  lifecycle: FakeLifecycle;
  links: FakeLinks;
  network: FakeNetwork;
}

export async function createStandIns(): Promise<StandIns> {
  const network = new FakeNetwork();
  const links = new FakeLinks();
  links.openSystemSettings = async () =>
    window.alert('A phone would open its settings for Loud Years now.');

  const photoFiles = await openBrowserPhotoFiles();

  return {
    about: {
      version,
      otherApps: parseOtherApps(import.meta.env.VITE_OTHER_APPS),
      subscriptionsUrl: 'https://apps.apple.com/account/subscriptions',
    },
    billing: new FakeBilling(network),
    calendar: sampleCalendar,
    cards: browserCardServices,
    clock: new FakeClock(null),
    databaseFile: browserDatabaseFile,
    DateTimePicker: BrowserDateTimePicker,
    filePicker: browserFilePicker,
    inbox: new FakeInbox(),
    lifecycle: new FakeLifecycle(),
    links,
    locale: browserLocale(),
    MapView: OutlineMapView,
    network,
    PdfView: BrowserPdfView,
    photoFiles,
    photoPicker: browserPhotoPicker,
    randomId: () => crypto.randomUUID(),
    reminders: browserReminderServices,
    shell: browserShell,
    sync: browserSyncServices(network),
    textRecognizer: browserTextRecognizer,
    transferFiles: new BrowserTransferFiles(photoFiles),
  };
}

function browserLocale(): Locale {
  const tag = new Intl.DateTimeFormat().resolvedOptions().locale;
  return {tag, currency: currencyOfLocale(tag)};
}
