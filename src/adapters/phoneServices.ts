import {randomUUID} from 'expo-crypto';
import type {Services} from '../services/Services';
import {calendar} from './calendar';
import {cardServices} from './cardServices';
import {filePicker} from './filePicker';
import {inbox} from './inbox';
import {installTextDecoder} from './installTextDecoder';
import {readLocale} from './locale';
import {createNetwork} from './network';
import {noStoreBilling} from './noStoreBilling';
import {PhoneMapView} from './PhoneMapView';
import {PhonePdfView} from './PhonePdfView';
import {photoFiles} from './photoFiles';
import {photoPicker} from './photoPicker';
import {createReminderServices} from './reminderServices';
import {sqliteFile} from './sqliteFile';
import {createClock, lifecycle, links} from './system';
import {SystemDateTimePicker} from './SystemDateTimePicker';
import {createTextRecognizer} from './textRecognizer';

export function createPhoneServices(): Services {
  installTextDecoder();
  const locale = readLocale();
  return {
    billing: noStoreBilling,
    calendar,
    cards: cardServices,
    clock: createClock(),
    databaseFile: sqliteFile,
    DateTimePicker: SystemDateTimePicker,
    filePicker,
    inbox,
    lifecycle,
    links,
    locale,
    MapView: PhoneMapView,
    network: createNetwork(),
    PdfView: PhonePdfView,
    photoFiles,
    photoPicker,
    randomId: randomUUID,
    reminders: createReminderServices(),
    textRecognizer: createTextRecognizer(locale),
  };
}
