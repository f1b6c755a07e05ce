import {randomUUID} from 'expo-crypto';
import type {Services} from '../services/Services';
import {filePicker} from './filePicker';
import {readLocale} from './locale';
import {createNetwork} from './network';
import {noStoreBilling} from './noStoreBilling';
import {PhoneMapView} from './PhoneMapView';
import {photoFiles} from './photoFiles';
import {photoPicker} from './photoPicker';
import {sqliteFile} from './sqliteFile';
import {createClock, lifecycle, links} from './system';
import {SystemDateTimePicker} from './SystemDateTimePicker';

export function createPhoneServices(): Services {
  return {
    billing: noStoreBilling,
    clock: createClock(),
    databaseFile: sqliteFile,
    DateTimePicker: SystemDateTimePicker,
    filePicker,
    lifecycle,
    links,
    locale: readLocale(),
    MapView: PhoneMapView,
    network: createNetwork(),
    photoFiles,
    photoPicker,
    randomId: randomUUID,
  };
}
