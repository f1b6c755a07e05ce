import {noop} from 'es-toolkit/function';
import {randomUUID} from 'expo-crypto';
import type {Services} from '../services/Services';
import {readAbout} from './about';
import {billing} from './billing';
import {calendar} from './calendar';
import {cardServices} from './cardServices';
import {filePicker} from './filePicker';
import {inbox} from './inbox';
import {installTextDecoder} from './installTextDecoder';
import {readLocale} from './locale';
import {createNetwork} from './network';
import {PhoneMapView} from './PhoneMapView';
import {PhonePdfView} from './PhonePdfView';
import {photoFiles} from './photoFiles';
import {photoPicker} from './photoPicker';
import {createReminderServices} from './reminderServices';
import {shell} from './shell';
import {sqliteFile} from './sqliteFile';
import {syncServices} from './syncServices';
import {createClock, lifecycle, links} from './system';
import {SystemDateTimePicker} from './SystemDateTimePicker';
import {createTextRecognizer} from './textRecognizer';
import {removeOldTransfers, transferFiles} from './transferFiles';

export function createPhoneServices(): Services {
  installTextDecoder();
  // The next launch tries again.
  removeOldTransfers().catch(noop);
  const locale = readLocale();
  return {
    billing,
    clock: createClock(),
    databaseFile: sqliteFile,
    filePicker,
    inbox,
    lifecycle,
    links,
    locale,
    network: createNetwork(),
    photoFiles,
    photoPicker,
    randomId: randomUUID,
    reminders: createReminderServices(),
    shell,
    sync: syncServices,
    transferFiles,

    // Getters, so that their libraries load when a screen first needs them, not at each launch and widget redraw.
    get about() {
      return readAbout();
    },
    get calendar() {
      return calendar;
    },
    get cards() {
      return cardServices;
    },
    get DateTimePicker() {
      return SystemDateTimePicker;
    },
    get MapView() {
      return PhoneMapView;
    },
    get PdfView() {
      return PhonePdfView;
    },
    get textRecognizer() {
      return createTextRecognizer(locale);
    },
  };
}
