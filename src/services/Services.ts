import type {Billing} from './billing';
import type {CalendarSource} from './calendar';
import type {CardServices} from './cards';
import type {DatabaseFile} from './database';
import type {
  About,
  Clock,
  DateTimePicker,
  Lifecycle,
  Links,
  Locale,
  Network,
  Shell,
} from './device';
import type {FilePicker, TransferFiles} from './files';
import type {MapView} from './map';
import type {PhotoFiles, PhotoPicker} from './photos';
import type {ReminderServices} from './reminders';
import type {SyncServices} from './sync';
import type {Inbox, PdfView, TextRecognizer} from './tickets';

/** What the layers below the screens need from the device. */
export interface CoreServices {
  about: About;
  billing: Billing;
  calendar: CalendarSource;
  clock: Clock;
  databaseFile: DatabaseFile;
  filePicker: FilePicker;
  inbox: Inbox;
  lifecycle: Lifecycle;
  links: Links;
  locale: Locale;
  network: Network;
  photoFiles: PhotoFiles;
  photoPicker: PhotoPicker;
  /** A random UUID. */
  randomId(): string;
  reminders: ReminderServices;
  shell: Shell;
  sync: SyncServices;
  textRecognizer: TextRecognizer;
  transferFiles: TransferFiles;
}

/** An entry point builds this and hands it to `App`. It adds the views that only a phone can draw. */
export interface Services extends CoreServices {
  cards: CardServices;
  DateTimePicker: DateTimePicker;
  /** Null in an Android build that has no map key. */
  MapView: MapView | null;
  PdfView: PdfView;
}
