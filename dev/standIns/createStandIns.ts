import {countries} from 'countries-list';
import {isCountry} from '../../src/domain/countries';
import type {Locale} from '../../src/services/device';
import type {Services} from '../../src/services/Services';
import {
  FakeClock,
  FakeLifecycle,
  FakeLinks,
  FakeNetwork,
} from '../../test/fakes/device';
import {FakeBilling} from '../../test/fakes/FakeBilling';
import {browserDatabaseFile} from './browserDatabaseFile';
import {BrowserDateTimePicker} from './BrowserDateTimePicker';
import {browserFilePicker} from './browserFilePicker';
import {openBrowserPhotoFiles} from './browserPhotoFiles';
import {browserPhotoPicker} from './browserPhotoPicker';
import {OutlineMapView} from './OutlineMapView';

export interface StandIns extends Services {
  billing: FakeBilling;
  clock: FakeClock;
  lifecycle: FakeLifecycle;
  links: FakeLinks;
  network: FakeNetwork;
}

export async function createStandIns(): Promise<StandIns> {
  const network = new FakeNetwork();
  const links = new FakeLinks();
  links.openSystemSettings = async () =>
    window.alert('A phone would open its settings for Loud Years now.');

  return {
    billing: new FakeBilling(network),
    clock: new FakeClock(null),
    databaseFile: browserDatabaseFile,
    DateTimePicker: BrowserDateTimePicker,
    filePicker: browserFilePicker,
    lifecycle: new FakeLifecycle(),
    links,
    locale: browserLocale(),
    MapView: OutlineMapView,
    network,
    photoFiles: await openBrowserPhotoFiles(),
    photoPicker: browserPhotoPicker,
    randomId: () => crypto.randomUUID(),
  };
}

function browserLocale(): Locale {
  const tag = new Intl.DateTimeFormat().resolvedOptions().locale;
  const {region = ''} = new Intl.Locale(tag).maximize();
  const [currency = 'USD'] = isCountry(region)
    ? countries[region].currency
    : [];
  return {tag, currency};
}
